import { filledCells, isBold, type Grid, type GridCell, type GridRow } from './readTable';

export interface TableHeadings {
  /** How many rows at the top hold titles and headings. */
  headRowCount: number;
  /** Words that stand over the whole table and name no column. */
  titles: GridCell[];
  /** For each column, from the top level down. */
  headings: GridCell[][];
}

const LONGEST_UNMARKED_HEADING = 60;

/** Whether one cell lies across every column that has words anywhere. */
export function isBanner(row: GridRow, usedColumns: number[]): boolean {
  const [cell] = filledCells(row);
  return usedColumns.length > 1 && usedColumns.every((column) => row.columns[column] === cell);
}

const isWords = ({ text }: GridCell) =>
  /[a-z]/i.test(text) && text.length <= LONGEST_UNMARKED_HEADING;

/**
 * The publishers leave some heading rows outside `thead`. A row of short words counts as one when
 * it tells apart columns that the rows above do not. A list of names and values is given none.
 */
function isUnmarkedHeading(
  row: GridRow,
  below: GridRow,
  headings: GridCell[][],
  usedColumns: number[],
) {
  const cells = filledCells(row);
  const nameOf = (column = -1) => headings[column]?.map((cell) => cell.text).join();
  const alike = usedColumns.filter((column, index) =>
    [usedColumns[index - 1], usedColumns[index + 1]].some(
      (neighbour) => nameOf(neighbour) === nameOf(column),
    ),
  );
  const namers = new Set(alike.map((column) => row.columns[column]).filter((cell) => cell?.text));
  const namesAll = alike.slice(1).every((column) => row.columns[column]?.text);
  const tellsApart = namesAll && namers.size >= (alike.length > 2 ? 3 : 2);
  if (usedColumns.length < 3 || !tellsApart || !cells.every(isWords)) return false;
  return cells.every(isBold) || cells.length === namers.size || !filledCells(below).some(isWords);
}

export function isHeadingsOfGroup(row: GridRow): boolean {
  const cells = filledCells(row);
  return cells.length > 1 && cells.every((cell) => isBold(cell) && cell.text.endsWith(':'));
}

export function readHeadings({ rows, columnCount }: Grid, usedColumns: number[]): TableHeadings {
  const titles: GridCell[] = [];
  const headings = Array.from({ length: columnCount }, (): GridCell[] => []);
  let headRowCount = 0;

  for (const [index, row] of rows.entries()) {
    const below = rows[index + 1];
    if (below?.group === 'tfoot' || !below) break;
    if (isBanner(row, usedColumns)) {
      if (row.group !== 'thead' && index > 0) break;
      titles.push(...filledCells(row));
    } else {
      if (row.group !== 'thead' && !isUnmarkedHeading(row, below, headings, usedColumns)) break;
      row.columns.forEach((cell, column) => {
        if (cell?.text && cell.row === index) headings[column]?.push(cell);
      });
    }
    headRowCount += 1;
  }
  return { headRowCount, titles, headings };
}
