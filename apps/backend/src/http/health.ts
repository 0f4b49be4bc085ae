import { BOOKS } from '@avregs/edition/format';

import { editionsAsOf, readLedger, utcToday } from '../publish/store';

/** For each book: when its source was last checked, whether that worked, and what is on offer. */
export function healthOf(storeDir: string) {
  const ledger = readLedger(storeDir);
  const sources = BOOKS.map((book) => {
    const check = ledger.checks[book];
    const [edition] = editionsAsOf(ledger, book, utcToday());
    return {
      book,
      ok: check !== undefined && check.error === undefined,
      checkedAt: check?.checkedAt ?? null,
      error: check?.error ?? null,
      edition: edition?.id ?? null,
      currentThrough: edition?.currentThrough ?? null,
    };
  });
  return { ok: sources.every(({ ok }) => ok), sources };
}
