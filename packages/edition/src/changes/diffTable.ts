import type { BodyBlock } from '../markup';
import {
  comparedTables,
  type ComparedCell,
  type ComparedColumn,
  type ComparedRow,
  type ComparedTable,
} from './comparedTables';
import { heaviest, weigh, type DiffCell, type DiffEntry } from './diffEntry';
import { namesakes } from './likeness';
import { lineUp, type Versions } from './lineUp';
import { matchColumns } from './matchColumns';
import { normalise } from './normalise';

/** Numbers the columns that both editions have, alike on both sides. */
type SharedColumns = Map<ComparedColumn, number>;

/** A row's cells by their places, which are equal on both sides where the columns are. */
function placeCells(row: ComparedRow, shared: SharedColumns, side: string) {
  const placed = row.cells.map((cell, at) => {
    const place = cell.columns.flatMap((column) => shared.get(column) ?? []).join();
    const isShared = place !== '' || cell.columns.length === 0;
    return { cell, isShared, place: isShared ? place : side + at };
  });
  const compared = placed.filter(({ isShared }) => isShared);
  const keyOf = (cells: typeof placed) =>
    cells
      .map(({ cell, place }) => `${place}=${cell.key}`)
      .sort()
      .join('\t');
  const labels = keyOf(compared.filter(({ cell }) => cell.isLabel));
  return {
    ...row,
    byPlace: new Map(placed.map(({ place, cell }) => [place, cell])),
    key: keyOf(compared) || side,
    name: labels && normalise(row.groups.join()).toLowerCase() + labels,
    text: compared.map(({ cell }) => cell.text).join(' '),
  };
}

/** A row is the same row elsewhere in the table only under the same subheading. */
function placeRows({ rows }: ComparedTable, shared: SharedColumns, side: string) {
  let subheading = '';
  return rows.map((row) => {
    const placed = placeCells(row, shared, side);
    if (row.cells.length === 1) subheading = placed.key;
    return { ...placed, name: row.cells.length > 1 && placed.name ? subheading + placed.name : '' };
  });
}

/** The lowest level alone, unless another column has the same. */
function headingOf({ columns }: ComparedCell, table: ComparedTable): string {
  const names = columns.map(({ headings }) => {
    const name = headings.at(-1);
    const isAmbiguous = table.columns.filter((other) => other.headings.at(-1) === name).length > 1;
    return isAmbiguous || !/[a-z]{3}/i.test(name ?? '') ? headings.join(', ') : name;
  });
  return [...new Set(names)].filter(Boolean).join('; ');
}

function headingCell({ before, after }: Versions<ComparedColumn>): DiffCell {
  const [old, now] = [before, after].map(
    (column) => column && { text: column.headings.join(', '), pictures: [] },
  );
  const isOurs = before && after && (before.isRestored || after.isRestored);
  const heading = !before ? 'Column added' : after ? 'Column heading' : 'Column removed';
  return { heading, before: old, after: now, weight: isOurs ? 'none' : weigh(old, now) };
}

/** Rows that were joined into one, or split from one, with each column reading as it did. */
function isRestacked(...tables: ComparedTable[]): boolean {
  const [old, now] = tables.map(({ columns, rows }) =>
    columns.map((_, at) => normalise(rows.map(({ cells }) => cells[at]?.text).join(' '))).join(),
  );
  return tables.filter(({ rows }) => rows.length === 1).length === 1 && old === now;
}

/** Matches columns by their headings and rows by their labels, and compares cell with cell. */
export function diffTable(
  before: BodyBlock | undefined,
  after: BodyBlock | undefined,
  depth: number,
): DiffEntry[] {
  const [old, now] = comparedTables(before, after);
  if (isRestacked(old, now)) return diffTable(after, after, depth);
  const columns = matchColumns(old, now);
  const shared: SharedColumns = new Map(
    [...columns].flatMap((pair, at) => pair.map((column) => [column, at] as const)),
  );
  const isDropped = (column: ComparedColumn) =>
    !!after && !shared.has(column) && column.headings.length > 0;

  const [olds, news] = [placeRows(old, shared, 'old'), placeRows(now, shared, 'new')];
  const partners = namesakes(olds, news, ({ name }) => name);
  const rows = lineUp(olds, news, partners).map(({ before: oldRow, after: newRow }) => {
    const kept = [...(newRow?.byPlace ?? [])].map(([place, cell]): DiffCell => {
      const former = oldRow?.byPlace.get(place);
      const [heading, weight] = [headingOf(cell, now), weigh(former, cell)];
      return { heading, isLabel: cell.isLabel, before: former, after: cell, weight };
    });
    const gone = [...(oldRow?.byPlace ?? [])]
      .filter(([place]) => !newRow?.byPlace.has(place))
      .map(([, cell]): DiffCell => {
        const goesWithColumn = newRow && cell.columns.length > 0 && cell.columns.every(isDropped);
        const weight = goesWithColumn ? 'minor' : 'major';
        return { heading: headingOf(cell, old), isLabel: cell.isLabel, before: cell, weight };
      });
    return { cells: [...kept, ...gone], groups: (newRow ?? oldRow)?.groups, start: newRow?.start };
  });

  const headings = [
    ...old.columns.map((column) => ({ before: column, after: columns.get(column) })),
    ...now.columns.filter((column) => !shared.has(column)).map((column) => ({ after: column })),
  ]
    .map(headingCell)
    .filter(({ weight }) => weight !== 'none');
  const head =
    before && after && headings.length > 0 ? [{ cells: headings, start: after.start }] : [];
  return [...head, ...rows].map((row) => ({
    ...row,
    shape: 'row',
    depth,
    weight: heaviest(row.cells),
  }));
}
