import path from 'node:path';

import type { EditionFile } from '@avregs/edition/format';
import Sqlite from 'better-sqlite3';

/** Streams the rows of a query on one of the store's files. */
export function* queryEdition<Row>(
  storeDir: string,
  { url }: EditionFile,
  sql: string,
  ...params: string[]
) {
  const file = new Sqlite(path.join(storeDir, url), { readonly: true });
  try {
    yield* file.prepare<string[], Row>(sql).iterate(...params);
  } finally {
    file.close();
  }
}

export interface StoredSection {
  id: string;
  citation: string;
  heading: string;
  reserved: number;
  plainText: string;
  bodyHtml: string;
}

/** A full file's sections in reading order. */
export function storedSections(storeDir: string, file: EditionFile) {
  return queryEdition<StoredSection>(
    storeDir,
    file,
    `SELECT id, citation, heading, reserved, plain AS plainText, html AS bodyHtml
     FROM section JOIN body ON hash = body_hash ORDER BY order_key`,
  );
}
