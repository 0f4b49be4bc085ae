import { absentId } from '../changes/recordChanges';
import type { Sql } from '../sql';
import type { Edition } from './editions';
import { matchInventories, readInventory } from './inventory';
import { restoredSections } from './restoredSections';
import { IDS_IN_USE, type Moves } from './userRows';

type Move = [from: string, to: string];

/** Absent sections with no record of a removal, which a later edition may turn out to have. */
export const AWAITED = `absent_section WHERE change_id IS NULL AND id IN (${IDS_IN_USE})`;

/** The usual case: the editions were compared when the new one was installed. */
async function recordedMoves(sql: Sql, pairId: number): Promise<Move[]> {
  await sql.run(
    `INSERT OR REPLACE INTO absent_section
     SELECT c.current_id, p.book, c.section_id, p.from_id, c.citation, c.heading, c.id
     FROM change_record c JOIN edition_pair p ON p.id = c.pair_id
     WHERE c.pair_id = ? AND c.kind = 'removed'`,
    [pairId],
  );
  const rows = await sql.all<{ oldId: string; newId: string }>(
    `SELECT coalesce(moved_from, section_id) AS oldId, current_id AS newId FROM change_record
     WHERE pair_id = ? AND oldId <> newId`,
    [pairId],
  );
  return rows.map(({ oldId, newId }) => [oldId, newId]);
}

async function matchesFrom(sql: Sql, oldEditionId: string, edition: Edition) {
  const before = await readInventory(sql, oldEditionId);
  return {
    before,
    matches: matchInventories(edition.book, before, await readInventory(sql, edition.id)),
  };
}

/** After a repair or a change of source, only the last edition's inventory is left to go by. */
async function inventoryMoves(sql: Sql, lastId: string, edition: Edition): Promise<Move[]> {
  const { before, matches } = await matchesFrom(sql, lastId, edition);
  const absent = before
    .filter(({ id }) => !matches.has(id))
    .map((entry) => ({ ...entry, absentId: absentId(entry.id, lastId) }));
  await sql.run(
    `INSERT OR REPLACE INTO absent_section
     SELECT value ->> 'absentId', ?, value ->> 'id', ?, value ->> 'citation', value ->> 'heading', NULL
     FROM json_each(?)`,
    [edition.book, lastId, JSON.stringify(absent)],
  );
  return [
    ...[...matches].filter(([from, to]) => from !== to),
    ...absent.map((entry): Move => [entry.id, entry.absentId]),
  ];
}

async function returningMoves(sql: Sql, edition: Edition): Promise<Move[]> {
  const columns = 'id, section_id AS sectionId, edition_id AS editionId';
  const absent = await sql.all<{ id: string; sectionId: string; editionId: string }>(
    `SELECT ${columns} FROM absent_section WHERE edition_id = ?
     UNION SELECT ${columns} FROM ${AWAITED} AND book = ?`,
    [edition.id, edition.book],
  );
  const moves: Move[] = [];
  for (const editionId of new Set(absent.map((section) => section.editionId))) {
    const { matches } = await matchesFrom(sql, editionId, edition);
    for (const section of absent.filter((each) => each.editionId === editionId)) {
      const newId = matches.get(section.sectionId);
      if (newId) moves.push([section.id, newId]);
    }
  }
  return moves;
}

/** The sections of `edition` that continue none of the last one's. A reserved number holds none. */
async function arrivals(sql: Sql, edition: Edition, lastId: string, leaving: Moves) {
  const continued = new Set(
    (await readInventory(sql, lastId))
      .filter(({ heading }) => !/\[Reserved\]/i.test(heading))
      .map(({ id }) => leaving.get(id) ?? id),
  );
  return (await readInventory(sql, edition.id))
    .map(({ id }) => id)
    .filter((id) => !continued.has(id));
}

/** Where ids go as `edition` takes over from `lastId`. Keeps `absent_section` in step. */
export async function findMoves(
  sql: Sql,
  edition: Edition,
  lastId: string | undefined,
  pairId: number | undefined,
): Promise<Moves> {
  if (lastId === undefined || lastId === edition.id) return new Map();
  const returning = await returningMoves(sql, edition);
  const leaving = new Map(
    await (pairId === undefined
      ? inventoryMoves(sql, lastId, edition)
      : recordedMoves(sql, pairId)),
  );
  const arrived = await arrivals(sql, edition, lastId, leaving);
  const back = [...(await restoredSections(sql, edition.book, arrived)), ...returning];
  await sql.run('DELETE FROM absent_section WHERE id IN (SELECT value ->> 0 FROM json_each(?))', [
    JSON.stringify(back),
  ]);
  return new Map([...back, ...leaving]);
}
