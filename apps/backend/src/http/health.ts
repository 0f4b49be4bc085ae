import { statfsSync } from 'node:fs';

import { BOOKS } from '@avregs/edition/format';

import { editionsAsOf, readLedger, utcToday, type Ledger } from '../publish/store';
import type { WriteFaults } from '../publish/upkeep';

/** Said before a build has to fail for it. */
function lackOfRoom(storeDir: string, { editions }: Ledger): string | undefined {
  if (editions.length === 0) return undefined;
  const { bavail, bsize } = statfsSync(storeDir);
  const isFull = editions.some(({ size }) => size > bavail * bsize);
  return isFull ? 'the disk has no room for another edition' : undefined;
}

/** For each book: when its source was last checked, whether that worked, and what is on offer. */
export function healthOf(storeDir: string, faults: WriteFaults) {
  const ledger = readLedger(storeDir);
  const storeFault = faults.check ?? faults.release ?? lackOfRoom(storeDir, ledger);
  const sources = BOOKS.map((book) => {
    const check = ledger.checks[book];
    const error = storeFault ?? check?.error ?? null;
    const [edition] = editionsAsOf(ledger, book, utcToday());
    return {
      book,
      ok: check !== undefined && error === null,
      checkedAt: check?.checkedAt ?? null,
      error,
      edition: edition?.id ?? null,
      currentThrough: edition?.currentThrough ?? null,
    };
  });
  return { ok: sources.every(({ ok }) => ok), sources };
}
