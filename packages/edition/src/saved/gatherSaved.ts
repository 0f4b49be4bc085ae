import { BOOK_TRAITS, bookOf } from '../format';
import { readInventory } from '../install/inventory';
import type { Database, Sql } from '../sql';
import { FILE_HEAD, type SavedEdition, type SavedFile, type SavedSection } from './savedFile';

/** A section that has left the books is named as in the last edition that had it. */
const SAVED_SECTIONS = `
SELECT coalesce(a.edition_id, e.id, '') AS editionId,
  json_object(
    'id', coalesce(a.section_id, used.id),
    'citation', coalesce(a.citation, s.citation, used.id),
    'heading', coalesce(a.heading, s.heading, ''),
    'text', coalesce((SELECT plain FROM body WHERE hash = s.body_hash), ''),
    'bookmarkedAt', (SELECT created_at FROM bookmark WHERE section_id = used.id),
    'studiedAt', json((SELECT json_group_object(track_id, studied_at) FROM study_progress
      WHERE section_id = used.id)),
    'highlights', json((SELECT json_group_array(json_object('id', id, 'start', start_offset,
        'quote', quote, 'textBefore', text_before, 'textAfter', text_after, 'color', color,
        'note', note, 'createdAt', created_at,
        'state', iif(orphaned, 'orphaned', iif(changed_in IS NULL, 'intact', 'reworded'))))
      FROM highlight WHERE section_id = used.id))
  ) AS json
FROM (SELECT section_id AS id FROM bookmark UNION SELECT section_id FROM highlight
  UNION SELECT section_id FROM study_progress) used
LEFT JOIN section s ON s.id = used.id
LEFT JOIN edition e ON e.book = s.book AND e.status = 'active'
LEFT JOIN absent_section a ON a.id = used.id`;

async function readSaved(sql: Sql): Promise<SavedFile> {
  const editions: SavedEdition[] = [];
  for (const row of await sql.all<{ editionId: string; json: string }>(SAVED_SECTIONS)) {
    const section = JSON.parse(row.json) as SavedSection;
    const [id, book] = [row.editionId, bookOf(section.id)];
    const edition = editions.find((each) => each.id === id && each.book === book);
    if (edition) edition.sections.push(section);
    else editions.push({ id, book, sections: [section], inventory: [] });
  }
  for (const edition of editions) {
    const used = new Set(edition.sections.map(({ id }) => id));
    // A rule keeps its number, so it is found without the thousands around it.
    edition.inventory = (await readInventory(sql, edition.id)).filter(
      ({ id }) => used.has(id) || !BOOK_TRAITS[edition.book].isCode,
    );
  }
  return { ...FILE_HEAD, editions };
}

/** Every bookmark, highlight and studied mark, with what finds its text in another edition. */
export const gatherSaved = (db: Database) => db.transaction(readSaved);
