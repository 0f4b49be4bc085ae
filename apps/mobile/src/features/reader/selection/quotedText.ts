import {
  labelTable,
  readTable,
  rowLines,
  type BodyBlock,
  type HtmlSpan,
  type LabelledCell,
  type LabelledRow,
} from '@avregs/edition/markup';
import type { TextRange } from '@avregs/edition/search';

import { pairedLines } from '../table/pairedLines';
import { headsRows, isCarried, recordsOf, valuesByRow, type TableRecord } from '../table/records';

const within = ({ text, start }: HtmlSpan, range: TextRange) =>
  text.slice(Math.max(0, range.start - start), Math.max(0, range.end - start));

/** A line a cell, or a line a pair where two cells pack several rows. Labels are given whole. */
function quotedRow(row: LabelledRow, range: TextRange): string[] {
  const cells = [...row.labels, ...row.values];
  const named = ({ cell, headings }: LabelledCell, text: string) => {
    const values = text ? [{ cell: { ...cell, text }, headings }] : [];
    return rowLines({ ...row, groups: [], labels: [], values });
  };
  const taken = ({ cell }: LabelledCell, part: HtmlSpan = cell) =>
    isCarried(cell, row) ? part.text : within(part, range);

  const lines = rowLines({ ...row, labels: [], values: [] });
  let paired: LabelledCell | undefined;
  for (const [index, left] of cells.entries()) {
    if (left === paired) continue;
    const right = cells[index + 1];
    const isLabel = index < row.labels.length;
    const pairs = pairedLines(left.cell, right?.cell, isLabel);
    if (!right || !pairs) {
      lines.push(...named(left, isLabel ? left.cell.text : taken(left)));
      continue;
    }
    paired = right;
    for (const [key, meaning] of pairs) {
      const value = taken(right, meaning);
      if (!value && !taken(left, key)) continue;
      const gap = right.headings.length > 0 ? '; ' : ': ';
      const pair = [...named(left, key.text.replace(/:$/, '')), ...named(right, value)];
      lines.push(pair.join(gap).replaceAll('\n', ' '));
    }
  }
  return lines;
}

function quotedRecord(record: TableRecord, range: TextRange): string[] {
  const [first, ...rest] = record.filter(
    ({ row }) => row.start < range.end && row.end > range.start,
  );
  if (!first) return [];
  const [, ...added] = valuesByRow([first, ...rest]);
  const later = rest.map(({ row }, at) => ({
    row,
    groups: [],
    labels: [],
    values: added[at] ?? [],
  }));
  return [[first, ...later].flatMap((row) => quotedRow(row, range)).join('\n')];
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
