import type { Grid, GridCell } from '@avregs/edition/markup';

import { breaksAfterSlash } from '../html/lineBreaks';

export const CELL_PADDING = 5;

// In ems.
const NARROWEST_PROSE = 4.5;
const WIDEST_PROSE = 22;
const LONGEST_UNBROKEN = 11;

/** A table that is comfortable within this many screen widths is squeezed into one if it can be. */
const WORTH_SQUEEZING = 1.45;

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const AVERAGE_EMS = 0.57;

/** By character code. A little over the system fonts' widths, so that no word or number is broken. */
const ASCII_EMS = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  if (/[A-Zmw%&@]/.test(character)) return 0.76;
  if (/\d/.test(character)) return 0.62;
  return /[iltfjr.,:;()' /-]/.test(character) ? 0.31 : AVERAGE_EMS;
});

const SPACE = 32;
const NEWLINE = 10;
const SLASH = 47;

/** One pass with no allocation: the largest appendices have 200,000 characters in tables. */
function widestWordAndLine(text: string) {
  const widest = { word: 0, line: 0 };
  let word = 0;
  let line = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    const ems = ASCII_EMS[code] ?? AVERAGE_EMS;
    word = code === SPACE || code === NEWLINE ? 0 : word + ems;
    line = code === NEWLINE ? 0 : line + ems;
    if (word > widest.word) widest.word = word;
    if (line > widest.line) widest.line = line;
    if (code === SLASH && breaksAfterSlash(text, index)) word = 0;
  }
  return widest;
}

/** The width at which a cell is just legible, at which it reads well, and at which it stops wrapping. */
function needsOf({ text, html, isHeader, indent }: GridCell) {
  if (html.includes('<img')) return { tight: 6, easy: 8, most: 12 };
  const weight = isHeader || html.includes('<b>') ? 1.06 : 1;
  const widest = widestWordAndLine(text);
  const word = Math.min(widest.word * weight, LONGEST_UNBROKEN);
  const line = Math.min(widest.line * weight, WIDEST_PROSE);
  const within = (prose: number) => Math.max(word, Math.min(line, prose)) + indent;
  return {
    tight: within(isHeader ? 0 : NARROWEST_PROSE),
    // Long prose gets a wider column, or its rows would grow taller than the screen.
    easy: within(Math.min(Math.sqrt(text.length) * 0.8 + (isHeader ? 0 : 1), 15)),
    most: within(WIDEST_PROSE),
  };
}

/** In points. They fill `available`, or exceed it when the table cannot be legible within it. */
export function columnWidths({ cells, columnCount }: Grid, available: number, em: number) {
  const needs = [...cells]
    .sort((a, b) => a.colSpan - b.colSpan)
    .map((cell) => ({ cell, need: needsOf(cell) }));

  const widthsFor = (level: 'tight' | 'easy' | 'most') => {
    const ems = Array<number>(columnCount).fill(0);
    for (const { cell, need } of needs) {
      const { column, colSpan } = cell;
      const spanned = ems.slice(column, column + colSpan);
      const lack = (need[level] - sum(spanned)) / colSpan;
      if (lack > 0) ems.splice(column, colSpan, ...spanned.map((width) => width + lack));
    }
    return ems.map((width) => Math.ceil(width * em) + 2 * CELL_PADDING + 1);
  };

  const stretched = (floors: number[], wished: number[]) => {
    const wishes = floors.map((floor, index) => Math.max((wished[index] ?? 0) - floor, 1));
    const share = (available - sum(floors)) / sum(wishes);
    return floors.map((floor, index) => floor + share * (wishes[index] ?? 0));
  };

  const easy = widthsFor('easy');
  if (sum(easy) <= available) return stretched(easy, widthsFor('most'));
  const tight = widthsFor('tight');
  if (sum(easy) <= available * WORTH_SQUEEZING && sum(tight) <= available) {
    return stretched(tight, easy);
  }
  // With large text, one column must still leave its neighbour some of the screen.
  return easy.map((width, index) => Math.max(tight[index] ?? 0, Math.min(width, available * 0.6)));
}
