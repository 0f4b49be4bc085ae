import { createQueue, type Database, type Queue } from '../sql';

const queues = new WeakMap<Database, Queue>();

/** Installs, swaps and repairs each take many transactions, so they wait for one another. */
export function inTurn<Result>(db: Database, work: () => Promise<Result>): Promise<Result> {
  const enqueue = queues.get(db) ?? createQueue();
  queues.set(db, enqueue);
  return enqueue(work);
}
