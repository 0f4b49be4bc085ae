import { setTimeout as sleep } from 'node:timers/promises';

import { BOOKS } from '@avregs/edition/format';

import { withFolderLock } from './lock';
import { readLedger, utcToday } from './store';
import { commitLedger, writeManifest } from './storeFiles';

const HOUR_MS = 3_600_000;
const ONE_DAY_MS = 24 * HOUR_MS;

/** Daily, but sooner after a failure: an import in progress is over within hours. */
export function delayAfterCheck(failuresInARow: number): number {
  return failuresInARow === 0
    ? ONE_DAY_MS
    : Math.min(ONE_DAY_MS, HOUR_MS * 2 ** (failuresInARow - 1));
}

/** A build that crashed or never started could not say so itself. */
function recordUnfinishedCheck(storeDir: string, startedAt: string, error: string) {
  return withFolderLock(storeDir, () => {
    const ledger = readLedger(storeDir);
    for (const book of BOOKS) {
      const isRecorded = (ledger.checks[book]?.checkedAt ?? '') >= startedAt;
      if (!isRecorded) ledger.checks[book] = { checkedAt: startedAt, error };
    }
    return commitLedger(storeDir, ledger, utcToday());
  });
}

const logFault = (error: Error) => console.error(`error: ${error.message}`);

/** Runs `check` now and then for ever, until `signal` aborts. A check fails by throwing. */
export async function keepChecking(
  storeDir: string,
  check: () => Promise<void>,
  signal: AbortSignal,
): Promise<never> {
  for (let failures = 0; ;) {
    const startedAt = new Date().toISOString();
    try {
      await check();
      failures = 0;
    } catch (error) {
      signal.throwIfAborted();
      failures++;
      await recordUnfinishedCheck(storeDir, startedAt, (error as Error).message).catch(logFault);
    }
    await sleep(delayAfterCheck(failures), undefined, { signal });
  }
}

/** Lists a withheld edition as its day begins, whether or not the source answers then. */
export async function keepReleasing(storeDir: string, signal: AbortSignal): Promise<never> {
  for (;;) {
    await withFolderLock(storeDir, () =>
      writeManifest(storeDir, readLedger(storeDir), utcToday()),
    ).catch(logFault);
    await sleep(HOUR_MS - (Date.now() % HOUR_MS), undefined, { signal });
  }
}
