import { database } from './database';
import type { Section } from './sectionRepository';

export const RECENT_PLACE_COUNT = 20;

/** `offset` and `openingWords` are null once an update has changed the section's text. */
interface Standpoint {
  id: string;
  path: string;
  offset: number | null;
  openingWords: string | null;
}

export type RecentPlace = Standpoint & Pick<Section, 'book' | 'citation' | 'heading'>;

/** Reading on moves a place, so its `formerPath` goes. One row more is kept, for the open place. */
export function saveRecentPlace({ id, path, offset, openingWords }: Standpoint, formerPath = path) {
  return database.transaction(async (tx) => {
    await tx.run('DELETE FROM recent_place WHERE section_id = ? AND path IN (?, ?)', [
      id,
      path,
      formerPath,
    ]);
    await tx.run(
      'INSERT INTO recent_place SELECT id, ?, ?, ?, body_hash, ? FROM section WHERE id = ?',
      [path, offset, openingWords, Date.now(), id],
    );
    await tx.run(
      `DELETE FROM recent_place WHERE rowid IN (SELECT rowid FROM recent_place
         ORDER BY seen_at DESC, rowid DESC LIMIT -1 OFFSET ${RECENT_PLACE_COUNT + 1})`,
    );
  });
}

/** The newest first. */
export function listRecentPlaces(): Promise<RecentPlace[]> {
  return database.all<RecentPlace>(
    `SELECT s.id, s.book, s.citation, s.heading, p.path,
       iif(p.body_hash = s.body_hash, p.text_offset, NULL) AS offset,
       iif(p.body_hash = s.body_hash, p.opening_words, NULL) AS openingWords
     FROM recent_place p CROSS JOIN section s ON s.id = p.section_id
     ORDER BY p.seen_at DESC, p.rowid DESC`,
  );
}
