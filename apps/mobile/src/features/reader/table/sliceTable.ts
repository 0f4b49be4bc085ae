import {
  filledCells,
  labelTable,
  type Grid,
  type GridRow,
  type LabelledTable,
} from '@avregs/edition/markup';

import { fitColumns, sum, widthOf, type Columns } from './columnWidths';
import { pinnedType } from './pinnedText';
import { rangeOf, recordsOf, type TableRecord } from './records';
import { lineCount } from './textWidth';

/** In points. */
export interface TableRoom {
  width: number;
  /** How far its box is set in. */
  indent: number;
  /** The size of its font. */
  em: number;
  onlyCards?: boolean;
}

/** What the slices of one table share. */
export interface TableLayout extends TableRoom {
  table: LabelledTable;
  /** The rows of titles and headings. */
  head: GridRow[];
  /** Unset where the table cannot be a grid, and each record is a card. */
  columns?: Columns;
}

/** One record of a table. The first slice also has the headings, and any rows above its record. */
export interface TableSlice {
  layout: TableLayout;
  records: TableRecord[];
  isFirst: boolean;
  isLast: boolean;
  start: number;
  end: number;
}

/** Taller headings would, once pinned, leave too little of a small screen for the rows. */
const TALLEST_PINNED_HEADINGS = 104;
const MOST_IN_FIRST_SLICE = 6;
const GROUP_INDENT = 0.7;

export const headingRowsOf = ({ head, table }: Pick<TableLayout, 'head' | 'table'>) =>
  head.filter((row) => filledCells(row).some((cell) => !table.titles.includes(cell)));

/** Where groups nest, the publisher's own indents are missing or point to the wrong group. */
function indentByGroups({ rows }: LabelledTable) {
  if (!rows.some(({ groups }) => groups.length > 1)) return;
  for (const { labels, groups } of rows) {
    if (labels[0] && labels.length === 1) labels[0].cell.indent = groups.length * GROUP_INDENT;
  }
}

function columnsOf(grid: Grid, layout: TableLayout): Columns | undefined {
  const { table, width, em, onlyCards } = layout;
  const columns = !onlyCards && fitColumns(grid, table, width, em);
  if (!columns) return undefined;

  const { fontSize, lineHeight } = pinnedType(em);
  const lines = headingRowsOf(layout).map((row) => {
    const own = filledCells(row).filter((cell) => cell.start >= row.start);
    return Math.max(
      0,
      ...own.map((cell) => lineCount(cell.text, widthOf(cell, columns.widths) / fontSize)),
    );
  });
  return sum(lines) * lineHeight > TALLEST_PINNED_HEADINGS ? undefined : columns;
}

function layoutOf(grid: Grid, room: TableRoom): TableLayout {
  const table = labelTable(grid);
  indentByGroups(table);
  const layout = { table, head: grid.rows.slice(0, table.headRowCount), ...room };
  // Fitting reads every character, and most tables of a long appendix are never drawn.
  let fitted: Pick<TableLayout, 'columns'> | undefined;
  return Object.defineProperty(layout, 'columns', {
    enumerable: true,
    get: () => (fitted ??= { columns: columnsOf(grid, layout) }).columns,
  });
}

export function sliceTable(grid: Grid, room: TableRoom): TableSlice[] {
  const layout = layoutOf(grid, room);
  const all = recordsOf(layout.table);
  // The first card is the one place where cards show every heading.
  const firstCard = all.slice(0, MOST_IN_FIRST_SLICE).findIndex(([row]) => row.values.length > 0);
  const opening = all.splice(0, Math.max(1, firstCard + 1));

  return [opening, ...all.map((record) => [record])].map((records, index) => {
    const ranges = [...(index === 0 ? layout.head : []), ...records.map(rangeOf)];
    const start = (ranges[0] ?? grid.rows[0])?.start ?? 0;
    const end = ranges.at(-1)?.end ?? start;
    return { layout, records, isFirst: index === 0, isLast: index === all.length, start, end };
  });
}
