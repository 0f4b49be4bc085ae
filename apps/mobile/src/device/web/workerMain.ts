// Runs in a browser worker. Metro cannot bundle sqlite-wasm, so scripts/buildSqliteWorker.ts does.
import type { SqlValue } from '@avregs/edition/sql';
import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

const OTHER_TAB_WAIT_MS = 5000;

let pool: SAHPoolUtil | undefined;
const databases = new Map<string, Database>();

/** Held until the tab closes. A second tab would fail to open the pool, and then delete it. */
function claimStorage(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(OTHER_TAB_WAIT_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new Error('The app is open in another tab. Close that one first.')));
  });
}

async function openPool(): Promise<SAHPoolUtil> {
  if (pool) return pool;
  const [sqlite] = await Promise.all([initSqlite(), claimStorage()]);
  pool = await sqlite.installOpfsSAHPoolVfs({ initialCapacity: 12 });
  const leftOver = pool.getFileNames().filter((name) => name.startsWith('/incoming/'));
  for (const name of leftOver) pool.unlink(name);
  return pool;
}

function opened(path: string): Database {
  const database = databases.get(path);
  if (!database) throw new Error(`${path} is not open.`);
  return database;
}

const api = {
  async open(path: string) {
    const database = new (await openPool()).OpfsSAHPoolDb(path);
    try {
      // In a private window each read or write is a message to another process, so pages are large.
      database.exec('PRAGMA main.page_size = 65536');
      database.exec('PRAGMA main.locking_mode = EXCLUSIVE; PRAGMA main.cache_size = -32000;');
    } catch (error) {
      database.close();
      throw error;
    }
    databases.set(path, database);
  },
  all: (path: string, sql: string, params: readonly SqlValue[]): unknown[] =>
    opened(path).selectObjects(sql, params.length > 0 ? params : undefined),
  exec: (path: string, script: string) => void opened(path).exec(script),
  close(path: string) {
    opened(path).close();
    databases.delete(path);
  },

  async importUrl(path: string, url: string, onBytes: (bytes: number) => void) {
    const response = await fetch(url);
    if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}.`);
    const reader = response.body.getReader();
    let received = 0;
    await (
      await openPool()
    ).importDb(path, async () => {
      const { value } = await reader.read();
      onBytes((received += value?.length ?? 0));
      return value;
    });
  },
  listFiles: async () => (await openPool()).getFileNames(),
  removeFile: async (path: string) => void (await openPool()).unlink(path),
};

export type WorkerApi = typeof api;

expose(api);
