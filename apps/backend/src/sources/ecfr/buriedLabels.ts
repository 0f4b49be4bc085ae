import type { Block } from '../../markup/blocks';
import { sliceRuns, trimRuns, wordsIn } from '../parsing/runs';
import { openingMarker } from './splitLabels';

const BURIED_FIRST_LETTER = /(?<=[A-Za-z)][.:—] ?)\(a\)(?= ?[A-Z(])/;

/** Opens a paragraph at an `(a)` that stands within another, where the next letter is `(b)`. */
export function withBuriedLabelsFreed(blocks: Block[]): Block[] {
  let lacksFirst = false;
  const backwards = blocks.toReversed().flatMap((block): Block[] => {
    if (block.kind !== 'paragraph' || block.box || block.apparatus) return [block];
    const { label, form } = openingMarker(block) ?? {};
    if (label === 'a' || label === 'b') {
      lacksFirst = label === 'b' && !form;
      return [block];
    }
    const at = lacksFirst ? wordsIn(block).search(BURIED_FIRST_LETTER) : -1;
    if (at < 0) return [block];
    lacksFirst = false;
    return [
      { ...block, runs: sliceRuns(block.runs, at) },
      { ...block, runs: trimRuns(sliceRuns(block.runs, 0, at)) },
    ];
  });
  return backwards.reverse();
}
