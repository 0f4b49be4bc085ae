import {
  BOOK_TRAITS,
  BOOKS,
  OFFICIAL_SOURCE,
  type Book,
  type ManifestEntry,
} from '@avregs/edition/format';

import { canObtainAny } from '../figures/obtainFigures';
import { storeFigures, type StoredFigures } from '../figures/storeFigures';
import type { createLinker } from '../links';
import type { BookDraft, Issue } from '../sources/draft';
import type { BookReader, Source } from '../sources/source';
import { addEdition } from './addEdition';
import { editionRows } from './editionRows';
import {
  refuseMassRemoval,
  refuseRepeatedIds,
  refuseOlderDate,
  refuseTestOverOfficial,
  refuseTooLittle,
} from './guards';
import { heldFigures } from './heldFigures';
import { storedSections } from './readEdition';
import { editionsAsOf, type Ledger } from './store';
import { isIntact } from './storeFiles';

/** Sources that show the publisher's site as it is today. */
const LIVE_SOURCES = [OFFICIAL_SOURCE, 'mirror'];
const REREAD_AFTER_MS = 7 * 86_400_000;

export interface BuildPlan {
  storeDir: string;
  source: Source;
  readers: Partial<Record<Book, BookReader>>;
  today: string;
  /** Tells one state of our parsers and data from another. */
  builder: string;
  allowMassRemoval?: boolean;
  /** Skips the download of a book that can have nothing new. */
  ifNew?: boolean;
  onProgress(book: Book, step: string): void;
  onReport(book: Book, line: string): void;
}

export interface FetchedBook {
  book: Book;
  issue: Issue;
  /** What a new edition would follow, newest first. */
  editions: ManifestEntry[];
  /** Absent when there was nothing new to download. */
  text?: { draft: BookDraft; figures: StoredFigures };
}

/**
 * A withheld edition that the source no longer shows is dropped, so a wrong date there blocks
 * nothing. Official content starts a store of test content afresh.
 */
function editionsToFollow(plan: BuildPlan, ledger: Ledger, book: Book, issue: Issue) {
  const day = issue.effectiveDate > plan.today ? issue.effectiveDate : plan.today;
  return editionsAsOf(ledger, book, day).filter(
    ({ sourceId }) => plan.source.id !== OFFICIAL_SOURCE || sourceId === OFFICIAL_SOURCE,
  );
}

/** A book needs building again once any of these differs. */
export const inputsOf = ({ source, builder }: BuildPlan, ledger: Ledger, issue: Issue) => ({
  sourceId: source.id,
  issueDate: issue.effectiveDate,
  titleDates: issue.titleDates,
  builder,
  books: BOOKS.filter((book) => ledger.editions.some((entry) => entry.book === book)),
});

/** With the same inputs, a book can still have been edited in silence or have gained a figure. */
async function mayHaveChanged({ source, today }: BuildPlan, ledger: Ledger, book: Book) {
  const last = ledger.downloads[book];
  if (!last) return true;
  const isWeekOld = Math.abs(Date.parse(today) - Date.parse(last.day)) >= REREAD_AFTER_MS;
  return (
    (isWeekOld && BOOK_TRAITS[book].changesUndated) || canObtainAny(last.wantedFigures, source)
  );
}

/** Downloads a book and puts it through every guard. Writes nothing. */
export async function fetchBook(
  plan: BuildPlan,
  ledger: Ledger,
  book: Book,
  reader: BookReader,
): Promise<FetchedBook> {
  const { storeDir, source } = plan;
  const report = (line: string) => plan.onReport(book, line);
  refuseTestOverOfficial(ledger.editions, source.id);
  const issue = await reader.findIssue(source);
  const editions = editionsToFollow(plan, ledger, book, issue);
  const [held] = editions;
  if (held) refuseOlderDate(held.effectiveDate, issue);
  const lastIssue = ledger.inputs[book]?.issueDate;
  if (held && lastIssue && lastIssue <= plan.today) refuseOlderDate(lastIssue, issue);

  const isAsBuilt =
    JSON.stringify(ledger.inputs[book]) === JSON.stringify(inputsOf(plan, ledger, issue));
  const base = editions.find((entry) => isIntact(storeDir, entry));
  const maySkip = plan.ifNew && base && base === held && isAsBuilt;
  if (maySkip && !(await mayHaveChanged(plan, ledger, book))) return { book, issue, editions };

  plan.onProgress(book, `reading the edition of ${issue.effectiveDate}`);
  const draft = await reader.read(source, issue, report);
  refuseRepeatedIds(draft);
  refuseTooLittle(draft, source.id);
  if (base && base.sourceId !== 'sample' && !plan.allowMassRemoval) {
    refuseMassRemoval(storedSections(storeDir, base), draft);
  }
  plan.onProgress(book, 'preparing figures');
  const inStore =
    base && heldFigures(storeDir, base, ledger.inputs[book]?.builder === plan.builder);
  const figures = await storeFigures(draft, source, report, inStore);
  return { book, issue, editions, text: { draft, figures } };
}

/** Moves `currentThrough` on, for the edition in force and any that wait behind it. */
function confirmCurrent(plan: BuildPlan, issue: Issue, editions: ManifestEntry[]) {
  const seenOn = LIVE_SOURCES.includes(plan.source.id) ? plan.today : issue.effectiveDate;
  const stated = issue.currentThrough ?? seenOn;
  const inForce = editions.findIndex(({ effectiveDate }) => effectiveDate <= plan.today);
  const through = stated > plan.today ? plan.today : stated;
  return editions.map((entry, place) =>
    (inForce < 0 || place <= inForce) && through > entry.currentThrough
      ? { ...entry, currentThrough: through }
      : entry,
  );
}

/** Writes the book's files if any row differs, and returns the editions to list for it. */
export async function writeBook(
  plan: BuildPlan,
  { book, issue, editions, text }: FetchedBook,
  link: () => ReturnType<typeof createLinker>,
): Promise<ManifestEntry[]> {
  if (!text) return confirmCurrent(plan, issue, editions);
  const { storeDir, source } = plan;
  const report = (line: string) => plan.onReport(book, line);

  plan.onProgress(book, 'linking, indexing and writing');
  const reference = link()(text.draft, report);
  const rows = editionRows(text.draft, { figure: text.figures.rows, reference }, report);
  const listed = await addEdition({ storeDir, editions }, text.draft, rows, source.id);

  // eCFR often reissues the same text, but every new AIM at least explains its changes.
  const keptOldDate = listed[0]?.effectiveDate !== issue.effectiveDate;
  if (book === 'AIM' && source.id === OFFICIAL_SOURCE && keptOldDate) {
    throw new Error(`the edition of ${issue.effectiveDate} has the old text: the pages are stale`);
  }
  return confirmCurrent(plan, issue, listed);
}
