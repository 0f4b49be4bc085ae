import { queuedDatabase, type Connection } from '@avregs/edition/sql';

import { openConnection } from '../device/sqlite';

let connection: Connection | undefined;

// Calls arrive one at a time from the queue, and a failed open is tried again by the next one.
const connected = async () => (connection ??= await openConnection('avregs.db'));

export const database = queuedDatabase({
  all: async (sql, params) => (await connected()).all(sql, params),
  exec: async (script) => (await connected()).exec(script),
  close: async () => {
    await connection?.close();
    connection = undefined;
  },
});
