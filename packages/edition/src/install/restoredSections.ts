import { likeness } from '../changes/likeness';
import { wordingOf } from '../changes/normalise';
import { describeSection, pairSections } from '../changes/pairSections';
import { BOOK_TRAITS, type Book } from '../format';
import type { Sql } from '../sql';

/** Enough markup to hold the words by which sections are told apart. */
const SAMPLE_LENGTH = 20_000;

interface Sample {
  id: string;
  heading: string;
  html: string;
}

const describe = ({ id, heading, html }: Sample) => describeSection(id, heading, wordingOf(html));

/** Finds removed sections among those that have just arrived. Maps their absent ids to the new. */
export async function restoredSections(sql: Sql, book: Book, arrivedIds: string[]) {
  const isArrival = 's.id IN (SELECT value FROM json_each(?))';
  const isNamesake = 'a.book = ? AND (s.id = a.section_id OR lower(s.heading) = lower(a.heading))';
  const params = [JSON.stringify(arrivedIds), book];
  const removed = await sql.all<Sample & { absentId: string }>(
    `SELECT a.id AS absentId, a.section_id AS id, a.heading,
       substr(c.old_html, 1, ${SAMPLE_LENGTH}) AS html
     FROM absent_section a JOIN change_record c ON c.id = a.change_id
     JOIN edition_pair p ON p.id = c.pair_id AND p.applied_at
     WHERE c.extent = 'text' AND EXISTS (SELECT 1 FROM section s WHERE ${isArrival} AND ${isNamesake})`,
    params,
  );
  if (removed.length === 0) return new Map<string, string>();
  const samples = await sql.all<Sample>(
    `SELECT s.id, s.heading, substr(b.html, 1, ${SAMPLE_LENGTH}) AS html
     FROM section s JOIN body b ON b.hash = s.body_hash
     WHERE ${isArrival} AND EXISTS (SELECT 1 FROM absent_section a WHERE ${isNamesake})`,
    params,
  );
  const arrived = samples.map(describe);

  return new Map(
    removed.flatMap((section) => {
      const old = describe(section);
      const newId = pairSections(book, [old], arrived).get(old.id);
      const now = arrived.find(({ id }) => id === newId);
      if (!now) return [];
      // A number that stood empty may have gone to anything, so it proves nothing by itself.
      const text = likeness(old.phrases, now.phrases);
      const isSameName = old.id === now.id && old.title === now.title;
      const isRestored =
        text >= 0.5 || (isSameName && (text > 0 || !BOOK_TRAITS[book].reusesNumbers));
      return isRestored ? [[section.absentId, now.id] as const] : [];
    }),
  );
}
