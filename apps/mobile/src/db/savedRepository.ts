import type { Anchor } from '@avregs/edition/anchors';
import {
  gatherSaved,
  importSaved,
  type HighlightColor,
  type HighlightStyle,
  type SavedFile,
} from '@avregs/edition/saved';
import { randomUUID } from 'expo-crypto';

import { CHANGES_IN_FORCE } from './changesRepository';
import { database } from './database';

const PREVIEW_LENGTH = 300;

export interface SavedItem {
  id: string;
  sectionId: string;
  citation: string;
  heading: string;
  createdAt: number;
  /** 0 once the section has left the active edition. */
  present: number;
  /** The record of the section's removal. */
  changeId: number | null;
}

export interface Highlight extends SavedItem, HighlightStyle {
  start: number;
  quote: string;
  orphaned: number;
  /** Its words still stand, but an update rewrote their sentence. */
  reworded: number;
  /** The record of the amendment that orphaned or reworded it. */
  amendmentId: number | null;
}

export interface SectionHighlight {
  id: string;
  start: number;
  end: number;
  color: HighlightColor;
}

export interface NewHighlight extends Anchor, HighlightStyle {
  id: string;
  sectionId: string;
  start: number;
  end: number;
}

const selectItems = (table: 'bookmark' | 'highlight', columns = '') =>
  `SELECT item.id, item.section_id AS sectionId, item.created_at AS createdAt,
     coalesce(s.citation, a.citation, item.section_id) AS citation,
     coalesce(s.heading, a.heading, '') AS heading,
     s.id IS NOT NULL AS present, a.change_id AS changeId ${columns}
   FROM ${table} item
   LEFT JOIN section s ON s.id = item.section_id
   LEFT JOIN absent_section a ON a.id = item.section_id`;

const selectHighlights = (quote: string) =>
  selectItems(
    'highlight',
    `, start_offset AS start, ${quote} AS quote, color, note, orphaned,
     changed_in IS NOT NULL AND NOT orphaned AS reworded,
     (SELECT c.id FROM ${CHANGES_IN_FORCE}
       WHERE c.current_id = s.id AND p.to_id = changed_in AND c.kind = 'amended') AS amendmentId`,
  );

const NEWEST_FIRST = 'ORDER BY item.created_at DESC, item.rowid DESC';

export const listBookmarks = () =>
  database.all<SavedItem>(`${selectItems('bookmark')} ${NEWEST_FIRST}`);

export const listSectionBookmarks = (sectionId: string) =>
  database.all<{ id: string }>('SELECT id FROM bookmark WHERE section_id = ?', [sectionId]);

/** Counts and inserts in one transaction, so that quick taps can't pass what `mayAdd` allows. */
export function addBookmark(sectionId: string, mayAdd: (count: number) => boolean) {
  return database.transaction(async (tx) => {
    if (await tx.get('SELECT id FROM bookmark WHERE section_id = ?', [sectionId])) return true;
    const kept = await tx.get<{ count: number }>('SELECT count(*) AS count FROM bookmark');
    if (!mayAdd(kept?.count ?? 0)) return false;
    await tx.run('INSERT INTO bookmark VALUES (?, ?, ?)', [randomUUID(), sectionId, Date.now()]);
    return true;
  });
}

/** The bookmarks and highlights of the section that a change removed. */
export const listSavedOnRemoved = (changeId: number) =>
  database.all<{ id: string }>(
    `SELECT id FROM (SELECT id, section_id FROM bookmark UNION ALL SELECT id, section_id FROM highlight)
     WHERE section_id IN (SELECT id FROM absent_section WHERE change_id = ?)`,
    [changeId],
  );

/** A quote may be a whole appendix, so the list holds only the start of each. */
export const listHighlights = () =>
  database.all<Highlight>(
    `${selectHighlights(`substr(quote, 1, ${PREVIEW_LENGTH})`)} ${NEWEST_FIRST}`,
  );

export const findHighlight = (id: string) =>
  database.get<Highlight>(`${selectHighlights('quote')} WHERE item.id = ?`, [id]);

export const listSectionHighlights = (sectionId: string) =>
  database.all<SectionHighlight>(
    `SELECT id, start_offset AS start, end_offset AS "end", color FROM highlight
     WHERE section_id = ? AND NOT orphaned ORDER BY start_offset - end_offset, created_at, rowid`,
    [sectionId],
  );

/** Saved again, it takes the new colour and note. */
export function saveHighlight(highlight: NewHighlight): Promise<void> {
  const { id, sectionId, start, end, quote, textBefore, textAfter, color, note } = highlight;
  return database.run(
    `INSERT INTO highlight (id, section_id, start_offset, end_offset, quote, text_before,
       text_after, color, note, created_at) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET color = excluded.color, note = excluded.note`,
    [id, sectionId, start, end, quote, textBefore, textAfter, color, note, Date.now()],
  );
}

export const restyleHighlight = (id: string, { color, note }: HighlightStyle) =>
  database.run('UPDATE highlight SET color = ?, note = ? WHERE id = ?', [color, note, id]);

/** Takes ids of bookmarks and of highlights alike. */
export function deleteSaved(ids: string[]): Promise<void> {
  return database.transaction(async (tx) => {
    for (const table of ['bookmark', 'highlight']) {
      await tx.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(ids),
      ]);
    }
  });
}

export const gatherSavedFile = () => gatherSaved(database);

export const mergeSavedFile = (file: SavedFile) => importSaved(database, file);
