import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { disk } from './disk';
import { isAndroid, nativeModule, nativeTurn } from './nativeModule';

const connections = new Set();

async function onNativeQueue(work) {
  await nativeTurn();
  try {
    return work();
  } catch (error) {
    throw new Error(`Call to a native function has been rejected.\n→ Caused by: ${error.message}`);
  }
}

class NativeDatabase {
  constructor(file, options) {
    this.options = options;
    this.sqlite = new Sqlite(file, { timeout: 0 }).unsafeMode();
    // better-sqlite3 is compiled with this on, and Expo's SQLite is not.
    this.sqlite.pragma('foreign_keys = OFF');
    connections.add(this.sqlite);
  }

  async initAsync() {}

  execAsync(script) {
    return onNativeQueue(() => void this.sqlite.exec(script));
  }

  prepareAsync(statement, sql) {
    return onNativeQueue(() => void (statement.prepared = this.sqlite.prepare(sql)));
  }

  closeAsync() {
    return onNativeQueue(() => {
      const hasFts = () =>
        this.sqlite.prepare("SELECT 1 FROM sqlite_schema WHERE sql LIKE '%fts5%'").get();
      if (this.options.finalizeUnusedStatementsBeforeClosing !== false && hasFts()) {
        throw new Error('free(): double free detected');
      }
      this.sqlite.close();
    });
  }
}

/** iOS binds every number as a double, as better-sqlite3 does. Android keeps whole ones whole. */
const asBound = (value) => (isAndroid && Number.isInteger(value) ? BigInt(value) : value);

const asColumn = (value) => (Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value);

class NativeStatement {
  runAsync(_database, primitives, blobs) {
    return onNativeQueue(() => {
      const values = Object.values({ ...primitives, ...blobs }).map(asBound);
      this.rows = [];
      if (!this.prepared.reader) {
        const { changes, lastInsertRowid } = this.prepared.run(values);
        return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
      }
      const rows = this.prepared.raw().all(values);
      this.rows = rows.map((row) => row.map(asColumn));
      return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
    });
  }

  async getAllAsync() {
    return this.rows;
  }

  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
  }

  async finalizeAsync() {}
}

export const sqliteModule = () =>
  nativeModule({
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: disk.databases,
    ensureDatabasePathExistsAsync: async (file) =>
      mkdirSync(path.dirname(file), { recursive: true }),
  });

/** What the end of the process does. Calls still under way never get an answer. */
export function dropConnections() {
  for (const sqlite of connections) sqlite.close();
  connections.clear();
}
