import path from 'node:path';

import { EDITION_FORMAT, type EditionRows, type ManifestEntry } from '@avregs/edition/format';

import type { BookDraft } from '../sources/draft';
import { contentDigest, deltaFileBytes, fullFileBytes } from './editionFile';
import { isIntact, writeEditionFile } from './storeFiles';

/**
 * All but the newest are bases for deltas. A file outlives its place in the manifest by this many
 * editions, so pruning never takes one that a phone has just been told of.
 */
const EDITIONS_KEPT = 8;

export interface Shelf {
  storeDir: string;
  /** The book's editions that a new one would follow, newest first. */
  editions: ManifestEntry[];
}

/**
 * Writes a book's full file and its deltas, and returns the editions to list, newest first. Where
 * no row differs from the newest edition it writes nothing, even under a later date.
 */
export async function addEdition(
  { storeDir, editions }: Shelf,
  { book, effectiveDate }: BookDraft,
  rows: EditionRows,
  sourceId: string,
): Promise<ManifestEntry[]> {
  const digest = contentDigest(rows, sourceId);
  const [newest] = editions;
  const isWhole = (entry: ManifestEntry) =>
    [entry, ...entry.deltas].every((file) => isIntact(storeDir, file));
  if (newest?.id.endsWith(digest) && isWhole(newest)) return editions;

  const id = `${book.toLowerCase()}-${effectiveDate}-${digest}`;
  const header = { id, book, effective_date: effectiveDate, source_id: sourceId, base_id: '' };
  // Content that returns to an earlier state keeps that state's file and takes a higher revision.
  const { url, size, sha256 } =
    editions.find((entry) => entry.id === id && isIntact(storeDir, entry)) ??
    (await writeEditionFile(storeDir, id, fullFileBytes(header, rows)));
  const full = { url, size, sha256 };

  const earlier = editions
    .filter((entry) => entry.id !== id && isIntact(storeDir, entry))
    .slice(0, EDITIONS_KEPT - 1);
  const deltas: ManifestEntry['deltas'] = [];
  for (const base of earlier.filter(({ format }) => format === EDITION_FORMAT)) {
    const paths = { base: path.join(storeDir, base.url), target: path.join(storeDir, full.url) };
    const bytes = deltaFileBytes({ ...header, base_id: base.id }, paths);
    const file = await writeEditionFile(storeDir, `${id}_from_${base.id}`, bytes);
    deltas.push({ baseId: base.id, ...file });
  }

  const revision = newest?.effectiveDate === effectiveDate ? newest.revision + 1 : 1;
  const dates = { effectiveDate, revision, currentThrough: effectiveDate };
  return [{ id, book, format: EDITION_FORMAT, ...dates, sourceId, ...full, deltas }, ...earlier];
}
