import { createHash } from 'node:crypto';

import {
  columnNames,
  CONTENT_TABLES,
  deletionsOf,
  EDITION_FILE_SCHEMA,
  LISTING_TABLES,
  type EditionHeader,
  type EditionRows,
  type TableSpec,
} from '@avregs/edition/format';
import Sqlite from 'better-sqlite3';

type Row = Record<string, string | number | Uint8Array>;

const DIGEST_DIGITS = 16;

const valuesOf = (table: TableSpec, row: Row) => columnNames(table).map((name) => row[name]);

function inKeyOrder({ key }: TableSpec, rows: Row[]): Row[] {
  return rows.toSorted((a, b) => {
    const column = key.find((name) => a[name] !== b[name]);
    if (column === undefined) return 0;
    return (a[column] ?? '') < (b[column] ?? '') ? -1 : 1;
  });
}

/** Tells one edition's content from another's, whatever their dates. */
export function contentDigest(rows: EditionRows, sourceId: string): string {
  const hash = createHash('sha256').update(JSON.stringify([EDITION_FILE_SCHEMA, sourceId]));
  // The listings name every body and figure by its hash, so those are covered too.
  for (const table of LISTING_TABLES) {
    hash.update(table.name);
    for (const row of inKeyOrder(table, rows[table.name])) {
      hash.update(JSON.stringify(valuesOf(table, row)));
    }
  }
  return hash.digest('hex').slice(0, DIGEST_DIGITS);
}

function fileBytes(header: EditionHeader, fill: (file: Sqlite.Database) => void): Buffer {
  const file = new Sqlite(':memory:');
  try {
    // Large pages mean fewer reads in an install. A delta's many small tables would only swell.
    if (!header.base_id) file.pragma('page_size = 65536');
    file.exec(EDITION_FILE_SCHEMA);
    file
      .prepare('INSERT INTO edition VALUES (:id, :book, :effective_date, :source_id, :base_id)')
      .run(header);
    fill(file);
    return file.serialize();
  } finally {
    file.close();
  }
}

function insertRows(file: Sqlite.Database, table: TableSpec, rows: Row[]): void {
  const marks = columnNames(table).map(() => '?');
  const insert = file.prepare(`INSERT INTO ${table.name} VALUES (${marks.join(', ')})`);
  file.transaction(() => rows.forEach((row) => insert.run(valuesOf(table, row))))();
}

/** Bodies stay in reading order, where like text lies together and compresses best. */
export function fullFileBytes(header: EditionHeader, rows: EditionRows): Buffer {
  return fileBytes(header, (file) => {
    for (const table of CONTENT_TABLES) insertRows(file, table, rows[table.name]);
    for (const table of LISTING_TABLES)
      insertRows(file, table, inKeyOrder(table, rows[table.name]));
  });
}

const COPY_DIFFERENCE = [
  ...CONTENT_TABLES.map(
    ({ name }) => `INSERT INTO main.${name} SELECT * FROM target.${name}
      WHERE hash NOT IN (SELECT hash FROM base.${name}) ORDER BY rowid;`,
  ),
  ...LISTING_TABLES.map((listing) => {
    const { name } = listing;
    const deletions = deletionsOf(listing);
    const keys = columnNames(deletions).join(', ');
    return `INSERT INTO main.${name} SELECT * FROM target.${name} EXCEPT SELECT * FROM base.${name};
      INSERT INTO main.${deletions.name}
        SELECT ${keys} FROM base.${name} EXCEPT SELECT ${keys} FROM target.${name};`;
  }),
].join('\n');

/** What turns the full file at `base` into the one at `target`. */
export function deltaFileBytes(header: EditionHeader, paths: { base: string; target: string }) {
  return fileBytes(header, (file) => {
    file.prepare('ATTACH ? AS base').run(paths.base);
    file.prepare('ATTACH ? AS target').run(paths.target);
    file.exec(COPY_DIFFERENCE);
  });
}
