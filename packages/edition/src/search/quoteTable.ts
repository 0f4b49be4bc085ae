import { labelTable, readTable, rowLines, type BodyBlock, type LabelledRow } from '../markup';
import { CUT_MARK, lengthOf } from './cuts';

/** With more columns than this, a value is hard to match to a heading some lines above it. */
const NARROW = 3;
/** The lines that continue a row are shown up to this length, whatever the room. */
const LONGEST_ROW = 400;

const continues = (row: LabelledRow, above: LabelledRow) =>
  above.values.length === 0 || row.labels.every(({ cell }) => cell.start < row.row.start);

/** The rows from the one at `offset` on, for as long as there is room, under their headings. */
export function tableLines(table: BodyBlock, offset: number, room: number): string[] {
  const grid = readTable(table);
  const { rows, usedColumns } = labelTable(grid);
  const isNarrow = usedColumns.length <= NARROW;
  const between = (start: number, end = Infinity) =>
    table.text.slice(start - table.start, end - table.start).trimEnd();
  const goesOn = rows.map((row, index) => index > 0 && continues(row, rows[index - 1] ?? row));

  /** The first row shown takes along its groups, and the cells that reach down into it. */
  function linesOf(labelled: LabelledRow, isFirst: boolean): string[] {
    const { row, groups, labels, values } = labelled;
    if (!isNarrow) return rowLines({ ...labelled, groups: isFirst ? groups : [] });
    if (!isFirst) return [between(row.start, row.end)];
    const cells = new Map([...labels, ...values].map(({ cell }) => [cell.column, cell.text]));
    return [...groups.map(({ text }) => text), usedColumns.map((at) => cells.get(at)).join('\t')];
  }

  let first = Math.max(
    0,
    rows.findIndex(({ row }) => offset <= row.end),
  );
  while (isNarrow && goesOn[first] && rows[first - 1]?.values.length) {
    if (offset - (rows[first - 1]?.row.start ?? 0) > LONGEST_ROW / 2) break;
    first -= 1;
  }
  const head = isNarrow || !rows[0] ? between(table.start, rows[0]?.row.start) : grid.caption?.text;
  const above = [head ?? '', first > 0 ? CUT_MARK : ''];
  const lines: string[] = [];
  for (const [index, row] of rows.slice(first).entries()) {
    const limit = goesOn[first + index] ? LONGEST_ROW : room - lengthOf(above);
    const next = linesOf(row, index === 0);
    const isFull = index > 0 && lengthOf([...lines, ...next]) > limit;
    lines.push(...(isFull ? [CUT_MARK] : next));
    if (isFull) break;
  }
  return [...above, ...lines].filter(Boolean);
}
