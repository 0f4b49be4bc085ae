import * as z from 'zod/mini';

import { BOOKS } from './books';

const fileFields = {
  /** Relative to the manifest. */
  url: z.string(),
  /** Size and hash are of the raw bytes, whatever the transfer encoding. */
  size: z.int().check(z.positive()),
  sha256: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
};

export const EDITION_ID = /^[A-Za-z0-9][\w-]{0,127}$/;
const editionId = z.string().check(z.regex(EDITION_ID));

export const manifestEntrySchema = z.object({
  id: editionId,
  book: z.enum(BOOKS),
  format: z.int(),
  effectiveDate: z.iso.date(),
  /** Counts from 1 within a date. */
  revision: z.int(),
  /** The last day on which the source is known to have had nothing newer. */
  currentThrough: z.iso.date(),
  sourceId: z.string(),
  ...fileFields,
  deltas: z.array(z.object({ baseId: editionId, ...fileFields })),
});

/** Lists the newest edition of each book that is in force. */
export const manifestSchema = z.object({ editions: z.array(manifestEntrySchema) });

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;
export type EditionFile = Pick<ManifestEntry, 'url' | 'size' | 'sha256'>;

type Dated = Pick<ManifestEntry, 'effectiveDate' | 'revision'>;

/** Negative when `a` is the older edition. */
export function compareEditions(a: Dated, b: Dated): number {
  if (a.effectiveDate === b.effectiveDate) return a.revision - b.revision;
  return a.effectiveDate < b.effectiveDate ? -1 : 1;
}
