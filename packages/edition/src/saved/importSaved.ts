import { inTurn } from '../install/inTurn';
import type { Database, Sql } from '../sql';
import { findSections, keepAsAbsent } from './findSections';
import { mergeHighlights } from './mergeHighlights';
import type { SavedFile, SavedSection } from './savedFile';

/** How many of each were new to the device. */
export interface Imported {
  bookmarks: number;
  highlights: number;
  studied: number;
  /** How many of the file's sections the active editions lack. */
  absent: number;
}

async function merge(sql: Sql, file: SavedFile): Promise<Imported> {
  const placed: SavedSection[] = [];
  let absent = 0;
  for (const edition of file.editions) {
    const found = await findSections(sql, edition);
    const lacking = edition.sections.filter(({ id }) => !found.has(id));
    const ids = new Map([...found, ...(await keepAsAbsent(sql, edition, lacking))]);
    for (const section of edition.sections) placed.push({ ...section, id: ids.get(section.id)! });
    absent += lacking.length;
  }

  const marks = JSON.stringify(
    placed.map(({ id, bookmarkedAt, studiedAt }) => ({ id, bookmarkedAt, studiedAt })),
  );
  const bookmarks = await sql.all(
    `INSERT OR IGNORE INTO bookmark
     SELECT lower(hex(randomblob(16))), value ->> 'id', value ->> 'bookmarkedAt' AS time
     FROM json_each(?) WHERE time IS NOT NULL RETURNING 1`,
    [marks],
  );
  const studied = await sql.all(
    `INSERT OR IGNORE INTO study_progress SELECT track.key, marked.value ->> 'id', track.value
     FROM json_each(?) marked, json_each(marked.value, '$.studiedAt') track RETURNING 1`,
    [marks],
  );
  let highlights = 0;
  for (const section of placed) {
    highlights += await mergeHighlights(sql, section);
  }
  return { bookmarks: bookmarks.length, highlights, studied: studied.length, absent };
}

/** Adds what the device lacks and removes nothing, in one transaction. */
export const importSaved = (db: Database, file: SavedFile) =>
  inTurn(db, () => db.transaction((tx) => merge(tx, file)));
