import type { Connection } from './database';

/** Opens at the first call, and again after a failed open or a close. Calls must not overlap. */
export function lazyConnection(open: () => Promise<Connection>): Connection {
  let connection: Connection | undefined;
  const connected = async () => (connection ??= await open());
  return {
    all: async (sql, params) => (await connected()).all(sql, params),
    exec: async (script) => (await connected()).exec(script),
    close: async () => {
      const closing = connection;
      connection = undefined;
      await closing?.close();
    },
  };
}
