import { setTimeout as sleep } from 'node:timers/promises';

import { messageOf } from '@avregs/edition/errors';
import { BOOKS } from '@avregs/edition/format';

import { withFolderLock } from './lock';
import { readLedger, utcToday } from './store';
import { commitLedger, releaseDueEditions } from './storeFiles';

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

/** Why a loop last failed to write to the store, which is then no place to record it. */
export type WriteFaults = Partial<Record<'check' | 'release', string>>;

/** Undefined if the write worked. */
async function faultOf(write: Promise<void>): Promise<string | undefined> {
  try {
    await write;
    return undefined;
  } catch (error) {
    console.error(`error: ${messageOf(error)}`);
    return `the store cannot be written: ${messageOf(error)}`;
  }
}

/** Runs `check` now and then for ever, until `signal` aborts. A check fails by throwing. */
export async function keepChecking(
  storeDir: string,
  check: () => Promise<void>,
  signal: AbortSignal,
  faults: WriteFaults,
): Promise<never> {
  for (let failures = 0; ;) {
    const startedAt = new Date().toISOString();
    try {
      await check();
      failures = 0;
      faults.check = undefined;
    } catch (error) {
      signal.throwIfAborted();
      failures++;
      faults.check = await faultOf(recordUnfinishedCheck(storeDir, startedAt, messageOf(error)));
    }
    await sleep(delayAfterCheck(failures), undefined, { signal });
  }
}

/** Lists a withheld edition as its day begins, whether or not the source answers then. */
export async function keepReleasing(
  storeDir: string,
  signal: AbortSignal,
  faults: WriteFaults,
): Promise<never> {
  for (;;) {
    faults.release = await faultOf(releaseDueEditions(storeDir, utcToday()));
    await sleep(HOUR_MS - (Date.now() % HOUR_MS), undefined, { signal });
  }
}
