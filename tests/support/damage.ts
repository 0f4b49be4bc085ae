import { readFileSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

/** Each page of a closed database: its table or index, and `internal`, `leaf` or `overflow`. */
export function pagesOf(file) {
  const sqlite = new Sqlite(file);
  const pages = sqlite
    .prepare(
      'SELECT name, pagetype AS type, (pageno - 1) * pgsize AS start, pgsize AS size, ncell AS cells FROM dbstat',
    )
    .all();
  sqlite.close();
  return pages;
}

/** `fill` is a byte, or bytes that repeat. */
export function overwritePage(file, { start, size }, fill = 0xff) {
  writeFileSync(file, readFileSync(file).fill(fill, start, start + size));
}

export const overwriteFirstPageOf = (file, table) =>
  overwritePage(
    file,
    pagesOf(file).find(({ name }) => name === table),
  );
