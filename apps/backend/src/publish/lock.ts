import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';

const RETRY_MS = 200;

function tryToLock(lock: Sqlite.Database): boolean {
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return false;
    throw error;
  }
}

/**
 * SQLite's lock is the operating system's: it ends with a killed process at once, and never goes
 * stale under a busy one as a timed lock file does.
 */
function lockIn(fileName: string) {
  return async <Result>(
    folder: string,
    work: () => Result | Promise<Result>,
    onWait?: () => void,
  ): Promise<Result> => {
    mkdirSync(folder, { recursive: true });
    const lock = new Sqlite(path.join(folder, fileName), { timeout: 0 });
    try {
      for (let tries = 0; !tryToLock(lock); tries++) {
        if (tries === 0) onWait?.();
        await sleep(RETRY_MS);
      }
      return await work();
    } finally {
      lock.close();
    }
  };
}

/** Runs `work` once nobody else holds the folder. A build holds it throughout. */
export const withFolderLock = lockIn('.lock');

/** Held only while the ledger and manifest are written, so that no release waits for a download. */
export const withManifestLock = lockIn('.manifest-lock');
