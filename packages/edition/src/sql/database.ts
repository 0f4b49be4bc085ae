import { explainStorage } from '../errors';
import { createQueue, type Queue } from './queue';

export type SqlValue = string | number | null | Uint8Array;

/** What each SQLite binding provides. Parameters are plain `?`, bound in order. */
export interface Connection {
  all<Row>(sql: string, params: readonly SqlValue[]): Promise<Row[]>;
  /** Runs several statements that take no parameters. */
  exec(script: string): Promise<void>;
  close(): Promise<void>;
}

export interface Sql {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  get<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row | undefined>;
  run(sql: string, params?: readonly SqlValue[]): Promise<void>;
  exec(script: string): Promise<void>;
}

export interface Database extends Sql {
  /** `work` must use the handle it is given: calls on the database wait until it has ended. */
  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
  /** Closes the connection, and holds back every call until `work` has ended. */
  whileClosed<Result>(work: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const explained = (error: unknown) => Promise.reject(explainStorage(error));

function sqlOver(connection: Connection, schedule: Queue): Sql {
  const all = <Row>(sql: string, params: readonly SqlValue[] = []) =>
    schedule(() => connection.all<Row>(sql, params).catch(explained));
  return {
    all,
    get: async <Row>(sql: string, params?: readonly SqlValue[]) => (await all<Row>(sql, params))[0],
    run: async (sql, params) => void (await all(sql, params)),
    exec: (script) => schedule(() => connection.exec(script).catch(explained)),
  };
}

/**
 * Puts every call in one queue. A read therefore never sees half a transaction, and a write is
 * never rolled back with somebody else's.
 */
export function queuedDatabase(connection: Connection): Database {
  const enqueue = createQueue();
  const direct = sqlOver(connection, (job) => job());

  return {
    ...sqlOver(connection, enqueue),
    close: () => enqueue(() => connection.close()),
    whileClosed: (work) => enqueue(() => connection.close().then(work)),
    transaction: (work) =>
      enqueue(async () => {
        await direct.exec('BEGIN');
        try {
          const result = await work(direct);
          await direct.exec('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some faults, such as a full disk.
          await direct.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
