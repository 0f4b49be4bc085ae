import {
  filledCells,
  isBold,
  type Grid,
  type GridCell,
  type GridRow,
  type HtmlSpan,
} from './readTable';
import { isSum, readGroups } from './tableGroups';
import { isBanner, isHeadingsOfGroup, readHeadings, type TableHeadings } from './tableHeadings';
import { DITTO } from './vocabulary';

export interface LabelledCell {
  /** It starts before its row where a merged cell, a blank or "Do." carries it down from above. */
  cell: GridCell;
  /** Every level, from the top down. */
  headings: GridCell[];
}

export interface LabelledRow {
  row: GridRow;
  /** The rows that it stands under, outermost first: "Class G:", "For helicopters:". */
  groups: HtmlSpan[];
  /** The cells that say which row this is. */
  labels: LabelledCell[];
  /** Its other cells, without the empty ones. A group's own row and a note have none. */
  values: LabelledCell[];
}

export interface LabelledTable extends TableHeadings {
  /** The columns that have anything in them. */
  usedColumns: number[];
  /** The columns before this one hold the rows' labels. */
  firstValueColumn: number;
  /** Every row after the headings. */
  rows: LabelledRow[];
}

const ITEM_NUMBER = /^(?:\w{1,3}\.)+\w?$|^\(\w{1,4}\)$|^\d\d?$/;

/** The row's cells, with what its leading blanks and its dittos repeat filled in from above. */
function carriedDown(row: GridRow, above: GridRow['columns'], blanksRepeat: boolean) {
  const [first, second] = filledCells(row);
  const isSubheading = !!first && !second && (isBold(first) || /^[^(].*:$/s.test(first.text));
  const startsAfresh = isSubheading || isSum(first?.text ?? '');
  const firstFilled = blanksRepeat && !startsAfresh ? (first?.column ?? 0) : 0;
  return Array.from(row.columns, (cell, column) =>
    column < firstFilled || DITTO.test(cell?.text ?? '') ? (above[column] ?? cell) : cell,
  );
}

/** One column names the rows, or two where the first only counts them or is shared among them. */
function labelColumnCount(rows: GridRow['columns'][], groups: HtmlSpan[][], usedColumns: number[]) {
  const pairs = rows.flatMap((row, index) => {
    const [first, second] = usedColumns.slice(0, 2).map((column) => row[column]);
    if (!second?.text || first === second) return [];
    return { group: groups[index]?.at(-1)?.start, first: first?.text, second: second.text };
  });
  const byFirst = new Set(pairs.map(({ group, first }) => [group, first].join()));
  const byBoth = new Set(pairs.map((pair) => Object.values(pair).join()));
  const onlyCounts = pairs.every(({ first }) => !first || ITEM_NUMBER.test(first));
  const isWords = pairs.every(({ second }) => /[a-z]{2}/i.test(second));
  return usedColumns.length > 2 && isWords && (onlyCounts || byFirst.size < byBoth.size) ? 2 : 1;
}

/** Gives each cell of a table what it cannot be read without: its headings and its row's labels. */
export function labelTable(grid: Grid): LabelledTable {
  const filled = grid.cells.filter((cell) => cell.html);
  const usedColumns = [...new Set(filled.map((cell) => cell.column))].sort((a, b) => a - b);
  const head = readHeadings(grid, usedColumns);
  const body = grid.rows.slice(head.headRowCount);
  const isNote = (row: GridRow) => row.group === 'tfoot' || isBanner(row, usedColumns);

  // Bold at both ends sets two things side by side, and there a blank means "none".
  const blanksRepeat = ![usedColumns[0], usedColumns.at(-1)].every((column) =>
    filled.every((cell) => cell.column !== column || isBold(cell)),
  );
  let above: GridRow['columns'] = [];
  const carried = body.map((row) => {
    if (isNote(row)) above = [];
    const columns = carriedDown(row, above, blanksRepeat);
    // "Do." reaches over a group's own row.
    const isAlone = filledCells({ columns }).length < 2;
    if (!isNote(row))
      above = columns.map((cell, at) => (isAlone && !cell?.html ? above[at] : cell));
    return columns;
  });

  const groups = readGroups(body, usedColumns, head.headRowCount > 0);
  const firstValueColumn =
    usedColumns[labelColumnCount(carried, groups, usedColumns)] ?? grid.columnCount;
  // A table with no headings at its top may have some for each group: "Pilot will:".
  let headings = head.headings;
  const rows = body.map((row, index): LabelledRow => {
    const namesColumns = isHeadingsOfGroup(row) && head.headings.flat().length === 0;
    if (namesColumns || isNote(row)) headings = head.headings;
    const cells = filledCells({ columns: carried[index] ?? [] }).map((cell) => {
      const over = isNote(row) ? [] : headings.slice(cell.column, cell.column + cell.colSpan);
      return { cell, headings: [...new Set(over.flat())] };
    });
    if (namesColumns) headings = Array.from(row.columns, (cell) => (cell?.text ? [cell] : []));
    return {
      row,
      groups: (row.group === 'tbody' && groups[index]) || [],
      labels: cells.filter(({ cell }) => cell.column < firstValueColumn),
      values: cells.filter(({ cell }) => cell.column >= firstValueColumn),
    };
  });
  return { ...head, usedColumns, firstValueColumn, rows };
}

const oneLine = ({ text }: HtmlSpan) => text.replaceAll('\n', ' ');

/** A row as lines that can be read without the table: its groups, then "Heading: value". */
export function rowLines({ groups, labels, values }: LabelledRow): string[] {
  const named = [...labels, ...values].map(({ cell, headings }) => {
    const heading = headings.map((level) => oneLine(level).replace(/(?:[:—]|(?: ?\.){3})$/, ''));
    return heading.length > 0 ? `${heading.join(', ')}: ${cell.text}` : cell.text;
  });
  return [...groups.map(oneLine), ...named];
}
