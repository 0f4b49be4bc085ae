import { bookOf, TRACK_IDS, type Book, type EditionRows } from '@avregs/edition/format';

import { sectionFinder, type SectionRef } from '../search/sectionFinder';
import type { Reporter } from '../sources/draft';
import { KEYS_PER_TOPIC, readTracks, type Topic } from './trackData';

const NAMED_IN_REPORT = 8;

/** A topic's rows for one book, each with the id that its section has in this edition, if any. */
function locate(topic: Topic, book: Book, find: ReturnType<typeof sectionFinder>) {
  return topic.sections.flatMap(([id, headings], place) => {
    if (bookOf(id) !== book) return [];
    const found = headings.map((heading) => find({ id, heading })).find(Boolean);
    return { id, found, place };
  });
}

function describeAbsent(ids: string[]): string {
  const more = ids.length > NAMED_IN_REPORT ? ' …' : '';
  const named = ids.slice(0, NAMED_IN_REPORT).join(', ');
  return `Study tracks: ${ids.length} listed sections are not in this edition: ${named}${more}`;
}

/** One book's share of every track. A section that two topics list stands under the first. */
export function trackRows(
  book: Book,
  sections: SectionRef[],
  report: Reporter,
  tracks = readTracks(),
): EditionRows['track_section'] {
  const find = sectionFinder(sections);
  const topics = new Set(Object.values(tracks).flat());
  const located = new Map([...topics].map((topic) => [topic, locate(topic, book, find)]));

  const absent = [...located.values()].flat().flatMap(({ id, found }) => (found ? [] : id));
  if (absent.length > 0) report(describeAbsent([...new Set(absent)]));

  return TRACK_IDS.flatMap((trackId) => {
    const rows = new Map<string, EditionRows['track_section'][number]>();
    for (const [index, topic] of tracks[trackId].entries()) {
      for (const { found, place } of located.get(topic) ?? []) {
        if (!found || rows.has(found)) continue;
        rows.set(found, {
          track_id: trackId,
          section_id: found,
          topic: topic.title,
          order_key: index * KEYS_PER_TOPIC + place,
        });
      }
    }
    return [...rows.values()];
  });
}
