import type { Connection, SqlValue } from '@avregs/edition/sql';
import Sqlite from 'better-sqlite3';

// better-sqlite3 binds every number as a float; Android's and the browser's keep integers.
const asStored = (value: SqlValue) =>
  Number.isSafeInteger(value) ? BigInt(value as number) : value;

export function openNodeConnection(path: string): Connection {
  const sqlite = new Sqlite(path);
  return {
    all: async <Row>(sql: string, params: readonly SqlValue[]) => {
      const statement = sqlite.prepare<unknown[], Row>(sql);
      const values = params.map(asStored);
      if (statement.reader) return statement.all(values);
      statement.run(values);
      return [];
    },
    exec: async (script) => void sqlite.exec(script),
    close: async () => void sqlite.close(),
  };
}
