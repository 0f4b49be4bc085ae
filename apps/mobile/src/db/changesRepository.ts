import {
  isIntactRecord,
  unsealGist,
  type ChangeExtent,
  type ChangeKind,
  type WordRun,
} from '@avregs/edition/changes';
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
  appliedAt: number;
}

export interface ChangeSummary {
  id: number;
  pairId: number;
  book: Book;
  kind: ChangeKind;
  extent: ChangeExtent;
  citation: string;
  heading: string;
  /** The citation that it had before it was renumbered, or the term before it was renamed. */
  formerly: string | null;
  division: string;
}

export interface ListedChange extends ChangeSummary {
  /** Its first changed words. */
  gist: WordRun[];
  seen: number;
  /** What makes it the user's: a bookmark or highlight, the active track, or a mark in another. */
  concern: 'saved' | 'track' | 'studied' | null;
}

export interface ChangeDetail extends ChangeSummary, Pick<EditionPair, 'fromDate' | 'toDate'> {
  oldHeading: string | null;
  oldHtml: string | null;
  newHtml: string | null;
  /** Null unless the active edition has the section. */
  currentId: string | null;
}

const DATES = 'p.from_date AS fromDate, p.to_date AS toDate';
const SUMMARY_COLUMNS = `c.id, c.pair_id AS pairId, p.book, c.kind, c.extent, c.citation, c.heading,
  iif(c.moved_from IS NULL, NULL, iif(c.old_citation = c.citation, c.old_heading, c.old_citation))
    AS formerly, c.division`;
const APPLIED = 'change_record c JOIN edition_pair p ON p.id = c.pair_id AND p.applied_at';
/** Records `c` with their pairs `p`. A repair may have gone back to an edition from before a change. */
export const CHANGES_IN_FORCE = `${APPLIED}
  JOIN edition e ON e.book = p.book AND e.status = 'active' AND p.to_date <= e.effective_date`;

/** Newest first. */
export function listPairs(): Promise<EditionPair[]> {
  return database.all<EditionPair>(
    `SELECT p.id, p.book, ${DATES}, p.applied_at AS appliedAt FROM edition_pair p
     WHERE p.applied_at ORDER BY p.id DESC`,
  );
}

/** In each book's reading order. */
export async function listChanges(activeTrackId: TrackId | null = null): Promise<ListedChange[]> {
  type Row = Omit<ListedChange, 'gist'> & { sealed: string | null; checksum: number | null };
  const rows = await database.all<Row>(
    `SELECT ${SUMMARY_COLUMNS}, c.seen, c.gist AS sealed, c.gist_checksum AS checksum, CASE
       WHEN c.current_id IN (SELECT section_id FROM bookmark UNION SELECT section_id FROM highlight)
         THEN 'saved'
       WHEN c.current_id IN (SELECT section_id FROM track_section WHERE track_id = ?) THEN 'track'
       WHEN c.current_id IN (SELECT section_id FROM study_progress) THEN 'studied' END AS concern
     FROM ${APPLIED} ORDER BY c.order_key`,
    [activeTrackId],
  );
  return rows.map(({ sealed, checksum, ...change }) => {
    const gist = unsealGist(sealed, checksum);
    assertIntact(gist !== undefined);
    return { ...change, gist };
  });
}

export async function findChange(id: number): Promise<ChangeDetail | undefined> {
  const change = await database.get<ChangeDetail & { checksum: number | null }>(
    `SELECT ${SUMMARY_COLUMNS}, ${DATES}, c.old_heading AS oldHeading,
       c.old_html AS oldHtml, c.new_html AS newHtml, c.checksum,
       (SELECT id FROM section WHERE id = c.current_id) AS currentId
     FROM ${APPLIED} WHERE c.id = ?`,
    [id],
  );
  if (change) assertIntact(isIntactRecord(change));
  return change;
}

export const markSeen = (id: number) =>
  database.run('UPDATE change_record SET seen = 1 WHERE id = ? AND NOT seen', [id]);

/** A change to the rule comes before a later editorial one. */
export function findRecentChange(sectionId: string) {
  return database.get<ChangeSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM ${CHANGES_IN_FORCE}
     WHERE c.current_id = ? AND c.kind <> 'removed' AND c.extent <> 'reserved' AND (
       p.applied_at > unixepoch('now', '-${RECENT_DAYS} days') * 1000
       OR p.id = (SELECT max(id) FROM edition_pair WHERE book = p.book AND applied_at))
     ORDER BY c.extent <> 'text', p.id DESC LIMIT 1`,
    [sectionId],
  );
}

/** Only the last two editions keep their figures. */
export const hasFigure = async (hash: string) =>
  (await database.get('SELECT 1 FROM figure WHERE hash = ?', [hash])) !== undefined;
