import { deletePairs } from '../changes/recordChanges';
import { columnNames, deletionsOf, LISTING_TABLES, type Book, type TableSpec } from '../format';
import { rowsOf, STILL_CURRENT } from '../schema';
import type { Sql, SqlValue } from '../sql';
import type { Step } from './steps';

const BATCH_ROWS = 4000;
const ROW_WEIGHT = 200;

/** The generation being prepared: one above the active one, so that no view shows it yet. */
export interface Stage {
  book: Book;
  generation: number;
}

const equalOn = (columns: readonly string[]) =>
  columns.map((name) => `incoming_row.${name} = held.${name}`).join(' AND ');

/** Ends the held rows that the new edition changes or lacks. */
function retire(sql: Sql, listing: TableSpec, stage: Stage, which: string) {
  return sql.run(
    `UPDATE main.${rowsOf(listing)} AS held SET until = ?
     WHERE ${which} AND +book = ? AND until = ${STILL_CURRENT} AND NOT EXISTS (
       SELECT 1 FROM incoming.${listing.name} incoming_row WHERE ${equalOn(columnNames(listing))})`,
    [stage.generation, stage.book],
  );
}

async function retireForFullFile(sql: Sql, listing: TableSpec, stage: Stage) {
  const last = await sql.get<{ key: number | null }>(
    `SELECT max(row_key) AS key FROM main.${rowsOf(listing)}`,
  );
  for (let done = 0; done < (last?.key ?? 0); done += BATCH_ROWS) {
    await retire(sql, listing, stage, `row_key BETWEEN ${done + 1} AND ${done + BATCH_ROWS}`);
  }
}

async function retireForDelta(sql: Sql, listing: TableSpec, stage: Stage) {
  const key = listing.key.join(', ');
  for (const { name } of [listing, deletionsOf(listing)]) {
    await retire(sql, listing, stage, `(${key}) IN (SELECT ${key} FROM incoming.${name})`);
  }
}

async function addRows(sql: Sql, listing: TableSpec, stage: Stage) {
  const columns = columnNames(listing).join(', ');
  const key = listing.key.join(', ');
  const fromKey = `(${key}) >= (${listing.key.map(() => '?').join(', ')})`;
  type Key = Record<string, SqlValue>;
  let first = await sql.get<Key>(
    `SELECT ${key} FROM incoming.${listing.name} ORDER BY ${key} LIMIT 1`,
  );
  while (first) {
    const rest = `FROM incoming.${listing.name} WHERE ${fromKey} ORDER BY ${key}`;
    const start = listing.key.map((name) => first?.[name] ?? null);
    await sql.run(
      `INSERT INTO main.${rowsOf(listing)} (book, since, until, ${columns})
       SELECT ?, ?, ${STILL_CURRENT}, ${columns}
       FROM (SELECT * ${rest} LIMIT ${BATCH_ROWS}) incoming_row
       WHERE NOT EXISTS (
         SELECT 1 FROM main.${rowsOf(listing)} held INDEXED BY ${listing.name}_by_key
         WHERE ${equalOn(listing.key)} AND held.book = ? AND held.until = ${STILL_CURRENT})`,
      [stage.book, stage.generation, ...start, stage.book],
    );
    first = await sql.get<Key>(`SELECT ${key} ${rest} LIMIT 1 OFFSET ${BATCH_ROWS}`, start);
  }
}

export function listingSteps(sql: Sql, stage: Stage, isDelta: boolean): Promise<Step[]> {
  const retireRows = isDelta ? retireForDelta : retireForFullFile;
  return Promise.all(
    LISTING_TABLES.map(async (listing) => {
      const count = await sql.get<{ rows: number }>(
        `SELECT count(*) AS rows FROM incoming.${listing.name}`,
      );
      return {
        weight: (1 + (count?.rows ?? 0)) * ROW_WEIGHT,
        run: async () => {
          await retireRows(sql, listing, stage);
          await addRows(sql, listing, stage);
        },
      };
    }),
  );
}

/** Undoes whatever an earlier install, finished or not, left in the stage. */
export async function clearStage(sql: Sql, { book, generation }: Stage): Promise<void> {
  await sql.run(`DELETE FROM edition WHERE book = ? AND status = 'ready'`, [book]);
  await deletePairs(sql, 'book = ? AND applied_at IS NULL', [book]);
  for (const table of LISTING_TABLES.map(rowsOf)) {
    await sql.run(`DELETE FROM ${table} WHERE +book = ? AND since = ?`, [book, generation]);
    await sql.run(`UPDATE ${table} SET until = ${STILL_CURRENT} WHERE +book = ? AND until = ?`, [
      book,
      generation,
    ]);
  }
}
