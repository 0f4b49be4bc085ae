import type { Sql } from '../sql';
import { deletePairs } from './recordChanges';

const EARLIER_COPY = `id <> ? AND (from_id, to_id) = (SELECT from_id, to_id FROM edition_pair WHERE id = ?)`;

/** A new id under the same citation and heading is our doing, and served only to move user rows. */
async function forgetOwnMoves(tx: Sql, pairId: number) {
  await tx.run(
    `UPDATE change_record SET moved_from = NULL WHERE pair_id = ? AND moved_from IS NOT NULL
       AND (old_citation, old_heading) = (citation, heading)`,
    [pairId],
  );
  await tx.run(
    `DELETE FROM change_record WHERE pair_id = ? AND extent = 'number' AND moved_from IS NULL`,
    [pairId],
  );
}

/** Lists the pair, unless it is empty. After a repair it replaces its own earlier copy. */
export async function applyPair(tx: Sql, pairId: number): Promise<void> {
  await forgetOwnMoves(tx, pairId);
  // What was studied since the lost update was studied in this text, so the time stays.
  const lost = await tx.get<{ appliedAt: number }>(
    `SELECT applied_at AS appliedAt FROM edition_pair p WHERE ${EARLIER_COPY}
       AND id = (SELECT max(id) FROM edition_pair WHERE book = p.book AND applied_at)`,
    [pairId, pairId],
  );
  await deletePairs(tx, EARLIER_COPY, [pairId, pairId]);
  await tx.run('UPDATE edition_pair SET applied_at = ?, is_news = 1 WHERE id = ?', [
    lost?.appliedAt ?? Date.now(),
    pairId,
  ]);
  await deletePairs(tx, 'id = ? AND NOT EXISTS (SELECT 1 FROM change_record WHERE pair_id = ?)', [
    pairId,
    pairId,
  ]);
}
