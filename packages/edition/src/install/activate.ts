import { reanchor } from '../anchors/reanchor';
import { deletePairs } from '../changes/recordChanges';
import type { Book } from '../format';
import type { Database, Sql } from '../sql';
import { listEditions, type Edition } from './editions';
import { AWAITED, findMoves } from './findMoves';
import { inTurn } from './inTurn';
import { saveInventory } from './inventory';
import { purge } from './purge';
import { anchoredBodies, moveRows, type Moves } from './userRows';

async function makeActive(tx: Sql, { id, book }: Edition) {
  await tx.run(`DELETE FROM edition WHERE book = ? AND status = 'superseded'`, [book]);
  await tx.run(`UPDATE edition SET status = 'superseded' WHERE book = ? AND status = 'active'`, [
    book,
  ]);
  await tx.run(`UPDATE edition SET status = 'active' WHERE id = ?`, [id]);
}

/** Lists the pair, unless it is empty. After a repair it replaces its own earlier copy. */
async function applyPair(tx: Sql, pairId: number) {
  await deletePairs(
    tx,
    'id <> ? AND (from_id, to_id) = (SELECT from_id, to_id FROM edition_pair WHERE id = ?)',
    [pairId, pairId],
  );
  await tx.run('UPDATE edition_pair SET applied_at = ?, is_news = 1 WHERE id = ?', [
    Date.now(),
    pairId,
  ]);
  await deletePairs(tx, 'id = ? AND NOT EXISTS (SELECT 1 FROM change_record WHERE pair_id = ?)', [
    pairId,
    pairId,
  ]);
}

async function swapIn(tx: Sql, edition: Edition): Promise<Moves> {
  const last = await tx.get<{ id: string }>(
    'SELECT edition_id AS id FROM edition_outline WHERE book = ? AND is_latest',
    [edition.book],
  );
  const pair = await tx.get<{ id: number }>(
    'SELECT id FROM edition_pair WHERE to_id = ? AND applied_at IS NULL',
    [edition.id],
  );
  await makeActive(tx, edition);
  await saveInventory(tx, edition);
  const moves = await findMoves(tx, edition, last?.id, pair?.id);
  await moveRows(tx, moves);
  if (pair) await applyPair(tx, pair.id);
  return moves;
}

async function swapAll(tx: Sql, editions: Edition[]) {
  const oldBodies = await anchoredBodies(tx);
  const moves: Moves = new Map();
  for (const edition of editions) {
    for (const [from, to] of await swapIn(tx, edition)) moves.set(from, to);
  }
  const newBodies = await anchoredBodies(tx);
  for (const [oldId, oldHash] of oldBodies) {
    const id = moves.get(oldId) ?? oldId;
    const newHash = newBodies.get(id);
    if (oldHash !== newHash || id !== oldId) await reanchor(tx, id, oldHash, newHash);
  }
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
