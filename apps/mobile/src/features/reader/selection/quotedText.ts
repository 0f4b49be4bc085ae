import {
  labelTable,
  readTable,
  rowLines,
  type BodyBlock,
  type HtmlSpan,
} from '@avregs/edition/markup';
import type { TextRange } from '@avregs/edition/search';

import { headsRows, isCarried, recordsOf, valuesByRow, type TableRecord } from '../table/records';

const within = ({ text, start }: HtmlSpan, range: TextRange) =>
  text.slice(Math.max(0, range.start - start), Math.max(0, range.end - start));

function quotedRecord(record: TableRecord, range: TextRange): string[] {
  const [first, ...rest] = record.filter(
    ({ row }) => row.start < range.end && row.end > range.start,
  );
  if (!first) return [];
  const touched: TableRecord = [first, ...rest];
  const values = valuesByRow(touched).flatMap((own, index) =>
    own.map(({ cell, headings }) => {
      const text = isCarried(cell, touched[index] ?? first) ? cell.text : within(cell, range);
      return { cell: { ...cell, text }, headings };
    }),
  );
  return [rowLines({ ...first, values: values.filter(({ cell }) => cell.text) }).join('\n')];
}

function quotedTable(block: BodyBlock, range: TextRange): string {
  const grid = readTable(block);
  const table = labelTable(grid);
  // Each row names its own groups.
  const rows = recordsOf(table)
    .filter(([row]) => !headsRows(row, table))
    .flatMap((record) => quotedRecord(record, range));
  if (rows.length === 0) return within(block, range);
  const titles = [grid.caption?.text, ...table.titles.map((title) => within(title, range))];
  return [...titles.filter(Boolean), rows.join('\n\n')].join('\n');
}

/** The text in `range`. What it takes from a table comes with its labels and headings. */
export function quotedText(blocks: BodyBlock[], range: TextRange): string {
  return blocks
    .filter((block) => within(block, range))
    .map((block) => (block.tag === 'table' ? quotedTable : within)(block, range))
    .join('\n')
    .trim();
}
