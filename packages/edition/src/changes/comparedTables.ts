import {
  filledCells,
  isBold,
  labelTable,
  readTable,
  type BodyBlock,
  type Grid,
  type GridCell,
  type GridRow,
} from '../markup';
import { readWording, type Wording } from './diffEntry';
import { styleKey } from './style';
import { hasRestored } from './supplied';

export interface ComparedColumn {
  /** Every level, from the top down. */
  headings: string[];
  isRestored: boolean;
}

export interface ComparedCell extends Wording {
  key: string;
  /** Those that it covers. None if it lies across the table. */
  columns: ComparedColumn[];
  isLabel: boolean;
}

export interface ComparedRow {
  groups: string[];
  cells: ComparedCell[];
  start: number;
}

/** A table without its layout: no empty row or column, and no heading repeated for a new page. */
export interface ComparedTable {
  columns: ComparedColumn[];
  rows: ComparedRow[];
}

const NO_GRID: Grid = { rows: [], cells: [], columnCount: 0 };

const oneLine = ({ text }: { text: string }) => text.replaceAll('\n', ' ');
const wordsIn = (row: GridRow) =>
  filledCells(row)
    .map(({ text }) => styleKey(text))
    .join('\t');

/** `isReshaped` allows for spacer cells, which make a column's place differ from row to row. */
function readCompared(grid: Grid, isReshaped: boolean): ComparedTable {
  const table = labelTable(grid);
  const head = grid.rows.slice(0, table.headRowCount);
  const headRows = head.filter((row) => filledCells(row).length > 1);
  const isHeaded = headRows.length > 0;
  const [top] = grid.rows;
  const boldTop = top && filledCells(top).length > 1 && filledCells(top).every(isBold) ? [top] : [];
  const repeated = new Set([...headRows, ...boldTop].map(wordsIn));
  const columns = table.usedColumns.map((column) => {
    const levels = (isHeaded && table.headings[column]) || [];
    return { headings: levels.map(oneLine), isRestored: levels.some((at) => hasRestored(at.html)) };
  });
  const covered = ({ column, colSpan }: GridCell) =>
    columns.filter((_, at) => {
      const place = table.usedColumns[at] ?? -1;
      return column <= place && place < column + colSpan;
    });

  const titles = (isHeaded ? table.titles : head.flatMap(filledCells)).map((cell) => ({
    groups: [],
    labelCount: 1,
    cells: [cell],
    start: cell.start,
  }));
  const body = table.rows
    .filter(({ row }) => row === top || !repeated.has(wordsIn(row)))
    .map(({ row, groups, labels, values }) => ({
      groups: groups.map(oneLine),
      labelCount: labels.length,
      cells: [...labels, ...values].map(({ cell }) => cell),
      start: row.start,
    }));
  const isRagged =
    isReshaped &&
    !isHeaded &&
    body.some(({ cells }) => cells.length > 1 && cells.some((cell) => covered(cell).length > 1));

  const rows = [...titles, ...body].map(({ cells, labelCount, ...row }) => ({
    ...row,
    cells: cells.map((cell, at) => {
      const wording = readWording(cell.html);
      const isAcross = cells.length === 1 && cell.colSpan > 1;
      return {
        ...wording,
        key: styleKey(wording.text),
        columns: isAcross ? [] : isRagged ? columns.slice(at, at + 1) : covered(cell),
        isLabel: at < (isRagged ? 1 : labelCount),
      };
    }),
  }));
  return { columns, rows: rows.filter(({ cells }) => cells.length > 0) };
}

/** A row that only one edition marks as headings is taken for headings in both. */
function withHeadOf(other: Grid, grid: Grid): Grid {
  const head = other.rows.slice(0, labelTable(other).headRowCount).map(wordsIn);
  const isShared = head.every((words, at) => grid.rows[at] && wordsIn(grid.rows[at]) === words);
  const marked = (row: GridRow, at: number): GridRow =>
    at < head.length ? { ...row, group: 'thead' } : row;
  return isShared ? { ...grid, rows: grid.rows.map(marked) } : grid;
}

export function comparedTables(before?: BodyBlock, after?: BodyBlock) {
  if (after && before?.html === after.html) {
    const table = readCompared(readTable(after), false);
    return [table, table] as const;
  }
  const [old, now] = [before ? readTable(before) : NO_GRID, after ? readTable(after) : NO_GRID];
  const isReshaped = old.columnCount !== now.columnCount;
  return [
    readCompared(withHeadOf(now, old), isReshaped),
    readCompared(withHeadOf(old, now), isReshaped),
  ] as const;
}
