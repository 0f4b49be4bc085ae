import { BOOK_TRAITS, CFR_TITLES, cfrTitleOf, type Book } from '../format';
import { inBatches, type Sql } from '../sql';
import { compareText, type ComparedText } from './compareText';
import type { Versions } from './lineUp';
import { normalise, wordingOf } from './normalise';
import { describeSection, pairSections, type Likeness } from './pairSections';
import { recut } from './recut';

const BATCH_BYTES = 200_000;

export type ChangeKind = 'added' | 'amended' | 'removed';

/**
 * How far a change goes: the rule's `text`, only its `style`, only its `notes`, only its `number`,
 * or only a `reserved` placeholder that never held text.
 */
export type ChangeExtent = 'text' | 'style' | 'notes' | 'number' | 'reserved';

/** The section is still there and still says the same. */
export const isEditorial = (extent: ChangeExtent) => extent !== 'text' && extent !== 'reserved';

/** One side of a change: a row of `section_row`. */
interface Version {
  rowKey: number;
  id: string;
  divisionId: string;
  heading: string;
  reserved: number;
  hash: string;
  size: number;
}

export interface Change extends Versions<Version> {
  kind: ChangeKind;
  extent: ChangeExtent;
  /** The old text as the record is to hold it, if not as it was stored. */
  oldText?: ComparedText;
}

function readVersions(sql: Sql, book: Book, edge: 'since' | 'until', generation: number) {
  return sql.all<Version>(
    `SELECT s.row_key AS rowKey, s.id, s.division_id AS divisionId, s.heading, s.reserved,
       s.body_hash AS hash, octet_length(b.html) AS size
     FROM section_row s JOIN main.body b ON b.hash = s.body_hash
     WHERE +s.book = ? AND s.${edge} = ? ORDER BY +s.order_key`,
    [book, generation],
  );
}

/** Reads a little text at a time, which bounds memory and lets other work run in between. */
async function withHtml<Item extends Versions<Version>, Result>(
  sql: Sql,
  items: Item[],
  visit: (item: Item, html: (version: Version) => string) => Result,
): Promise<Result[]> {
  const sized = items.map((item) => ({
    item,
    size: (item.before?.size ?? 0) + (item.after?.size ?? 0),
  }));
  const results: Result[] = [];
  for (const batch of inBatches(sized, BATCH_BYTES)) {
    const rows = await sql.all<{ hash: string; html: string }>(
      'SELECT hash, html FROM main.body WHERE hash IN (SELECT value FROM json_each(?))',
      [JSON.stringify(batch.flatMap(({ item }) => [item.before?.hash, item.after?.hash]))],
    );
    const bodies = new Map(rows.map((row) => [row.hash, row.html]));
    for (const { item } of batch) results.push(visit(item, ({ hash }) => bodies.get(hash) ?? ''));
  }
  return results;
}

type Pair = Required<Versions<Version>>;

/** One amendment for each pair that reads differently or has a new number. */
async function amendments(sql: Sql, book: Book, pairs: Pair[]): Promise<(Change & Pair)[]> {
  const found = await withHtml(sql, pairs, ({ before, after }, html) => {
    const old = { heading: before.heading, html: html(before) };
    const now = { heading: after.heading, html: html(after) };
    const oldText = BOOK_TRAITS[book].isAlphabetical ? recut(old, now.heading) : undefined;
    const extent: ChangeExtent | undefined =
      compareText(oldText ?? old, now, book) ?? (before.id === after.id ? undefined : 'number');
    return extent ? [{ kind: 'amended' as const, extent, before, after, oldText }] : [];
  });
  return found.flat();
}

function describeAll(sql: Sql, versions: Version[]): Promise<Likeness[]> {
  const withText = versions.filter(({ reserved }) => !reserved).map((after) => ({ after }));
  return withHtml(sql, withText, ({ after }, html) =>
    describeSection(after.id, after.heading, wordingOf(html(after))),
  );
}

/** Titles that several sections have, such as "General". */
function repeatedTitles(versions: Version[]): string[] {
  const titles = versions.map(({ heading }) => normalise(heading)).sort();
  return titles.filter((title, index) => title === titles[index - 1]);
}

/** Whether the same number and title settle it, with no need to weigh the texts. */
function isSameSection({ before, after, extent }: Change & Pair, doubtful: Set<string>): boolean {
  if (before.reserved || after.reserved) return before.reserved === after.reserved;
  const title = normalise(before.heading);
  return extent !== 'text' || (title === normalise(after.heading) && !doubtful.has(title));
}

function unpaired(kind: ChangeKind, side: 'before' | 'after', version: Version): Change {
  return { kind, extent: version.reserved ? 'reserved' : 'text', [side]: version };
}

/** Leaves out the parts that are new only to our selection from a title that we don't carry whole. */
async function withoutNewlyCarried(sql: Sql, added: Version[], generation: number) {
  const [wholeTitle] = CFR_TITLES;
  const isSelected = ({ id }: Version) => (cfrTitleOf(id) ?? wholeTitle) !== wholeTitle;
  const newParts = await sql.all<{ id: string }>(
    `SELECT DISTINCT value AS id FROM json_each(?) part WHERE NOT EXISTS (
       SELECT 1 FROM toc_row t WHERE t.id = part.value AND t.since < ? AND t.until >= ?)`,
    [
      JSON.stringify(added.filter(isSelected).map((each) => each.divisionId)),
      generation,
      generation,
    ],
  );
  return added.filter(({ divisionId }) => !newParts.some(({ id }) => id === divisionId));
}

/** Compares a book's staged generation with the active one before it. */
export async function findChanges(sql: Sql, book: Book, generation: number): Promise<Change[]> {
  const olds = await readVersions(sql, book, 'until', generation);
  const news = await readVersions(sql, book, 'since', generation);
  const newById = new Map(news.map((version) => [version.id, version]));
  const pairWith = (newId: (old: Version) => string | undefined, versions: Version[]) =>
    versions.flatMap((before) => {
      const after = newById.get(newId(before) ?? '');
      return after ? { before, after } : [];
    });

  const sameIds = pairWith(({ id }) => id, olds);
  const differing = await amendments(
    sql,
    book,
    sameIds.filter(
      ({ before, after }) => before.hash !== after.hash || before.heading !== after.heading,
    ),
  );
  // Only the manual has shown a different paragraph under the same number and title.
  const doubtful = new Set(
    BOOK_TRAITS[book].reusesNumbers ? [olds, news].flatMap(repeatedTitles) : [],
  );
  const inPlace: Change[] = [];
  const settled = new Set(sameIds.map(({ before }) => before.id));
  for (const change of differing) {
    if (isSameSection(change, doubtful)) inPlace.push(change);
    else settled.delete(change.before.id);
  }

  const leaving = olds.filter(({ id }) => !settled.has(id));
  const arriving = news.filter(({ id }) => !settled.has(id));
  const pairs = pairSections(
    book,
    await describeAll(sql, leaving),
    await describeAll(sql, arriving),
  );
  const paired = await amendments(
    sql,
    book,
    pairWith(({ id }) => pairs.get(id), leaving),
  );

  // A number that turns from reserved to text, or back, is one change and not two.
  const idsOf = (versions: Version[]) => new Set(versions.map(({ id }) => id));
  const [leftIds, arrivedIds, pairedIds] = [
    idsOf(leaving),
    idsOf(arriving),
    new Set(pairs.values()),
  ];
  const removed = leaving.filter(
    ({ id, reserved }) => !pairs.has(id) && !(reserved && arrivedIds.has(id)),
  );
  const added = await withoutNewlyCarried(
    sql,
    arriving.filter(({ id, reserved }) => !pairedIds.has(id) && !(reserved && leftIds.has(id))),
    generation,
  );
  return [
    ...inPlace,
    ...paired,
    ...removed.map((version) => unpaired('removed', 'before', version)),
    ...added.map((version) => unpaired('added', 'after', version)),
  ];
}
