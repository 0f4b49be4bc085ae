import type { Box } from '@avregs/edition/markup';

import type { Block, Paragraph } from '../../markup/blocks';
import { textOf, wordsIn } from '../parsing/runs';

interface Count {
  last: number;
  /** The last box held a single item. */
  wasLone: boolean;
}

const numberOf = (block: Block) =>
  Number(block.kind === 'paragraph' && /^(\d+)\.$/.exec(textOf(block.label ?? []))?.[1]) || 0;

/** The boxes that stand together under each list item or table, each box as its blocks. */
function boxRuns(blocks: Block[]): Block[][][] {
  const runs: Block[][][] = [[]];
  for (const block of blocks) {
    if (block.opensBox) runs.at(-1)?.push([]);
    if (block.box) runs.at(-1)?.at(-1)?.push(block);
    else if (['heading', 'table'].includes(block.kind) || 'label' in block) runs.push([]);
  }
  return runs;
}

function countOn(boxes: Block[][]): void {
  const counts = new Map<Box | undefined, Count>();
  let latest: Box | undefined;
  for (const box of boxes) {
    const start = box.findIndex(numberOf);
    const first = box[start];
    if (!first) continue;
    const items = box.filter(
      (block): block is Paragraph => numberOf(block) > 0 && block.depth === first.depth,
    );
    const isLone = items.length === 1;

    // A note on one example can take in the next, after its own last sentence.
    const prose = box.slice(1, start).map(wordsIn).join(' ');
    const explained = Number(/\bIn Example (\d+)/i.exec(prose)?.[1] ?? 0);
    const followsExample = explained > 0 || (isLone && latest === 'example');
    const isUnannounced = (isLone ? /[^:]$/ : /\.\W*$/).test(prose);
    if (first.box === 'note' && isUnannounced && followsExample) {
      for (const block of box.slice(start)) block.box = 'example';
      first.opensBox = true;
      counts.set('example', { last: counts.get('example')?.last ?? explained, wasLone: true });
    }

    const count = counts.get(first.box);
    const hasRestarted = count && numberOf(first) === 1 && (isLone || count.wasLone);
    const from = hasRestarted ? count.last + 1 : numberOf(first);
    if (hasRestarted) {
      items.forEach((item, at) => (item.label = [{ text: `${from + at}.`, supplied: true }]));
    }
    counts.set(first.box, { last: from + items.length - 1, wasLone: isLone });
    latest = first.box;
  }
}

/**
 * Examples and notes that the book numbers 1, 2, 3 are served as boxes that each start at 1. The
 * book has no list of one item, so such a list is part of the one before or after it.
 */
export function continueRestartedLists(blocks: Block[]): Block[] {
  const copies = blocks.map((block) => ({ ...block }));
  boxRuns(copies).forEach(countOn);
  return copies;
}
