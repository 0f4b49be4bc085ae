import { isIntactRecord, type ChangeExtent, type ChangeKind } from '@avregs/edition/changes';
import type { Book, TrackId } from '@avregs/edition/format';

import { assertIntact } from './damage';
import { database } from './database';

/** The chip stays until the book's next update with changes, and at least this long. */
const RECENT_DAYS = 90;

export interface EditionPair {
  id: number;
  book: Book;
  fromDate: string;
  toDate: string;
}

export interface ChangeSummary {
  id: number;
  pairId: number;
  kind: ChangeKind;
  extent: ChangeExtent;
  citation: string;
  heading: string;
  /** The citation that it had before it was renumbered. */
  formerly: string | null;
  division: string;
}

export interface ChangeDetail extends ChangeSummary, Omit<EditionPair, 'id'> {
  oldHeading: string | null;
  oldHtml: string | null;
  newHtml: string | null;
  /** Null unless the active edition has the section. */
  currentId: string | null;
}

const PAIR_COLUMNS = 'p.book, p.from_date AS fromDate, p.to_date AS toDate';
const SUMMARY_COLUMNS = `c.id, c.pair_id AS pairId, c.kind, c.extent, c.citation, c.heading,
  iif(c.moved_from IS NULL, NULL, c.old_citation) AS formerly, c.division`;
const APPLIED = 'change_record c JOIN edition_pair p ON p.id = c.pair_id AND p.applied_at';

/** Newest first. */
export function listPairs(): Promise<EditionPair[]> {
  return database.all<EditionPair>(
    `SELECT p.id, ${PAIR_COLUMNS} FROM edition_pair p WHERE p.applied_at ORDER BY p.id DESC`,
  );
}

/** In reading order. A section is the user's if it is saved, or in a track they chose or began. */
export function listChanges(book: Book, activeTrackId: TrackId | null = null) {
  return database.all<ChangeSummary & { isMine: number }>(
    `SELECT ${SUMMARY_COLUMNS}, c.current_id IN (
       SELECT section_id FROM bookmark UNION SELECT section_id FROM highlight
       UNION SELECT section_id FROM study_progress
       UNION SELECT section_id FROM track_section
         WHERE track_id = ? OR track_id IN (SELECT track_id FROM study_progress)) AS isMine
     FROM ${APPLIED} WHERE p.book = ? ORDER BY c.order_key`,
    [activeTrackId, book],
  );
}

export async function findChange(id: number): Promise<ChangeDetail | undefined> {
  const change = await database.get<ChangeDetail & { checksum: number | null }>(
    `SELECT ${SUMMARY_COLUMNS}, ${PAIR_COLUMNS}, c.old_heading AS oldHeading,
       c.old_html AS oldHtml, c.new_html AS newHtml, c.checksum,
       (SELECT id FROM section WHERE id = c.current_id) AS currentId
     FROM ${APPLIED} WHERE c.id = ?`,
    [id],
  );
  if (change) assertIntact(isIntactRecord(change));
  return change;
}

/** A change to the rule comes before a later one to its notes. */
export function findRecentChange(sectionId: string) {
  return database.get<ChangeSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM ${APPLIED}
     JOIN edition e ON e.book = p.book AND e.status = 'active' AND p.to_date <= e.effective_date
     WHERE c.current_id = ? AND c.kind <> 'removed' AND c.extent <> 'reserved' AND (
       p.applied_at > unixepoch('now', '-${RECENT_DAYS} days') * 1000
       OR p.id = (SELECT max(id) FROM edition_pair WHERE book = p.book AND applied_at))
     ORDER BY c.extent = 'notes', p.id DESC LIMIT 1`,
    [sectionId],
  );
}
