import { BOOKS, type Book } from '../format';
import { findEdition, inTurn, listEditions, markAttempt, replaces } from '../install';
import { upgradeSchema } from '../schema';
import type { Database, Sql } from '../sql';
import { libraryPaths, withDatabase, type DatabaseFiles } from './databaseFiles';
import { activeEditionRows, salvage, type Loss, type Salvage } from './salvage';
import { unlessDamaged } from './tableRows';

/** Installs and activates the editions that the app carries. */
type InstallBooks = (database: Database) => Promise<void>;

export interface Setback {
  book: Book;
  /** Unset where the former edition is unknown, and so may have been newer. */
  fromDate?: string;
  toDate: string;
}

export interface RepairReport {
  losses: Loss[];
  setbacks: Setback[];
}

/** A lost edition is left as a failed update, so its book is out of date until it is back. */
async function conclude(sql: Sql, { losses, formerEditions }: Salvage): Promise<RepairReport> {
  const editions = await listEditions(sql);
  const setbacks: Setback[] = [];
  for (const book of BOOKS) {
    const active = findEdition(editions, book, 'active');
    if (!active) throw new Error('The books could not be installed again.');
    const former = formerEditions && findEdition(formerEditions, book, 'active');
    const wasNewer = former !== undefined && replaces(former, active);
    if (wasNewer) await markAttempt(sql, former, 'failed');
    if (wasNewer || !formerEditions) {
      setbacks.push({ book, fromDate: former?.effectiveDate, toDate: active.effectiveDate });
    }
  }
  return { losses, setbacks };
}

async function rebuild(files: DatabaseFiles, installBooks: InstallBooks): Promise<RepairReport> {
  const { current, next } = await libraryPaths(files);
  try {
    const salvaged = await withDatabase(files, next, async (fresh) => {
      await upgradeSchema(fresh);
      const saved = await withDatabase(files, current, (damaged) =>
        withDatabase(files, files.sparePath, (spare) => salvage(fresh, damaged, spare)),
      );
      await installBooks(fresh);
      return saved;
    });
    const report = await withDatabase(files, next, (reopened) => conclude(reopened, salvaged));
    await files.remove(current);
    return report;
  } finally {
    // Clears away the new file after a failure, and the old one's journals after the swap.
    await libraryPaths(files);
  }
}

/** Builds a new library beside the damaged one, which stays until the new one has opened. */
export function repairDatabase(
  library: Database,
  files: DatabaseFiles,
  installBooks: InstallBooks,
): Promise<RepairReport> {
  return inTurn(library, () => library.whileClosed(() => rebuild(files, installBooks)));
}

/** Fills a library that never held a book from the spare copy, which is all that a backup has. */
export async function restoreFromSpare(
  library: Database,
  files: DatabaseFiles,
  installBooks: InstallBooks,
): Promise<RepairReport | undefined> {
  if ((await activeEditionRows(library)).length > 0) return undefined;
  const salvaged = await withDatabase(files, files.sparePath, async (spare) =>
    (await unlessDamaged(activeEditionRows(spare))) ? salvage(library, spare) : undefined,
  );
  if (!salvaged) return undefined;
  await installBooks(library);
  return conclude(library, salvaged);
}
