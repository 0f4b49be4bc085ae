import type { DatabaseFiles } from '@avregs/edition/repair';
import type { Connection, SqlValue } from '@avregs/edition/sql';

import { SPARE_COPY_NAME } from './fileNames.json';
import { sqliteWorker } from './web/sqliteWorker';

// expo-sqlite's own browser build has no FTS5.
async function open(path: string): Promise<Connection> {
  await sqliteWorker.open(path);
  return {
    all: <Row>(sql: string, params: readonly SqlValue[]) =>
      sqliteWorker.all(path, sql, params) as Promise<Row[]>,
    exec: (script) => sqliteWorker.exec(path, script),
    close: () => sqliteWorker.close(path),
  };
}

export const databaseFiles: DatabaseFiles = {
  folder: '',
  sparePath: `/${SPARE_COPY_NAME}`,
  open,
  list: async () => (await sqliteWorker.listFiles()).map((path) => path.slice(1)),
  remove: (path) => sqliteWorker.removeFile(path),
};
