import type { GridCell, HtmlSpan } from '@avregs/edition/markup';

import { pairedLines } from './pairedLines';
import { isCarried, valuesByRow, type TableRecord } from './records';
import type { TableLayout } from './sliceTable';
import { widestWordAndLine } from './textWidth';

/** A heading and its value on a card. */
export interface CardField {
  /** The upper levels of its heading, where they differ from those of the field before. */
  over: GridCell[];
  /** The lowest level, or that of both columns of `pairs`. None where it adds to the field before. */
  headings: GridCell[];
  /** Unset for a blank cell. */
  cell?: GridCell;
  pairs?: (readonly [HtmlSpan, HtmlSpan])[];
  isCarried: boolean;
  /** Short enough to stand beside its heading rather than under it. */
  isShort: boolean;
  /** It starts another row of the record, or leaves the upper headings of the field before. */
  standsApart: boolean;
}

const SHORT_SHARE = 0.3;

type Value = { cell?: GridCell; headings: GridCell[] };

/** The first row's values with its blanks: "no X in this column" is an answer too. */
function withBlanks([row]: TableRecord, { table }: TableLayout): Value[] {
  const filled = [...row.labels, ...row.values];
  return table.usedColumns.flatMap((column): Value[] => {
    const own = row.values.filter(({ cell }) => cell.column === column);
    const headings = table.headings[column] ?? [];
    const isTaken = filled.some((value) => value.headings.includes(headings.at(-1) as GridCell));
    return own.length > 0 || isTaken || headings.length === 0 ? own : [{ headings }];
  });
}

/** The labels at the top of a record's card, and the fields below them. */
export function cardOf(record: TableRecord, layout: TableLayout) {
  const [
    {
      labels,
      values: [firstValue],
    },
  ] = record;
  const lastLabel = labels.at(-1);
  const isPacked = !!lastLabel && !!pairedLines(lastLabel.cell, firstValue?.cell, true);
  const uppers = new Set(layout.table.headings.flatMap((levels) => levels.slice(0, -1)));
  const lowestOf = (value?: Value) => value?.headings.filter((level) => !uppers.has(level)) ?? [];
  const fields: CardField[] = [];

  for (const [rowIndex, given] of valuesByRow(record).entries()) {
    const values: Value[] =
      rowIndex === 0 ? [...(isPacked ? [lastLabel] : []), ...withBlanks(record, layout)] : given;
    let upperBefore: GridCell[] = [];
    for (let index = 0; index < values.length; index += 1) {
      const [value, next] = values.slice(index, index + 2);
      const { cell, headings = [] } = value ?? {};
      const upper = headings.filter((level) => uppers.has(level));
      const pairs = cell && pairedLines(cell, next?.cell, false);
      const { line } = widestWordAndLine(cell?.text ?? '');
      fields.push({
        over: upper.filter((level) => !upperBefore.includes(level)),
        headings: [...lowestOf(value), ...(pairs ? lowestOf(next) : [])],
        cell,
        pairs,
        isCarried: !!cell && isCarried(cell, record[rowIndex] ?? record[0]),
        isShort:
          record.length === 1 &&
          !/<(?:br|img)/.test(cell?.html ?? '') &&
          line * layout.em <= layout.width * SHORT_SHARE,
        standsApart:
          (index === 0 && rowIndex > 0) || upperBefore.some((level) => !upper.includes(level)),
      });
      upperBefore = upper;
      if (pairs) index += 1;
    }
  }
  return { labels: isPacked ? labels.slice(0, -1) : labels, fields };
}
