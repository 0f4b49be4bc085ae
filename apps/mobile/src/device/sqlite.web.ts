import type { Connection, SqlValue } from '@avregs/edition/sql';

import { sqliteWorker } from './web/sqliteWorker';

// expo-sqlite's own browser build has no FTS5.
export async function openConnection(name: string): Promise<Connection> {
  await sqliteWorker.open(`/${name}`);
  return {
    all: <Row>(sql: string, params: readonly SqlValue[]) =>
      sqliteWorker.all(sql, params) as Promise<Row[]>,
    exec: (script) => sqliteWorker.exec(script),
    close: () => sqliteWorker.close(),
  };
}
