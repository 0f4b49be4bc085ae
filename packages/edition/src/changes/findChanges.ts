import { BOOK_TRAITS, type Book } from '../format';
import { inBatches, type Sql } from '../sql';
import { compareText } from './compareText';
import { normalise, wordingOf } from './normalise';
import { describeSection, pairSections, type Likeness } from './pairSections';

const BATCH_BYTES = 200_000;

export type ChangeKind = 'added' | 'amended' | 'removed';

/**
 * How far a change goes: the rule's `text`, only its `notes`, only its `number`, or only a
 * `reserved` placeholder that never held text.
 */
export type ChangeExtent = 'text' | 'notes' | 'number' | 'reserved';

/** One side of a change: a row of `section_row`. */
interface Version {
  rowKey: number;
  id: string;
  heading: string;
  reserved: number;
  hash: string;
  size: number;
}

interface Versions {
  before?: Version;
  after?: Version;
}

export interface Change extends Versions {
  kind: ChangeKind;
  extent: ChangeExtent;
}

function readVersions(sql: Sql, book: Book, edge: 'since' | 'until', generation: number) {
  return sql.all<Version>(
    `SELECT s.row_key AS rowKey, s.id, s.heading, s.reserved, s.body_hash AS hash,
       octet_length(b.html) AS size
     FROM section_row s JOIN main.body b ON b.hash = s.body_hash
     WHERE +s.book = ? AND s.${edge} = ? ORDER BY +s.order_key`,
    [book, generation],
  );
}

/** Reads a little text at a time, which bounds memory and lets other work run in between. */
async function withHtml<Item extends Versions, Result>(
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

type Pair = Required<Versions>;

/** One amendment for each pair that reads differently or has a new number. */
async function amendments(sql: Sql, pairs: Pair[]): Promise<(Change & Pair)[]> {
  const found = await withHtml(sql, pairs, ({ before, after }, html) => {
    const extent =
      compareText({ ...before, html: html(before) }, { ...after, html: html(after) }) ??
      (before.id === after.id ? undefined : ('number' as const));
    return extent ? [{ kind: 'amended' as const, extent, before, after }] : [];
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
  return extent === 'notes' || (title === normalise(after.heading) && !doubtful.has(title));
}

function unpaired(kind: ChangeKind, side: keyof Versions, version: Version): Change {
  return { kind, extent: version.reserved ? 'reserved' : 'text', [side]: version };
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
  const added = arriving.filter(
    ({ id, reserved }) => !pairedIds.has(id) && !(reserved && leftIds.has(id)),
  );
  return [
    ...inPlace,
    ...paired,
    ...removed.map((version) => unpaired('removed', 'before', version)),
    ...added.map((version) => unpaired('added', 'after', version)),
  ];
}
