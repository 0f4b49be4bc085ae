import { database } from './database';
import type { SectionName } from './sectionRepository';

const KEPT = 50;

export interface ReadingPlace extends SectionName {
  offset: number;
}

export function saveReadingPlace(sectionId: string, offset: number): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.run('INSERT OR REPLACE INTO reading_place VALUES (?, ?, ?)', [
      sectionId,
      offset,
      Date.now(),
    ]);
    await tx.run(
      `DELETE FROM reading_place WHERE section_id IN
         (SELECT section_id FROM reading_place ORDER BY read_at DESC LIMIT -1 OFFSET ${KEPT})`,
    );
  });
}

/** 0 for a section that was not read lately. */
export async function findReadingOffset(sectionId: string): Promise<number> {
  const place = await database.get<Pick<ReadingPlace, 'offset'>>(
    'SELECT text_offset AS offset FROM reading_place WHERE section_id = ?',
    [sectionId],
  );
  return place?.offset ?? 0;
}

export function listRecentlyRead(): Promise<ReadingPlace[]> {
  return database.all<ReadingPlace>(
    `SELECT s.id, s.citation, s.heading, p.text_offset AS offset
     FROM reading_place p CROSS JOIN section s ON s.id = p.section_id
     ORDER BY p.read_at DESC`,
  );
}
