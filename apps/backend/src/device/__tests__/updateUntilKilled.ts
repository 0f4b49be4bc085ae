// Updates the device at argv[2] from the store at argv[3], and dies after write number argv[4].
import { queuedDatabase } from '@avregs/edition/sql';

import { openNodeConnection } from '../../sqlite/nodeConnection';
import { installStore } from '../installStore';

const [dbPath, storeDir, fatalWrite] = process.argv.slice(2);
const connection = openNodeConnection(dbPath);
const totalChanges = async () => (await connection.all('SELECT total_changes() AS n', []))[0].n;
let writes = 0;

const counted = (call) => async (sql, params) => {
  const before = await totalChanges();
  const result = await call(sql, params);
  const wrote = sql === 'COMMIT' || (await totalChanges()) > before;
  if (wrote && ++writes === Number(fatalWrite)) process.kill(process.pid, 'SIGKILL');
  return result;
};

// A tiny cache makes an open transaction reach the file, as a large one would.
void connection.exec('PRAGMA cache_size = 1; PRAGMA cache_spill = 1');
void installStore(
  queuedDatabase({ ...connection, all: counted(connection.all), exec: counted(connection.exec) }),
  storeDir,
);
