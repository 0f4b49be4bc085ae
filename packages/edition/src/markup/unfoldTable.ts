import type { Grid, GridCell, GridRow } from './readTable';
import { DITTO } from './vocabulary';

/** After how many columns the headings start again, if they do. */
function panelWidth({ rows, columnCount }: Grid): number | undefined {
  const head = rows.filter(({ group }) => group === 'thead');
  const names = Array.from({ length: columnCount }, (_, column) =>
    head.map(({ columns }) => columns[column]?.text.replace(/\s/g, '')).join('\t'),
  );
  const width = names.findIndex(
    (name, at) => at > 0 && name === names[0] && name !== names[at - 1],
  );
  const repeats =
    columnCount % width === 0 && names.every((name, at) => name === names[at % width]);
  return width > 0 && repeats ? width : undefined;
}

function panelsOf({ columns }: GridRow, width: number): GridCell[][] {
  const panels: GridCell[][] = [];
  for (const cell of new Set(columns)) {
    if (cell) (panels[Math.floor(cell.column / width)] ??= []).push(cell);
  }
  return panels.filter((cells) => cells.some(({ html }) => html));
}

const leansOnRowAbove = (cells: GridCell[]) =>
  !cells[0]?.html || cells.some((cell) => cell.rowSpan > 1 || cell.indent || DITTO.test(cell.text));

/**
 * To save paper, a narrow table may be printed in panels side by side, each under the same headings.
 * Every panel of a row becomes a row, in the order of the text. That gives a row another one above
 * it, so a table whose rows lean on those above stays as it is.
 */
export function unfoldTable(grid: Grid): Grid {
  const width = panelWidth(grid);
  if (!width) return grid;
  // The publishers leave some heading rows outside `thead`, but those repeat too.
  const headRowCount = grid.rows.findIndex(
    ({ group, columns }) =>
      group !== 'thead' && columns.some((cell, at) => cell?.text !== columns[at % width]?.text),
  );
  const panels = grid.rows.flatMap((row, index) => {
    const isHead = index < headRowCount;
    const kept = panelsOf(row, width).slice(0, isHead ? 1 : undefined);
    return kept.map((cells) => ({ printed: row, isHead, cells }));
  });
  if (panels.some(({ isHead, cells }) => !isHead && leansOnRowAbove(cells))) return grid;

  const moved = new Map<GridCell, GridCell>();
  const rows = panels.map(({ printed, isHead, cells }, row): GridRow => {
    const columns: GridRow['columns'] = [];
    for (const cell of cells) {
      const column = cell.column % width;
      const colSpan = Math.min(cell.colSpan, width - column);
      if (!moved.has(cell)) moved.set(cell, { ...cell, row, column, colSpan });
      for (let at = column; at < column + colSpan; at += 1) columns[at] = moved.get(cell);
    }
    // A heading row still answers for the text of its repeats.
    if (isHead) return { ...printed, columns };
    const start = Math.min(...cells.map((cell) => cell.start));
    const end = Math.max(...cells.map((cell) => cell.start + cell.text.length));
    return { ...printed, start, end, columns };
  });
  return { ...grid, rows, cells: [...moved.values()], columnCount: width };
}
