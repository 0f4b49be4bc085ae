import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { EditionFile, ManifestEntry } from '@avregs/edition/format';

import { sha256 } from '../hashing';
import { withManifestLock } from './lock';
import { replaceFile } from './replaceFile';
import {
  EDITIONS_FOLDER,
  LEDGER_FILE,
  MANIFEST_FILE,
  manifestAsOf,
  readLedger,
  readManifest,
  type Ledger,
} from './store';

const UNFINISHED_FILE = /^(?:ledger\.json|manifest(?:\.gz)?|report\.txt)\.\d+$/;

const compress = promisify(gzip);

/** The plain file goes last, so that where it exists its sibling does too. */
async function writeWithSibling(file: string, bytes: Buffer): Promise<void> {
  await replaceFile(`${file}.gz`, await compress(bytes));
  await replaceFile(file, bytes);
}

export async function writeEditionFile(
  storeDir: string,
  name: string,
  bytes: Buffer,
): Promise<EditionFile> {
  const url = `${EDITIONS_FOLDER}/${name}`;
  mkdirSync(path.join(storeDir, EDITIONS_FOLDER), { recursive: true });
  await writeWithSibling(path.join(storeDir, url), bytes);
  return { url, size: bytes.length, sha256: sha256(bytes) };
}

export function isIntact(storeDir: string, file: EditionFile): boolean {
  const plain = path.join(storeDir, file.url);
  const isPresent = existsSync(plain) && existsSync(`${plain}.gz`);
  return isPresent && sha256(readFileSync(plain)) === file.sha256;
}

/** Leaves an unchanged manifest alone, so that its ETag on a static server stays. */
async function writeManifest(storeDir: string, ledger: Ledger, day: string): Promise<void> {
  if (ledger.editions.length === 0) return;
  const file = path.join(storeDir, MANIFEST_FILE);
  const bytes = Buffer.from(JSON.stringify(manifestAsOf(ledger, day)));
  if (existsSync(file) && bytes.equals(readFileSync(file))) return;
  await writeWithSibling(file, bytes);
}

/** A damaged manifest lists nothing, and is written anew from the ledger. */
function listedEditions(storeDir: string): ManifestEntry[] {
  try {
    return readManifest(storeDir).editions;
  } catch {
    return [];
  }
}

/** Also clears what a killed build left behind. Files not named like ours are not ours to delete. */
function removeUnlistedFiles(storeDir: string): void {
  for (const name of readdirSync(storeDir)) {
    if (UNFINISHED_FILE.test(name)) rmSync(path.join(storeDir, name));
  }
  const folder = path.join(storeDir, EDITIONS_FOLDER);
  if (!existsSync(folder)) return;
  const editions = [...readLedger(storeDir).editions, ...listedEditions(storeDir)];
  const files = editions.flatMap((entry) => [entry, ...entry.deltas]);
  const listed = new Set(files.map(({ url }) => path.basename(url)));
  for (const name of readdirSync(folder)) {
    const isOurs = /^[a-z]+-\d{4}-\d\d-\d\d-[0-9a-f]{16}/.test(name);
    if (isOurs && !listed.has(path.basename(name, '.gz'))) rmSync(path.join(folder, name));
  }
}

/**
 * For the holder of the folder's lock. In this order, a kill at any point leaves a manifest whose
 * files are all there.
 */
export function commitLedger(storeDir: string, ledger: Ledger, day: string): Promise<void> {
  return withManifestLock(storeDir, async () => {
    // A build that began before midnight must not take back what has been released since.
    const released = listedEditions(storeDir).map(({ effectiveDate }) => effectiveDate);
    try {
      await replaceFile(path.join(storeDir, LEDGER_FILE), JSON.stringify(ledger, null, 2));
      await writeManifest(storeDir, ledger, [day, ...released].sort().at(-1) ?? day);
    } finally {
      removeUnlistedFiles(storeDir);
    }
  });
}

/** Lists each withheld edition whose day has come, also while a build is running. */
export function releaseDueEditions(storeDir: string, day: string): Promise<void> {
  return withManifestLock(storeDir, () => writeManifest(storeDir, readLedger(storeDir), day));
}
