import { CONTENT_SCHEMA, ensureContentTables } from '../schema';
import type { Database } from '../sql';
import { inTurn } from './inTurn';

const DECLARATION = /CREATE (VIRTUAL )?(?:TABLE|VIEW) (\w+)/g;

/** Matches the rows of `sqlite_schema` that the content schema made, FTS shadow tables included. */
function contentObjects(): string {
  return [...CONTENT_SCHEMA.matchAll(DECLARATION)]
    .flatMap(([, virtual, name]) => (virtual ? [name, `${name}_*`] : name))
    .map((pattern) => `tbl_name GLOB '${pattern}'`)
    .join(' OR ');
}

/** Leaves the device with no edition. What the user saved, and the change records, stay. */
export function clearContent(db: Database): Promise<void> {
  return inTurn(db, async () => {
    // DROP reads every page of a table and stops at a damaged one. Striking the tables from the
    // schema reads none, and VACUUM then copies only what is left.
    await db.transaction((tx) =>
      tx.exec(
        `DELETE FROM edition;
         PRAGMA writable_schema = ON;
         DELETE FROM sqlite_schema WHERE ${contentObjects()};
         PRAGMA writable_schema = RESET;`,
      ),
    );
    await db.exec('VACUUM');
    await ensureContentTables(db);
  });
}
