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

const OTHER_ATTEMPTS = `edition WHERE book = ? AND id <> ? AND status IN ('downloading', 'failed')`;

/** Records an attempt at an edition, in place of the book's attempts at any but a later one. */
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
  await sql.run(`DELETE FROM ${OTHER_ATTEMPTS} AND effective_date <= ?`, [
    entry.book,
    entry.id,
    entry.effectiveDate,
  ]);
}

/**
 * A manifest that lists an edition the device has extends the date it is known to be current. Its
 * revision rises too if the text left that state and came back to it. Unless the manifest is an old
 * copy, any other edition that the device failed to get has been replaced or withdrawn.
 */
export async function confirmCurrent(sql: Sql, entry: ManifestEntry): Promise<void> {
  await sql.run(
    `UPDATE edition SET current_through = max(current_through, ?), revision = max(revision, ?)
     WHERE id = ?`,
    [entry.currentThrough, entry.revision, entry.id],
  );
  await sql.run(
    `DELETE FROM ${OTHER_ATTEMPTS} AND current_through <= ?
       AND EXISTS (SELECT 1 FROM edition WHERE id = ?)`,
    [entry.book, entry.id, entry.currentThrough, entry.id],
  );
}

/** Of an edition in a format too new for this app, only that it follows the active one is known. */
export async function markLaterFormat(sql: Sql, book: Book, format: number): Promise<void> {
  const active = findEdition(await listEditions(sql), book, 'active');
  if (active)
    await markAttempt(sql, { ...active, id: `${book}~format-${format}`, format }, 'failed');
}
