import type { Connection, SqlValue } from '@avregs/edition/sql';
import Sqlite from 'better-sqlite3';

const KEPT_QUERIES = 100;

// better-sqlite3 binds every number as a float; Android's and the browser's keep integers.
const asStored = (value: SqlValue) =>
  Number.isSafeInteger(value) ? BigInt(value as number) : value;

export function openNodeConnection(path: string): Connection {
  const sqlite = new Sqlite(path);
  const queries = new Map<string, Sqlite.Statement>();
  /** Only queries are kept: a pragma acts as it is prepared. */
  function prepared(sql: string) {
    const statement = queries.get(sql) ?? sqlite.prepare(sql);
    if (queries.size >= KEPT_QUERIES) queries.clear();
    if (/^\s*(?:SELECT|WITH)\b/.test(sql)) queries.set(sql, statement);
    return statement;
  }
  return {
    all: async <Row>(sql: string, params: readonly SqlValue[]) => {
      const statement = prepared(sql);
      const values = params.map(asStored);
      if (statement.reader) return statement.all(values) as Row[];
      statement.run(values);
      return [];
    },
    exec: async (script) => void sqlite.exec(script),
    close: async () => void sqlite.close(),
  };
}
