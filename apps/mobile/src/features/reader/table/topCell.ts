import type { GridCell } from '@avregs/edition/markup';

import type { TableRecord } from './records';
import type { TableLayout, TableSlice } from './sliceTable';

/** The cell of a table that shows at the top of the screen. */
export interface TopCell {
  layout: TableLayout;
  record: TableRecord;
  headings: GridCell[];
}

/** `offsets` are those of the slice's lines that are still in view, from the top down. */
export function topCellOf({ layout, records }: TableSlice, offsets: number[]): TopCell | undefined {
  const cells = records.flatMap((record) =>
    record.flatMap(({ labels, values }) =>
      [...labels, ...values].map((value) => ({ ...value, record })),
    ),
  );
  const shown = offsets.flatMap(
    (offset) =>
      cells.find(({ cell }) => cell.start <= offset && offset < cell.start + cell.text.length) ??
      [],
  );
  const top = shown[0] ?? cells.at(-1);
  return top && { layout, record: top.record, headings: top.headings };
}
