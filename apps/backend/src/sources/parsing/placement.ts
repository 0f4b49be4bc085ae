import type { Box } from '@avregs/edition/markup';

import type { Block } from '../../markup/blocks';

export const indented = (blocks: Block[], levels: number): Block[] =>
  blocks.map((block) => ({ ...block, depth: block.depth + levels }));

/** A labelled paragraph stays one, since a heading has no label. */
export const asHeadings = (blocks: Block[]): Block[] =>
  blocks.map((block) =>
    block.kind === 'paragraph' && !block.label ? { ...block, kind: 'heading' } : block,
  );

/** Frames the blocks. Frames don't nest: an inner box interrupts the outer, which then resumes. */
export function boxed(blocks: Block[], box: Box): Block[] {
  return blocks.map((block, index) => {
    if (block.box) return block;
    const opensBox = index === 0 || blocks[index - 1]?.box !== undefined;
    return { ...block, path: undefined, closesList: false, box, opensBox };
  });
}

/** A path names one paragraph: where a source repeats its numbering, the first keeps it. */
export function withUniquePaths(blocks: Block[]): Block[] {
  const taken = new Set<string>();
  return blocks.map((block) => {
    if (block.path === undefined) return block;
    if (taken.has(block.path)) return { ...block, path: undefined, closesList: true };
    taken.add(block.path);
    return block;
  });
}
