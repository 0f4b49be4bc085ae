import { USER_TABLES } from '../schema';
import type { Sql } from '../sql';

const FOLLOWERS = USER_TABLES.filter(({ namesSections }) => namesSections).map(({ name }) => name);

/** Selects every section id that a user row names. */
export const IDS_IN_USE = FOLLOWERS.map((table) => `SELECT section_id FROM ${table}`).join(
  ' UNION ',
);

/** Old id to new id, for the sections whose id changes in a swap. */
export type Moves = Map<string, string>;

async function moveColumn(sql: Sql, table: string, column: string, moves: string, which = 'true') {
  // Two passes, so that sections can trade places without meeting under one id.
  await sql.run(
    `WITH move AS MATERIALIZED (SELECT key, value FROM json_each(?))
     UPDATE ${table} SET ${column} = '>' || move.value FROM move
     WHERE ${column} = move.key AND ${which}`,
    [moves],
  );
  // Two rows meet only when the user saved one section twice, once while it was absent.
  await sql.run(
    `UPDATE OR REPLACE ${table} SET ${column} = substr(${column}, 2) WHERE ${column} GLOB '>*'`,
  );
}

/** Points user rows, and the records of earlier updates, at the new ids. */
export async function moveRows(sql: Sql, moves: Moves): Promise<void> {
  if (moves.size === 0) return;
  const json = JSON.stringify(Object.fromEntries(moves));
  for (const table of FOLLOWERS) await moveColumn(sql, table, 'section_id', json);
  const applied = 'pair_id IN (SELECT id FROM edition_pair WHERE applied_at IS NOT NULL)';
  await moveColumn(sql, 'change_record', 'current_id', json, applied);
}

/** The body that each section's offsets point into; undefined where the section isn't active. */
export async function anchoredBodies(sql: Sql): Promise<Map<string, string | undefined>> {
  const rows = await sql.all<{ id: string; hash: string | null }>(
    `SELECT section_id AS id, (SELECT body_hash FROM section WHERE id = section_id) AS hash
     FROM (SELECT section_id FROM highlight UNION SELECT section_id FROM reading_place)`,
  );
  return new Map(rows.map(({ id, hash }) => [id, hash ?? undefined]));
}
