import type { HtmlSpan, LabelledRow, LabelledTable } from '@avregs/edition/markup';

import { shortened, shownText } from '../html/shownText';
import { sum } from './columnWidths';

const LARGEST_FONT = 16;
const EMS_A_CHARACTER = 0.54;
const MOST_LINES = 3;
/** In characters. Lines shorter than this get one more. */
const SHORT_LINE = 36;
const BETWEEN = ' › ';

/** It grows with the table's text only so far, or it would cover the rows that it names. */
export function pinnedType(em: number) {
  const fontSize = Math.min(em * 0.88, LARGEST_FONT);
  return { fontSize, lineHeight: Math.round(fontSize * 1.28) };
}

/** The steps in about `length` characters. Each keeps its start, and the longest are cut first. */
export function trail(steps: HtmlSpan[], length: number): string {
  const texts = steps.map((step) => shownText(step).replace(/[:,]$/, ''));
  let room = length - BETWEEN.length * (texts.length - 1);
  let share = room;
  const lengths = texts.map((text) => text.length).sort((a, b) => a - b);
  for (const [index, own] of lengths.entries()) {
    share = Math.floor(room / (lengths.length - index));
    if (own > share) break;
    room -= own;
  }
  return texts.map((text) => shortened(text, Math.max(share, 8))).join(BETWEEN);
}

export const labelSteps = ({ groups, labels }: LabelledRow): HtmlSpan[] => [
  ...groups,
  ...labels.map(({ cell }) => cell),
];

/** The room of a table's pinned text. It is the same for every row, so that nothing jumps. */
export function pinnedRoom({ rows }: LabelledTable, isCards: boolean, width: number, em: number) {
  const lineLength = Math.floor(width / pinnedType(em).fontSize / EMS_A_CHARACTER);
  const linesFor = (steps: HtmlSpan[]) =>
    Math.ceil(sum(steps.map(({ text }) => text.length + BETWEEN.length)) / lineLength);
  const needed = rows
    .flatMap((row) =>
      row.values.map(
        ({ headings }) => linesFor(labelSteps(row)) + (isCards ? linesFor(headings) : 0),
      ),
    )
    .reduce((most, lines) => Math.max(most, lines), 1);
  const most = MOST_LINES + (isCards && lineLength < SHORT_LINE ? 1 : 0);
  return { lineLength, lines: Math.min(needed, most) };
}
