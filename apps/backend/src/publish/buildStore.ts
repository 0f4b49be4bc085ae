import { messageOf } from '@avregs/edition/errors';
import { BOOKS, type Book, type ManifestEntry } from '@avregs/edition/format';

import { createLinker } from '../links';
import { fetchBook, inputsOf, writeBook, type BuildPlan, type FetchedBook } from './bookBuild';
import { joinLinkables, linkableOfDraft, linkableOfEdition } from './linkable';
import { editionsAsOf, readLedger, type Ledger } from './store';
import { commitLedger, isIntact } from './storeFiles';

export type BookOutcome = { book: Book } & (
  | { status: 'published' | 'withheld' | 'unchanged'; edition: ManifestEntry }
  | { status: 'failed'; error: string }
);

/** A book that was not downloaded, or was refused, is linked to as the store has it. */
function linkerOver({ storeDir, today }: BuildPlan, ledger: Ledger, fetched: FetchedBook[]) {
  const linkables = BOOKS.flatMap((book) => {
    const draft = fetched.find((candidate) => candidate.book === book)?.text?.draft;
    if (draft) return linkableOfDraft(draft);
    const held = editionsAsOf(ledger, book, today).find((entry) => isIntact(storeDir, entry));
    return held ? linkableOfEdition(storeDir, held) : [];
  });
  return createLinker(joinLinkables(linkables));
}

function outcomeOf(plan: BuildPlan, fetched: FetchedBook, edition: ManifestEntry): BookOutcome {
  const { book, editions } = fetched;
  if (edition.effectiveDate > plan.today) return { book, status: 'withheld', edition };
  const isSame = edition.id === editions[0]?.id && edition.revision === editions[0].revision;
  return { book, status: isSame ? 'unchanged' : 'published', edition };
}

/**
 * Adds the source's editions to a store whose lock the caller holds. Books fail one by one, and
 * those that pass appear together in one new manifest.
 */
export async function buildStore(plan: BuildPlan): Promise<BookOutcome[]> {
  const ledger = readLedger(plan.storeDir);
  const outcomes: Partial<Record<Book, BookOutcome>> = {};
  const fail = (book: Book) => (error: unknown) => {
    outcomes[book] = { book, status: 'failed', error: messageOf(error) };
    return [];
  };

  const downloads = BOOKS.map((book) => {
    const reader = plan.readers[book];
    return reader ? fetchBook(plan, ledger, book, reader).catch(fail(book)) : [];
  });
  const fetched = (await Promise.all(downloads)).flat();

  let linker: ReturnType<typeof createLinker> | undefined;
  const link = () => (linker ??= linkerOver(plan, ledger, fetched));
  for (const one of fetched) {
    const listed = await writeBook(plan, one, link).catch(fail(one.book));
    if (!listed[0]) continue;
    ledger.editions = [...ledger.editions.filter(({ book }) => book !== one.book), ...listed];
    outcomes[one.book] = outcomeOf(plan, one, listed[0]);
  }

  for (const { book, issue, text } of fetched) {
    if (!text || outcomes[book]?.status === 'failed') continue;
    ledger.inputs[book] = inputsOf(plan, ledger, issue);
    ledger.downloads[book] = { day: plan.today, wantedFigures: text.figures.wanted };
  }

  const results = BOOKS.flatMap((book) => outcomes[book] ?? []);
  const checkedAt = new Date().toISOString();
  for (const result of results) {
    const error = result.status === 'failed' ? result.error : undefined;
    ledger.checks[result.book] = { checkedAt, error };
  }
  await commitLedger(plan.storeDir, ledger, plan.today);
  return results;
}
