import type { Book, ManifestEntry } from '../format';
import type { Sql } from '../sql';

/** `downloading` lasts until the edition is ready or has failed, so it covers the install too. */
export type EditionStatus = 'downloading' | 'ready' | 'active' | 'superseded' | 'failed';

/** What a manifest and the device both know of an edition. */
export type EditionFacts = Pick<
  ManifestEntry,
  'id' | 'book' | 'format' | 'effectiveDate' | 'revision' | 'currentThrough' | 'sourceId'
>;

export interface Edition extends EditionFacts {
  fetchedAt: number;
  status: EditionStatus;
  /** Counts the editions of this book that have been active here; 0 until it is ready. */
  generation: number;
}

/** Newest first. */
export function listEditions(sql: Sql): Promise<Edition[]> {
  return sql.all<Edition>(
    `SELECT id, book, format, effective_date AS effectiveDate, revision,
       current_through AS currentThrough, source_id AS sourceId, fetched_at AS fetchedAt, status,
       generation
     FROM edition ORDER BY effective_date DESC, revision DESC, book`,
  );
}

export function findEdition(editions: readonly Edition[], book: Book, status: EditionStatus) {
  return editions.find((edition) => edition.book === book && edition.status === status);
}

/** Records an attempt at an edition, in place of the book's earlier attempts. */
export async function markAttempt(
  sql: Sql,
  entry: EditionFacts,
  status: 'downloading' | 'failed',
): Promise<void> {
  await sql.run(
    `INSERT INTO edition (id, book, format, effective_date, revision, current_through, source_id,
       fetched_at, status, generation)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, 0)
     ON CONFLICT (id) DO UPDATE SET effective_date = excluded.effective_date,
       revision = excluded.revision, current_through = excluded.current_through,
       fetched_at = excluded.fetched_at, status = excluded.status
     WHERE status NOT IN ('active', 'ready')`,
    [
      entry.id,
      entry.book,
      entry.format,
      entry.effectiveDate,
      entry.revision,
      entry.currentThrough,
      entry.sourceId,
      Date.now(),
      status,
    ],
  );
  await sql.run(
    `DELETE FROM edition WHERE book = ? AND id <> ? AND status IN ('downloading', 'failed')`,
    [entry.book, entry.id],
  );
}

/**
 * A manifest that lists an edition the device has extends the date it is known to be current. Its
 * revision rises too if the text left that state and came back to it.
 */
export function confirmCurrent(sql: Sql, entry: ManifestEntry): Promise<void> {
  return sql.run(
    `UPDATE edition SET current_through = max(current_through, ?), revision = max(revision, ?)
     WHERE id = ?`,
    [entry.currentThrough, entry.revision, entry.id],
  );
}
