import { reanchor } from '../anchors/reanchor';
import type { ChangeExtent } from '../changes';
import { applyPair } from '../changes/applyPair';
import type { Book } from '../format';
import type { Database, Sql } from '../sql';
import { listEditions, type Edition } from './editions';
import { AWAITED, findMoves } from './findMoves';
import { inTurn } from './inTurn';
import { saveInventory } from './inventory';
import { purge } from './purge';
import { anchoredBodies, moveRows } from './userRows';

async function makeActive(tx: Sql, { id, book }: Edition) {
  await tx.run(`DELETE FROM edition WHERE book = ? AND status = 'superseded'`, [book]);
  await tx.run(`UPDATE edition SET status = 'superseded' WHERE book = ? AND status = 'active'`, [
    book,
  ]);
  await tx.run(`UPDATE edition SET status = 'active' WHERE id = ?`, [id]);
}

/** How far each section that the pair leaves in place was changed, by its new id. */
async function extentsIn(tx: Sql, pairId: number) {
  const rows = await tx.all<{ id: string; extent: ChangeExtent }>(
    `SELECT current_id AS id, extent FROM change_record WHERE pair_id = ? AND extent <> 'number'`,
    [pairId],
  );
  return new Map(rows.map(({ id, extent }) => [id, extent]));
}

async function swapIn(tx: Sql, edition: Edition) {
  const last = await tx.get<{ id: string }>(
    'SELECT edition_id AS id FROM edition_outline WHERE book = ? AND is_latest',
    [edition.book],
  );
  const pair = await tx.get<{ id: number }>(
    'SELECT id FROM edition_pair WHERE to_id = ? AND applied_at IS NULL',
    [edition.id],
  );
  const oldBodies = await anchoredBodies(tx);
  await makeActive(tx, edition);
  await saveInventory(tx, edition);
  const moves = await findMoves(tx, edition, last?.id, pair?.id);
  await moveRows(tx, moves);
  if (pair) await applyPair(tx, pair.id);

  const newBodies = await anchoredBodies(tx);
  const extents = pair && (await extentsIn(tx, pair.id));
  for (const [oldId, oldHash] of oldBodies) {
    const sectionId = moves.get(oldId) ?? oldId;
    const newHash = newBodies.get(sectionId);
    if (oldHash === newHash && sectionId === oldId) continue;
    const extent = extents && (extents.get(sectionId) ?? 'none');
    await reanchor(tx, { sectionId, oldHash, newHash, editionId: edition.id, extent });
  }
}

async function swapAll(tx: Sql, editions: Edition[]) {
  for (const edition of editions) await swapIn(tx, edition);
  await tx.run(
    `DELETE FROM edition_outline
     WHERE NOT is_latest AND edition_id NOT IN (SELECT edition_id FROM ${AWAITED})`,
  );
}

/** Swaps every ready edition in, with the user's rows, in one transaction. Returns their books. */
export function activateReadyEditions(db: Database): Promise<Book[]> {
  return inTurn(db, async () => {
    const ready = (await listEditions(db)).filter(({ status }) => status === 'ready');
    if (ready.length === 0) return [];
    await db.transaction((tx) => swapAll(tx, ready));
    // The swap has happened whatever follows, and the next purge frees what this one could not.
    await purge(db).catch(() => undefined);
    return ready.map(({ book }) => book);
  });
}
