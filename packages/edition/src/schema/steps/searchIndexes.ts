import { SEARCH_INDEXES, SEARCH_SCHEMA } from '../../search/schema';
import type { Sql } from '../../sql';

/** The indexes hold nothing of their own, so those of any version are dropped and filled anew. */
export async function rebuildSearchIndexes(tx: Sql): Promise<void> {
  for (const [, kind, name] of SEARCH_SCHEMA.matchAll(/CREATE (?:VIRTUAL )?(\w+) (\w+)/g)) {
    await tx.exec(`DROP ${kind} IF EXISTS ${name}`);
  }
  await tx.exec(SEARCH_SCHEMA);
  for (const { index, table, list, columns } of SEARCH_INDEXES) {
    await tx.exec(
      `INSERT INTO ${index} (rowid, text)
       SELECT ${columns('held')} FROM ${table} held CROSS JOIN json_each(held.${list}) p`,
    );
  }
}
