import { LISTING_TABLES } from '../format';
import { rowsOf } from '../schema';
import type { Sql } from '../sql';

const BATCH_ROWS = 100;

async function deleteInBatches(sql: Sql, table: string, condition: string) {
  const rows = await sql.all<{ id: number }>(`SELECT rowid AS id FROM ${table} WHERE ${condition}`);
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const ids = rows.slice(start, start + BATCH_ROWS).map((row) => row.id);
    await sql.run(`DELETE FROM ${table} WHERE rowid IN (${ids.join(', ')})`);
  }
}

/** Frees whatever belongs neither to a book's active edition nor to the one before it. */
export async function purge(sql: Sql): Promise<void> {
  for (const table of LISTING_TABLES.map(rowsOf)) {
    await deleteInBatches(
      sql,
      table,
      `until <= (SELECT max(generation) FROM edition) AND until < (
         SELECT generation FROM edition WHERE book = ${table}.book AND status = 'active')`,
    );
  }
  await deleteInBatches(sql, 'body', 'hash NOT IN (SELECT body_hash FROM section_row)');
  await deleteInBatches(sql, 'figure', 'hash NOT IN (SELECT figure_hash FROM figure_use_row)');
}
