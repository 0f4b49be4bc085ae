import type { Grid, GridCell } from '@avregs/edition/markup';

export const CELL_PADDING = 5;

// In ems.
const NARROWEST_PROSE = 4.5;
const WIDEST_PROSE = 22;
const LONGEST_UNBROKEN = 11;

/** A table that is comfortable within this many screen widths is squeezed into one if it can be. */
const WORTH_SQUEEZING = 1.45;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** A little over the system fonts' averages, so that no word or number is broken. */
function emsOf(text: string): number {
  const wide = text.replace(/[^A-Zmw%&@—]/g, '').length;
  const digits = text.replace(/\D/g, '').length;
  const narrow = text.replace(/[^iltfjr.,:;()' /-]/g, '').length;
  return text.length * 0.57 + wide * 0.19 + digits * 0.05 - narrow * 0.26;
}

const longest = (pieces: string[]) =>
  pieces.reduce((best, piece) => (piece.length > best.length ? piece : best), '');

/** The width at which a cell is just legible, at which it reads well, and at which it stops wrapping. */
function needsOf({ text, html, isHeader, indent }: GridCell) {
  if (html.includes('<img')) return { tight: 6, easy: 8, most: 12 };
  const weight = isHeader || html.includes('<b>') ? 1.06 : 1;
  const word = Math.min(emsOf(longest(text.split(/[ \n]/))) * weight, LONGEST_UNBROKEN);
  const line = Math.min(emsOf(longest(text.split('\n'))) * weight, WIDEST_PROSE);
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
    .map((cell) => ({ column: cell.column, span: cell.colSpan, ...needsOf(cell) }));

  const widthsFor = (level: 'tight' | 'easy' | 'most') => {
    const ems = Array<number>(columnCount).fill(0);
    for (const need of needs) {
      const spanned = ems.slice(need.column, need.column + need.span);
      const lack = (need[level] - sum(spanned)) / need.span;
      if (lack > 0) ems.splice(need.column, need.span, ...spanned.map((width) => width + lack));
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
  if (sum(easy) > available * WORTH_SQUEEZING) return easy;
  const tight = widthsFor('tight');
  return sum(tight) <= available ? stretched(tight, easy) : easy;
}
