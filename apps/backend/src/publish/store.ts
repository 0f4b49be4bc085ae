import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  BOOKS,
  manifestEntrySchema,
  manifestSchema,
  type Book,
  type Manifest,
  type ManifestEntry,
} from '@avregs/edition/format';
import * as z from 'zod/mini';

export const MANIFEST_FILE = 'manifest';
export const LEDGER_FILE = 'ledger.json';
export const EDITIONS_FOLDER = 'editions';

const checkSchema = z.object({ checkedAt: z.iso.datetime(), error: z.optional(z.string()) });

const inputsSchema = z.object({
  sourceId: z.string(),
  /** Later than the edition's own date after a reissue that changed nothing. */
  issueDate: z.iso.date(),
  titleDates: z.optional(z.record(z.string(), z.iso.date())),
  builder: z.string(),
  /** The books that were there to be linked to. */
  books: z.array(z.enum(BOOKS)),
});

const downloadSchema = z.object({ day: z.iso.date(), wantedFigures: z.array(z.string()) });

const ledgerSchema = z.object({
  /** Every edition whose file is kept, withheld ones too; newest first within a book. */
  editions: z.array(manifestEntrySchema),
  checks: z._default(z.partialRecord(z.enum(BOOKS), checkSchema), () => ({})),
  /** What each book was last built from, so that a check need not download it again. */
  inputs: z._default(z.partialRecord(z.enum(BOOKS), inputsSchema), () => ({})),
  /** Each book's last good download. */
  downloads: z._default(z.partialRecord(z.enum(BOOKS), downloadSchema), () => ({})),
});

/** The store's own record. The manifest is derived from it and the date. */
export type Ledger = z.infer<typeof ledgerSchema>;

export const utcToday = () => new Date().toISOString().slice(0, 10);

function readJson<Value>(file: string, schema: z.ZodMiniType<Value>): Value | undefined {
  if (!existsSync(file)) return undefined;
  const text = readFileSync(file, 'utf8');
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new Error(`${file} is damaged. Restore it, or delete it and build again.`, { cause });
  }
}

export function readManifest(storeDir: string): Manifest {
  return readJson(path.join(storeDir, MANIFEST_FILE), manifestSchema) ?? { editions: [] };
}

/** A store copied back from a CDN has only its manifest, which is enough to carry on from. */
export function readLedger(storeDir: string): Ledger {
  const ledger = readJson(path.join(storeDir, LEDGER_FILE), ledgerSchema);
  return ledger ?? ledgerSchema.parse(readManifest(storeDir));
}

/** A book's editions that had taken effect by `day`, newest first. */
export function editionsAsOf(ledger: Ledger, book: Book, day: string): ManifestEntry[] {
  return ledger.editions.filter((entry) => entry.book === book && entry.effectiveDate <= day);
}

export function manifestAsOf(ledger: Ledger, day: string): Manifest {
  return { editions: BOOKS.flatMap((book) => editionsAsOf(ledger, book, day).slice(0, 1)) };
}

/** Newest first, without withheld editions. Each `url` is relative to the store's folder. */
export function publishedEditions(storeDir: string, book: Book): ManifestEntry[] {
  return editionsAsOf(readLedger(storeDir), book, utcToday());
}

/** Which of the named sources, if any, the store's content came from. */
export function heldSource(storeDir: string, candidates: string[]): string | undefined {
  const held = readLedger(storeDir).editions.map(({ sourceId }) => sourceId);
  return candidates.find((sourceId) => held.includes(sourceId));
}
