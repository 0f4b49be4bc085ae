import type { TrackId } from '@avregs/edition/format';

import { CHANGES_IN_FORCE } from './changesRepository';
import { database } from './database';
import type { SectionName } from './sectionRepository';

export interface TrackSection extends SectionName {
  topic: string;
  studied: 0 | 1;
  /** It has changed in substance since it was studied. */
  changedSince: 0 | 1;
}

export interface Tally {
  studied: number;
  total: number;
}

// Starting from the track's rows leaves out marks on sections that an update removed.
const ROWS_WITH_MARKS = `track_section t
  LEFT JOIN study_progress p ON p.track_id = t.track_id AND p.section_id = t.section_id`;

export function listTrackSections(trackId: TrackId): Promise<TrackSection[]> {
  return database.all<TrackSection>(
    `SELECT s.id, s.citation, s.heading, t.topic, p.studied_at IS NOT NULL AS studied,
       EXISTS (SELECT 1 FROM ${CHANGES_IN_FORCE}
         WHERE c.current_id = s.id AND c.extent = 'text' AND applied_at > studied_at) AS changedSince
     FROM ${ROWS_WITH_MARKS} CROSS JOIN section s ON s.id = t.section_id
     WHERE t.track_id = ? ORDER BY t.order_key, s.id`,
    [trackId],
  );
}

/** A track with no section in the active editions is left out. */
export function tallyTracks() {
  return database.all<Tally & { trackId: TrackId }>(
    `SELECT t.track_id AS trackId, count(p.studied_at) AS studied, count(*) AS total
     FROM ${ROWS_WITH_MARKS} GROUP BY t.track_id`,
  );
}

export async function markStudied(trackId: TrackId, sectionId: string): Promise<void> {
  await database.run(
    `INSERT OR IGNORE INTO study_progress
     SELECT track_id, section_id, ? FROM track_section WHERE track_id = ? AND section_id = ?`,
    [Date.now(), trackId, sectionId],
  );
}

export async function unmarkStudied(trackId: TrackId, sectionId: string): Promise<void> {
  await database.run('DELETE FROM study_progress WHERE track_id = ? AND section_id = ?', [
    trackId,
    sectionId,
  ]);
}
