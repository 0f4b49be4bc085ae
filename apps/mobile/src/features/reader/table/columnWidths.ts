import type { Grid, GridCell } from '@avregs/edition/markup';

export const CELL_PADDING = 6;

/** Widths in ems. Prose is never squeezed under `NARROWEST_PROSE`; the table scrolls instead. */
const NARROWEST_PROSE = 6;
const WIDEST_PROSE = 22;
const LONGEST_UNBROKEN = 11;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** A little over the system fonts' averages, so that no word or number is broken. */
function emsOf(text: string, bold: boolean): number {
  const wide = text.replace(/[^A-Zmw%&@—]/g, '').length;
  const narrow = text.replace(/[^iltfjr.,:;()' -]/g, '').length;
  return (text.length * 0.59 + wide * 0.2 - narrow * 0.24) * (bold ? 1.08 : 1);
}

const longest = (pieces: string[]) =>
  pieces.reduce((best, piece) => (piece.length > best.length ? piece : best), '');

/** The least width that keeps a cell legible, and the width at which it would not wrap. */
function needsOf({ text, html, isHeader, indent }: GridCell): [number, number] {
  if (html.includes('<img')) return [NARROWEST_PROSE, NARROWEST_PROSE * 2];
  const line = Math.min(emsOf(longest(text.split('\n')), isHeader), WIDEST_PROSE);
  const word = Math.min(emsOf(longest(text.split(/[ \n]/)), isHeader), LONGEST_UNBROKEN);
  // Long prose gets a wider column, or its rows would grow taller than the screen.
  const prose = isHeader
    ? 0
    : Math.max(NARROWEST_PROSE, Math.min(Math.sqrt(text.length) * 0.8, 15));
  return [Math.max(word, Math.min(line, prose)) + indent, Math.max(line, word) + indent];
}

function columnNeeds({ cells, columnCount }: Grid) {
  const least = Array<number>(columnCount).fill(0);
  const most = Array<number>(columnCount).fill(0);
  for (const cell of [...cells].sort((a, b) => a.colSpan - b.colSpan)) {
    const end = cell.column + cell.colSpan;
    needsOf(cell).forEach((need, which) => {
      const widths = which === 0 ? least : most;
      const lack = Math.max(0, need - sum(widths.slice(cell.column, end))) / cell.colSpan;
      for (let index = cell.column; index < end; index += 1) widths[index]! += lack;
    });
  }
  return { least, most };
}

/** In points. They fill `available`, or exceed it when the table cannot be legible within it. */
export function columnWidths(grid: Grid, available: number, em: number): number[] {
  const { least, most } = columnNeeds(grid);
  const floors = least.map((ems) => Math.ceil(ems * em) + 2 * CELL_PADDING + 1);
  const spare = available - sum(floors);
  if (spare <= 0) return floors;
  const wishes = most.map((ems, index) => Math.max(ems - least[index]!, 0) + 0.1);
  const allWishes = sum(wishes);
  return floors.map((floor, index) => floor + (spare * wishes[index]!) / allWishes);
}
