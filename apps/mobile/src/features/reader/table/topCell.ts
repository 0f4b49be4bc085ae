import type { GridCell, HtmlSpan } from '@avregs/edition/markup';

import { pairedLines } from './pairedLines';
import { labelSteps } from './pinnedText';
import type { TableRecord } from './records';
import type { TableLayout, TableSlice } from './sliceTable';

/** The cell of a table that shows at the top of the screen. */
export interface TopCell {
  layout: TableLayout;
  record: TableRecord;
  /** Its groups and its row's labels. */
  steps: HtmlSpan[];
  headings: GridCell[];
}

const holds = ({ start, text }: HtmlSpan, offset: number) =>
  start <= offset && offset < start + text.length;

/** In a row that packs several, the line beside `offset` is the label, and not its whole cell. */
function stepsAt([row]: TableRecord, offset: number): HtmlSpan[] {
  const cells = [...row.labels, ...row.values].map(({ cell }) => cell);
  const pairs = cells.flatMap(
    (cell, index) => pairedLines(cell, cells[index + 1], index < row.labels.length) ?? [],
  );
  const whole = labelSteps(row).filter((step) => !pairs.some(([key]) => key.start === step.start));
  return [
    ...whole,
    ...pairs.filter((pair) => pair.some((line) => holds(line, offset))).map(([key]) => key),
  ];
}

/** `offsets` are those of the slice's lines that are still in view, from the top down. */
export function topCellOf({ layout, records }: TableSlice, offsets: number[]): TopCell | undefined {
  const cells = records.flatMap((record) =>
    record.flatMap(({ labels, values }) =>
      [...labels, ...values].map((value) => ({ ...value, record })),
    ),
  );
  const cellAt = (offset: number) => cells.find(({ cell }) => holds(cell, offset));
  const offset = offsets.find(cellAt) ?? -1;
  const { record, headings = [] } = cellAt(offset) ?? cells.at(-1) ?? {};
  return record && { layout, record, steps: stepsAt(record, offset), headings };
}
