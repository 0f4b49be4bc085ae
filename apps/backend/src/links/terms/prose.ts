import type { Box } from '@avregs/edition/markup';

import { isText, type Block, type Run } from '../../markup/blocks';
import { POINTER } from '../../sources/glossary/linkPointers';
import { hasMark, textOf } from '../../sources/parsing/runs';
import { lengthOf } from '../spans';

/** They hold titles and words to be spoken, not explanation. */
const QUOTING_BOXES: (Box | undefined)[] = ['reference', 'phraseology', 'example'];

/** The texts of a block where a term may be tapped: not headings, captions, pointers or apparatus. */
export function proseOf(block: Block): Run[][] {
  if (block.apparatus || QUOTING_BOXES.includes(block.box)) return [];
  if (block.kind === 'paragraph') return POINTER.test(textOf(block.runs)) ? [] : [block.runs];
  if (block.kind !== 'table') return [];
  return block.body.flat().flatMap((cell) => (cell.isHeader ? [] : [cell.runs]));
}

/** The length of the bold or italic heading, or defined term, that a paragraph opens with. */
export function runInHeadLength(runs: Run[]): number {
  let length = 0;
  for (const run of runs) {
    const isGap = isText(run) && run.text.trim() === '';
    if (!isGap && !hasMark(run, 'b') && !hasMark(run, 'i')) break;
    length += lengthOf(run);
  }
  return length;
}
