import type { Book } from '../format';
import type { Database, Sql } from '../sql';
import { listEditions, type Edition } from './editions';
import { inTurn } from './inTurn';
import { purge } from './purge';

async function swapIn(tx: Sql, { id, book }: Edition) {
  await tx.run(`DELETE FROM edition WHERE book = ? AND status = 'superseded'`, [book]);
  await tx.run(`UPDATE edition SET status = 'superseded' WHERE book = ? AND status = 'active'`, [
    book,
  ]);
  await tx.run(`UPDATE edition SET status = 'active' WHERE id = ?`, [id]);
}

/** Swaps every ready edition in, with the user's rows, in one transaction. Returns their books. */
export function activateReadyEditions(db: Database): Promise<Book[]> {
  return inTurn(db, async () => {
    const ready = (await listEditions(db)).filter(({ status }) => status === 'ready');
    if (ready.length === 0) return [];
    await db.transaction(async (tx) => {
      for (const edition of ready) await swapIn(tx, edition);
    });
    // The swap has happened whatever follows, and the next purge frees what this one could not.
    await purge(db).catch(() => undefined);
    return ready.map(({ book }) => book);
  });
}
