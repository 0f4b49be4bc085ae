import {
  compareEditions,
  EDITION_FORMAT,
  OFFICIAL_SOURCE,
  type EditionFile,
  type ManifestEntry,
} from '../format';
import { findEdition, type Edition, type EditionFacts } from './editions';

const SAMPLE_SOURCE = 'sample';

/** Official content outranks any test content, and the sample is outranked by all. */
export function sourceRank({ sourceId }: { sourceId: string }): number {
  if (sourceId === OFFICIAL_SOURCE) return 2;
  return sourceId === SAMPLE_SOURCE ? 0 : 1;
}

export function replaces(entry: EditionFacts, held: EditionFacts): boolean {
  if (entry.id === held.id) return false;
  // Revisions count within one store, and a newer format may well come from another.
  const byFormat = entry.effectiveDate === held.effectiveDate ? entry.format - held.format : 0;
  return (sourceRank(entry) - sourceRank(held) || byFormat || compareEditions(entry, held)) > 0;
}

/** The one rule for bundled and downloaded editions alike. */
export function wantsEdition(entry: ManifestEntry, editions: readonly Edition[]): boolean {
  return (
    entry.format <= EDITION_FORMAT &&
    editions
      .filter(({ book, status }) => book === entry.book && ['active', 'ready'].includes(status))
      .every((held) => replaces(entry, held))
  );
}

/** The files that would give this device the edition, in the order to try them. */
export function filesFor(
  entry: ManifestEntry,
  editions: readonly Edition[],
): [EditionFile, ...EditionFile[]] {
  const activeId = findEdition(editions, entry.book, 'active')?.id;
  const delta = entry.deltas.find(({ baseId }) => baseId === activeId);
  return delta ? [delta, entry] : [entry];
}
