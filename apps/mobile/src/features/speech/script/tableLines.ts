import { readTable, type BodyBlock, type GridCell, type GridRow } from '@avregs/edition/markup';

const cellsOf = (columns: GridRow['columns']) =>
  [...new Set(columns)].filter((cell) => cell !== undefined);

const joined = (parts: string[], gap: string) =>
  parts
    .map((part) => part.replace(/[.:;]$/, ''))
    .filter(Boolean)
    .join(gap);

/** A line a row, in which each cell is named by its column, since a listener can't look up. */
export function* tableLines(block: BodyBlock, say: (html: string) => string): Generator<string> {
  const { caption, rows, columnCount } = readTable(block);
  const head = rows.filter((row) => row.group === 'thead');
  const sayAll = (cells: GridCell[], gap: string) =>
    joined(
      cells.map((cell) => say(cell.html)),
      gap,
    );

  const headingOf = ({ column, colSpan }: Pick<GridCell, 'column' | 'colSpan'>) => {
    if (colSpan > 1 && colSpan === columnCount) return '';
    return sayAll(
      cellsOf(head.flatMap((row) => row.columns.slice(column, column + colSpan))),
      ', ',
    );
  };
  const sayCell = (cell: GridCell, row: GridRow) => {
    const words = say(cell.html);
    return words && row.group === 'tbody' ? joined([headingOf(cell), words], ': ') : words;
  };

  const title = say(caption?.html ?? '');
  yield /^table\b/i.test(title) ? title : `Table. ${title}`;
  const headings = sayAll(cellsOf(head.flatMap((row) => row.columns)), '; ');
  if (headings) yield `Columns: ${headings}.`;
  for (const row of rows) {
    if (row.group === 'thead') continue;
    const cells = cellsOf(row.columns).map((cell) => sayCell(cell, row));
    yield `${joined(cells, '; ')}.`;
  }
  yield 'End of table.';
}
