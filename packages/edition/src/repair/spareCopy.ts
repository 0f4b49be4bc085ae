import { inTurn } from '../install';
import { HISTORY_TABLES, schemaVersion, USER_TABLES } from '../schema';
import type { Database, Sql } from '../sql';
import { withDatabase, type DatabaseFiles } from './databaseFiles';
import { activeEditionRows, idsOf } from './salvage';
import { addRows, readAllRows, unlessDamaged } from './tableRows';

/** The history changes only when this does. */
const historyStamp = async (sql: Sql) =>
  `${await schemaVersion(sql)} ${idsOf(await activeEditionRows(sql))}`;

async function stampIfSound(spare: Sql) {
  const verdict = await spare.get<{ quick_check: string }>('PRAGMA quick_check(1)');
  return verdict?.quick_check === 'ok' ? historyStamp(spare) : undefined;
}

async function copyTable(library: Sql, spare: Sql, name: string) {
  const table = await library.get<{ sql: string }>('SELECT sql FROM sqlite_schema WHERE name = ?', [
    name,
  ]);
  await spare.exec(`DROP TABLE IF EXISTS ${name}; ${table?.sql ?? ''}`);
  await readAllRows(library, name, (rows) => addRows(spare, name, rows));
}

/**
 * Copies what can't be installed again into a small file of its own. It is one transaction, so the
 * last good copy stands if the library turns out to be damaged.
 */
export function refreshSpareCopy(library: Database, files: DatabaseFiles): Promise<void> {
  const withSpare = <Result>(work: (spare: Database) => Promise<Result>) =>
    withDatabase(files, files.sparePath, work);

  return inTurn(library, async () => {
    const stamp = await unlessDamaged(withSpare(stampIfSound));
    if (stamp === undefined) await files.remove(files.sparePath);
    const history = stamp === (await historyStamp(library)) ? [] : HISTORY_TABLES;
    await withSpare((spare) =>
      spare.transaction(async (tx) => {
        for (const { name } of [{ name: 'edition' }, ...USER_TABLES, ...history]) {
          await copyTable(library, tx, name);
        }
        await tx.exec(`PRAGMA user_version = ${await schemaVersion(library)}`);
      }),
    );
  });
}
