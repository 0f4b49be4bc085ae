import { columnNames, CONTENT_TABLES, type TableSpec } from '../format';
import { inBatches, type Sql } from '../sql';
import type { Step } from './steps';

/** An update runs while the user reads. Nobody waits on a first install, and commits cost time. */
const BATCH_BYTES = { update: 1_000_000, first: 5_000_000 };

async function stepsFor(sql: Sql, table: TableSpec, batchBytes: number): Promise<Step[]> {
  const columns = columnNames(table);
  const absent = `hash NOT IN (SELECT hash FROM main.${table.name})`;
  const rows = await sql.all<{ id: number; size: number }>(
    `SELECT rowid AS id, ${columns.map((name) => `octet_length(${name})`).join(' + ')} AS size
     FROM incoming.${table.name} WHERE ${absent} ORDER BY rowid`,
  );
  return inBatches(rows, batchBytes).map((batch) => ({
    weight: batch.reduce((bytes, row) => bytes + row.size, 0),
    run: () =>
      sql.run(
        `INSERT INTO main.${table.name} (${columns.join(', ')})
         SELECT ${columns.join(', ')} FROM incoming.${table.name}
         WHERE rowid IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(batch.map((row) => row.id))],
      ),
  }));
}

/** Copies the text and figures that the device lacks. Nothing shows them until they are listed. */
export async function contentSteps(sql: Sql, isUpdate: boolean): Promise<Step[]> {
  const bytes = isUpdate ? BATCH_BYTES.update : BATCH_BYTES.first;
  return (await Promise.all(CONTENT_TABLES.map((table) => stepsFor(sql, table, bytes)))).flat();
}
