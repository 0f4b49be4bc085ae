import { lazyConnection, queuedDatabase, type Connection, type Database } from '../sql';

/** Where a platform keeps databases. */
export interface DatabaseFiles {
  /** Holds the library, and nothing else that is named like it. */
  folder: string;
  /** Lies outside `folder`, so that a backup can take it and leave the books. */
  sparePath: string;
  /** The names of the files in `folder`. */
  list(): Promise<string[]>;
  open(path: string): Promise<Connection>;
  remove(path: string): Promise<void>;
}

/** `avregs.db`, then `avregs-1.db` after one repair, and the journals of each. */
const LIBRARY_FILE = /^avregs(?:-(\d+))?\.db(-\w+)?$/;

async function libraryFiles(files: DatabaseFiles) {
  return (await files.list()).flatMap((name) => {
    const [found, repairs = 0, journal] = LIBRARY_FILE.exec(name) ?? [];
    return found ? { path: `${files.folder}/${name}`, repairs: Number(repairs), journal } : [];
  });
}

/**
 * The library is the oldest file, and a repair builds the next. Removing the old file is therefore
 * the swap, which no kill can cut in two. Whatever a killed repair left behind is cleared away.
 */
export async function libraryPaths(files: DatabaseFiles) {
  const found = await libraryFiles(files);
  const databases = found.filter(({ journal }) => !journal).map(({ repairs }) => repairs);
  const current = databases.length > 0 ? Math.min(...databases) : 0;
  for (const { path, repairs } of found) if (repairs !== current) await files.remove(path);
  return {
    current: `${files.folder}/avregs${current > 0 ? `-${current}` : ''}.db`,
    next: `${files.folder}/avregs-${current + 1}.db`,
  };
}

export const libraryConnection = (files: DatabaseFiles) =>
  lazyConnection(async () => files.open((await libraryPaths(files)).current));

/** The file is opened at the first statement, so one that can't be opened fails like any read. */
export async function withDatabase<Result>(
  files: DatabaseFiles,
  path: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = queuedDatabase(lazyConnection(() => files.open(path)));
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
