import * as z from 'zod/mini';

import { BOOKS } from './books';
import { EDITION_FORMAT } from './tables';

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

export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

/** Lists the newest edition of each book that is in force. */
export interface Manifest {
  editions: ManifestEntry[];
  /** Our books that are listed in a later format, whose entries may have any shape. */
  laterFormats?: Pick<ManifestEntry, 'book' | 'format'>[];
}

const ofOurBooks = z.object({ book: z.enum(BOOKS) });

const anyEntrySchema = z.union([
  z.extend(ofOurBooks, { format: z.int().check(z.gt(EDITION_FORMAT)) }),
  manifestEntrySchema,
]);

/** Passes over the books, formats and fields of a later backend. A damaged entry is still an error. */
export const manifestSchema = z.pipe(
  z.object({ editions: z.array(z.unknown()) }),
  z.transform(({ editions }): Manifest => {
    const ours = editions
      .filter((entry) => ofOurBooks.safeParse(entry).success)
      .map((entry) => anyEntrySchema.parse(entry));
    const laterFormats = ours.filter((entry) => !('id' in entry));
    return {
      editions: ours.filter((entry) => 'id' in entry),
      ...(laterFormats.length > 0 && { laterFormats }),
    };
  }),
);

export type EditionFile = Pick<ManifestEntry, 'url' | 'size' | 'sha256'>;

type Dated = Pick<ManifestEntry, 'effectiveDate' | 'revision'>;

/** Negative when `a` is the older edition. */
export function compareEditions(a: Dated, b: Dated): number {
  if (a.effectiveDate === b.effectiveDate) return a.revision - b.revision;
  return a.effectiveDate < b.effectiveDate ? -1 : 1;
}
