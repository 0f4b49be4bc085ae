import { isIntactRecord } from '../changes';
import { digestRecords } from '../changes/digestRecords';
import { looksOverwritten } from '../errors';
import { listEditions, type Edition } from '../install';
import {
  HISTORY_TABLES,
  SCHEMA_VERSION,
  schemaVersion,
  USER_TABLES,
  type KeptTable,
} from '../schema';
import type { Database, Sql } from '../sql';
import { addRows, readAroundDamage, unlessDamaged, type StoredRow } from './tableRows';

export interface Loss {
  table: KeptTable;
  /** Unset where not even the number of rows could be read. */
  rows?: number;
}

export interface Salvage {
  losses: Loss[];
  /** The editions that were active. Unset where that could not be read. */
  formerEditions?: Edition[];
}

const isAltered = (value: unknown) => typeof value === 'string' && looksOverwritten(value);

/** A long row ends on a page that SQLite reads without checking, so these rows are checked here. */
const IS_INTACT: Partial<Record<KeptTable, (row: StoredRow) => boolean>> = {
  highlight: ({ quote, color }) => !isAltered(quote) && /^[a-z]+$/.test(String(color)),
  edition_outline: ({ sections }) => !isAltered(sections) && String(sections).endsWith(']]'),
  change_record: (row) =>
    isIntactRecord({
      oldHtml: row.old_html as string | null,
      newHtml: row.new_html as string | null,
      checksum: row.checksum as number | null | undefined,
    }),
};

async function countRows(sql: Sql, table: string) {
  return (await sql.get<{ rows: number }>(`SELECT count(*) AS rows FROM ${table}`))?.rows ?? 0;
}

/** Says whether every row arrived. */
async function copyIntactRows(from: Sql, to: Sql, table: KeptTable): Promise<boolean> {
  let areIntact = true;
  const isWhole = await readAroundDamage(from, table, (rows) => {
    const intact = rows.filter(IS_INTACT[table] ?? Boolean);
    areIntact &&= intact.length === rows.length;
    return addRows(to, table, intact);
  });
  return isWhole && areIntact;
}

async function salvageTable(table: KeptTable, to: Sql, from: Sql, spare?: Sql): Promise<Loss[]> {
  if (await copyIntactRows(from, to, table)) return [];
  if (spare) await copyIntactRows(spare, to, table);
  // Counting reads an index and not the table, so it often survives.
  const had = await unlessDamaged(countRows(from, table));
  const rows = had === undefined ? undefined : had - (await countRows(to, table));
  return rows === undefined || rows > 0 ? [{ table, rows }] : [];
}

export const activeEditionRows = (sql: Sql) =>
  sql.all<StoredRow>(`SELECT * FROM edition WHERE status = 'active' ORDER BY id`);

export const idsOf = (rows: StoredRow[] | undefined) => rows?.map(({ id }) => id).join();

/** Rows of any schema version pass through today's table, which has no edition yet. */
async function asEditions(tx: Sql, rows: StoredRow[]): Promise<Edition[]> {
  await tx.exec('SAVEPOINT former');
  await addRows(tx, 'edition', rows);
  const editions = await listEditions(tx);
  await tx.exec('ROLLBACK TO former');
  return editions.filter(({ status }) => status === 'active');
}

/** A database of an earlier version never had some of today's tables, which is no loss. */
async function keptTablesOf(from: Sql) {
  const tables = [...USER_TABLES, ...HISTORY_TABLES];
  const present = await unlessDamaged(from.all<{ name: string }>('SELECT name FROM sqlite_schema'));
  if (!present || (await schemaVersion(from)) === SCHEMA_VERSION) return tables;
  return tables.filter(({ name }) => present.some((table) => table.name === name));
}

const DROP_LOOSE_ENDS = `
DELETE FROM edition_pair WHERE applied_at IS NULL OR id NOT IN (SELECT pair_id FROM change_record);
DELETE FROM change_record WHERE pair_id NOT IN (SELECT id FROM edition_pair);
UPDATE absent_section SET change_id = NULL WHERE change_id NOT IN (SELECT id FROM change_record);`;

/** Copies all that can be read of the user's rows and the history, and fills gaps from `spare`. */
export async function salvage(to: Database, from: Sql, spare?: Sql): Promise<Salvage> {
  const active = await unlessDamaged(activeEditionRows(from));
  const activeInSpare = spare && (await unlessDamaged(activeEditionRows(spare)));
  // Ids in a copy from before the last swap may stand for other texts by now.
  const spareFits = activeInSpare && (!active || idsOf(active) === idsOf(activeInSpare));
  return to.transaction(async (tx) => {
    const losses: Loss[] = [];
    for (const { name } of await keptTablesOf(from)) {
      losses.push(...(await salvageTable(name, tx, from, spareFits ? spare : undefined)));
    }
    await tx.exec(DROP_LOOSE_ENDS);
    await digestRecords(tx);
    const former = active ?? activeInSpare;
    return { losses, formerEditions: former?.length ? await asEditions(tx, former) : undefined };
  });
}
