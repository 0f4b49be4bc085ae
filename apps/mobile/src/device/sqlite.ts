import type { Connection } from '@avregs/edition/sql';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openConnection(name: string): Promise<Connection> {
  // By default closing also finalizes FTS5's own statements, which frees them twice and crashes.
  const sqlite = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false });
  await sqlite.execAsync('PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = 4000000;');
  return {
    all: (sql, params) => sqlite.getAllAsync(sql, [...params]),
    exec: (script) => sqlite.execAsync(script),
    close: () => sqlite.closeAsync(),
  };
}
