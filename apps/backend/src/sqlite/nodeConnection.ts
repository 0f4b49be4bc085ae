import type { Connection, SqlValue } from '@avregs/edition/sql';
import Sqlite from 'better-sqlite3';

// better-sqlite3 binds every number as a float; the phone and browser bindings keep integers.
const asStored = (value: SqlValue) =>
  Number.isSafeInteger(value) ? BigInt(value as number) : value;

export function openNodeConnection(path: string): Connection {
  // Like the phone and browser bindings, allow `PRAGMA writable_schema`, which a repair needs.
  const sqlite = new Sqlite(path).unsafeMode();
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
