import type { GridCell, LabelledCell, LabelledRow, LabelledTable } from '@avregs/edition/markup';

/** A row with the rows that continue it, as "1,000 feet above" continues "Class C". */
export type TableRecord = [LabelledRow, ...LabelledRow[]];

/** A record is drawn at once, so a longer one starts again under the same labels. */
const MOST_ROWS = 8;

export const isCarried = (cell: GridCell, { row }: LabelledRow) => cell.start < row.start;

export const rangeOf = (record: TableRecord) => ({
  start: record[0].row.start,
  end: (record.at(-1) ?? record[0]).row.end,
});

/** Whether `row` is a group's own row: it has no values, and the next one stands under it. */
export function headsRows(row: LabelledRow, { rows }: LabelledTable): boolean {
  const next = row.values.length === 0 ? rows[rows.indexOf(row) + 1] : undefined;
  return (next?.groups.at(-1)?.start ?? -1) >= row.row.start;
}

/** Rows with nothing in them are left out. */
export function recordsOf({ rows }: LabelledTable): TableRecord[] {
  const records: TableRecord[] = [];
  for (const row of rows) {
    const { labels, values } = row;
    if (labels.length + values.length === 0) continue;
    const open = records.at(-1);
    const continues = labels.length > 0 && labels.every(({ cell }) => isCarried(cell, row));
    if (open && continues && open.length < MOST_ROWS) open.push(row);
    else records.push([row]);
  }
  return records;
}

/**
 * Each row's values, without those that the record has already given. One that only adds to the
 * value before it has no headings.
 */
export function valuesByRow(record: TableRecord): LabelledCell[][] {
  return record.map((row, index) => {
    const before = record[index - 1]?.values.at(-1)?.cell;
    if (!before) return row.values;
    const firstOwn = row.values.findIndex(({ cell }) => !isCarried(cell, row));
    const own = firstOwn < 0 ? [] : row.values.slice(firstOwn);
    const onlyAdds = own.length === 1 && own[0]?.cell.column === before.column;
    return onlyAdds ? own.map(({ cell }) => ({ cell, headings: [] })) : own;
  });
}
