import { upgradeSchema } from '@avregs/edition/schema';
import { queuedDatabase, type Database } from '@avregs/edition/sql';

import { openNodeConnection } from '../sqlite/nodeConnection';

/** The app's own database, in Node. The path may be `:memory:`. */
export async function openDevice(dbPath: string): Promise<Database> {
  const db = queuedDatabase(openNodeConnection(dbPath));
  await upgradeSchema(db);
  return db;
}
