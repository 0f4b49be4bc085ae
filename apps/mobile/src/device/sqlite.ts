import type { DatabaseFiles } from '@avregs/edition/repair';
import type { Connection } from '@avregs/edition/sql';
import { Directory, File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { SPARE_COPY_NAME } from './fileNames.json';

const folder: string = defaultDatabaseDirectory;
const sparePath = Paths.join(Paths.dirname(folder), SPARE_COPY_NAME);

const toUri = (path: string) => `file://${encodeURI(path)}`;

async function open(path: string): Promise<Connection> {
  // By default closing also finalizes FTS5's own statements, which frees them twice and crashes.
  const options = { finalizeUnusedStatementsBeforeClosing: false };
  const sqlite = await openDatabaseAsync(Paths.basename(path), options, Paths.dirname(path));
  try {
    // The spare copy keeps the default journal, so that a backup finds all of it in one file.
    if (path !== sparePath) {
      await sqlite.execAsync('PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = 4000000;');
    }
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
  return {
    all: (sql, params) => sqlite.getAllAsync(sql, [...params]),
    exec: (script) => sqlite.execAsync(script),
    close: () => sqlite.closeAsync(),
  };
}

export const databaseFiles: DatabaseFiles = {
  folder,
  sparePath,
  open,
  list: async () => {
    const directory = new Directory(toUri(folder));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  remove: async (path) => new File(toUri(path)).delete(),
};
