import type { Grid, GridRow } from '@avregs/edition/markup';

import { columnWidths, sum } from './columnWidths';

/** Some rows of a table, few enough to draw within a frame or two. */
export interface TableSlice {
  rows: GridRow[];
  /** Drawn above `rows`: each slice that scrolls sideways on its own repeats the headings. */
  repeatedHead: GridRow[];
  widths: number[];
  scrolls: boolean;
  isFirst: boolean;
}

const CELLS_IN_A_SLICE = { fitting: 12, scrolling: 60 };
const TEXT_IN_A_SLICE = { fitting: 600, scrolling: 3000 };

/** Not under a merged cell, nor under a blank first cell, which means "as above". */
const standsAlone = ({ columns, start }: GridRow) =>
  !!columns[0]?.text && columns.every((cell) => !cell || cell.start >= start);

export function sliceTable(grid: Grid, available: number, em: number): TableSlice[] {
  const widths = columnWidths(grid, available, em);
  const scrolls = sum(widths) > available + 1;
  const mode = scrolls ? 'scrolling' : 'fitting';
  const head = grid.rows.filter((row) => row.group === 'thead');

  const groups: GridRow[][] = [];
  let load = Infinity;
  for (const row of grid.rows) {
    const mayBreak = !scrolls || standsAlone(row) || load >= 2;
    if (load >= 1 && mayBreak) {
      groups.push([]);
      load = 0;
    }
    groups.at(-1)?.push(row);
    if (row.group === 'thead') continue;
    load += Math.max(
      grid.columnCount / CELLS_IN_A_SLICE[mode],
      (row.end - row.start) / TEXT_IN_A_SLICE[mode],
    );
  }
  return groups.map((rows, index) => ({
    rows,
    repeatedHead: scrolls && index > 0 ? head : [],
    widths,
    scrolls,
    isFirst: index === 0,
  }));
}
