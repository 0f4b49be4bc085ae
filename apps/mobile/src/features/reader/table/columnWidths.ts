import type { Grid, GridCell, LabelledTable } from '@avregs/edition/markup';

import { DENSE_SCALE } from '../../../theme/readingType';
import { widestWordAndLine } from './textWidth';

export interface Columns {
  /** In points. They fill the table's width, and a column with nothing in it has none. */
  widths: number[];
  /** Smaller text and less padding, which keep a table of short values a grid on a phone. */
  isDense: boolean;
}

export const cellPadding = (isDense: boolean) => (isDense ? 3 : 5);

// In ems.
const NARROWEST_PROSE = 4.5;
const WIDEST_PROSE = 22;
const LONGEST_UNBROKEN = 11;

/** A table that is comfortable within this many screen widths is squeezed into one if it can be. */
const WORTH_SQUEEZING = 1.45;

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const widthOf = ({ column, colSpan }: GridCell, widths: number[]) =>
  sum(widths.slice(column, column + colSpan));

/** The width at which a cell is just legible, at which it reads well, and at which it stops wrapping. */
function needsOf({ text, html, indent }: GridCell, isHeading: boolean) {
  if (html.includes('<img')) return { tight: 6, easy: 8, most: 12 };
  const weight = isHeading || html.includes('<b>') ? 1.06 : 1;
  const widest = widestWordAndLine(text);
  const word = Math.min(widest.word * weight, LONGEST_UNBROKEN);
  const line = Math.min(widest.line * weight, WIDEST_PROSE);
  const within = (prose: number) => Math.max(word, Math.min(line, prose)) + indent;
  return {
    tight: within(isHeading ? 0 : NARROWEST_PROSE),
    // Long prose gets a wider column, or its rows would grow taller than the screen.
    easy: within(Math.min(Math.sqrt(text.length) * 0.8 + (isHeading ? 0 : 1), 15)),
    most: within(WIDEST_PROSE),
  };
}

/** Nothing when the columns cannot stand side by side within `available` and be legible. */
export function fitColumns(
  grid: Grid,
  table: LabelledTable,
  available: number,
  em: number,
): Columns | undefined {
  const needs = grid.cells
    .filter((cell) => cell.html)
    .sort((a, b) => a.colSpan - b.colSpan)
    .map((cell) => ({ cell, need: needsOf(cell, cell.row < table.headRowCount) }));

  const emsFor = (level: 'tight' | 'easy' | 'most') => {
    const ems = Array<number>(grid.columnCount).fill(0);
    for (const { cell, need } of needs) {
      const lack = need[level] - widthOf(cell, ems);
      if (lack <= 0) continue;
      const { column, colSpan } = cell;
      const spanned = table.usedColumns.filter((at) => at >= column && at < column + colSpan);
      for (const at of spanned) ems[at] = (ems[at] ?? 0) + lack / spanned.length;
    }
    return ems;
  };
  const ems = { tight: emsFor('tight'), easy: emsFor('easy'), most: emsFor('most') };

  const stretched = (floors: number[], wished: number[]) => {
    const wishes = floors.map((floor, index) => floor && Math.max((wished[index] ?? 0) - floor, 1));
    const share = (available - sum(floors)) / (sum(wishes) || 1);
    return floors.map((floor, index) => floor + share * (wishes[index] ?? 0));
  };

  const fit = (isDense: boolean) => {
    const size = isDense ? em * DENSE_SCALE : em;
    const points = (level: keyof typeof ems) =>
      ems[level].map((width) => width && Math.ceil(width * size) + 2 * cellPadding(isDense) + 1);
    const [tight, easy] = [points('tight'), points('easy')];
    if (sum(easy) <= available) return { widths: stretched(easy, points('most')), isDense };
    if (sum(easy) > available * WORTH_SQUEEZING || sum(tight) > available) return undefined;
    return { widths: stretched(tight, easy), isDense };
  };
  return fit(false) ?? fit(true);
}
