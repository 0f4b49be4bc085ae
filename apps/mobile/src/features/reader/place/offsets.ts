import { owningPaths, type BodyBlock } from '@avregs/edition/markup';

/** The index of the block or piece that holds `offset`. */
export function indexAt(spans: readonly { start: number }[], offset: number): number {
  const after = spans.findIndex((span) => span.start > offset);
  return Math.max(0, (after < 0 ? spans.length : after) - 1);
}

export const pathAt = (blocks: BodyBlock[], offset: number) =>
  owningPaths(blocks)[indexAt(blocks, offset)] ?? '';
