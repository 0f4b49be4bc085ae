import { isStorageError } from '../errors';
import type { Sql, SqlValue } from '../sql';

export type StoredRow = Record<string, SqlValue> & { row_id: number };
type TakeRows = (rows: StoredRow[]) => Promise<void>;

const BATCH_ROWS = 64;
const FARTHEST_LEAP = 2 ** 32;

/** Undefined where damage stops the read. Any other failure may pass, so nothing is given up. */
export function unlessDamaged<Result>(read: Promise<Result>): Promise<Result | undefined> {
  return read.catch((error: unknown) => {
    if (!isStorageError(error, 'damaged')) throw error;
    return undefined;
  });
}

const rowsAfter = (sql: Sql, table: string, rowId: number, count: number) =>
  sql.all<StoredRow>(
    `SELECT rowid AS row_id, * FROM ${table} WHERE rowid >= ${rowId + 1}
     ORDER BY rowid LIMIT ${count}`,
  );

export async function readAllRows(sql: Sql, table: string, take: TakeRows): Promise<void> {
  for (let last: number | undefined = 0; last !== undefined;) {
    const rows = await rowsAfter(sql, table, last, BATCH_ROWS);
    await take(rows);
    last = rows.at(-1)?.row_id;
  }
}

/** The nearest row id after which a read works again, found by leaps and then by halving. */
async function pastDamage(sql: Sql, table: string, stuck: number) {
  const canRead = (rowId: number) => unlessDamaged(rowsAfter(sql, table, rowId, 1));
  let leap = 1;
  while (!(await canRead(stuck + leap))) if ((leap *= 2) > FARTHEST_LEAP) return undefined;
  for (let step = leap / 4; step >= 1; step /= 2) {
    if (await canRead(stuck + leap - step)) leap -= step;
  }
  return stuck + leap;
}

/** Reads every row on either side of a table's damaged pages. Says whether it met none. */
export async function readAroundDamage(sql: Sql, table: string, take: TakeRows): Promise<boolean> {
  let isWhole = true;
  for (let last: number | undefined = 0; last !== undefined;) {
    const rows: StoredRow[] | undefined =
      (await unlessDamaged(rowsAfter(sql, table, last, BATCH_ROWS))) ??
      (await unlessDamaged(rowsAfter(sql, table, last, 1)));
    if (rows) await take(rows);
    else isWhole = false;
    last = rows ? rows.at(-1)?.row_id : await pastDamage(sql, table, last);
  }
  return isWhole;
}

/** Adds the rows that the table lacks. Columns that they don't have take their defaults. */
export async function addRows(sql: Sql, table: string, rows: StoredRow[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter((name) => name !== 'row_id');
  if (columns.length === 0) return;
  await sql.run(
    `INSERT OR IGNORE INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => columns.map((name) => row[name])))],
  );
}
