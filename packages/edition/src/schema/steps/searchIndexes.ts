import { indexedColumns, SEARCH_INDEXES, SEARCH_SCHEMA } from '../../search/schema';
import type { Sql } from '../../sql';

/** The indexes hold nothing of their own, so those of any version are dropped and filled anew. */
export async function rebuildSearchIndexes(tx: Sql): Promise<void> {
  for (const [, kind, name] of SEARCH_SCHEMA.matchAll(/CREATE (?:VIRTUAL )?(\w+) (\w+)/g)) {
    await tx.exec(`DROP ${kind} IF EXISTS ${name}`);
  }
  await tx.exec(SEARCH_SCHEMA);
  for (const index of SEARCH_INDEXES) {
    await tx.exec(
      `INSERT INTO ${index.name} (rowid, text)
       SELECT ${indexedColumns(index, 'held')}
       FROM ${index.table} held CROSS JOIN json_each(held.${index.list}) p`,
    );
  }
}
