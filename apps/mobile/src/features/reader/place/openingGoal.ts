import type { BodyBlock } from '@avregs/edition/markup';
import type { TextRange } from '@avregs/edition/search';

import { indexAt } from './offsets';
import type { Goal } from './readerPlace';

/** In characters: about the length of a result's snippet. */
const NEARBY = 200;

/**
 * Text opens where its quote starts, lest "No person may" be scrolled away to show a later hit. A
 * table's row opens at its hit, which may be in a column off the screen.
 */
export function openingGoal(
  blocks: BodyBlock[],
  asked: number | undefined,
  hit?: TextRange,
): Goal | undefined {
  const atHit = hit && { offset: hit.start, gently: true };
  if (asked === undefined) return atHit;
  const reach = blocks[indexAt(blocks, asked)]?.tag === 'table' ? NEARBY : 0;
  return hit && asked < hit.end && hit.start <= asked + reach ? atHit : { offset: asked };
}
