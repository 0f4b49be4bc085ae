import {
  activateReadyEditions,
  installEdition,
  listEditions,
  wantsEdition,
} from '@avregs/edition/install';
import type { Database } from '@avregs/edition/sql';
import aimFile from '@bundled/AIM.db';
import build from '@bundled/build.json';
import glossaryFile from '@bundled/GLOSSARY.db';
import regulationsFile from '@bundled/REG.db';

import { openBundledFile } from '../device/bundledFile';

const FILES = { REG: regulationsFile, AIM: aimFile, GLOSSARY: glossaryFile };

/** Roughly how the time divides between opening a file and copying its rows. */
const OPENING_SHARE = 0.15;

/** Activates each bundled edition that is newer than the device's. Progress runs from 0 to 1. */
export async function installBundled(
  database: Database,
  onProgress: (fraction: number) => void,
): Promise<void> {
  // A downloaded edition goes first: the bundled one is then compared with what is really there.
  await activateReadyEditions(database);
  const installed = await listEditions(database);
  const wanted = build.editions.filter((entry) => wantsEdition(entry, installed));
  const totalBytes = wanted.reduce((sum, entry) => sum + entry.size, 0);
  let doneBytes = 0;

  for (const entry of wanted) {
    const report = (fraction: number) =>
      onProgress((doneBytes + fraction * entry.size) / totalBytes);
    report(0);
    const file = await openBundledFile(FILES[entry.book], (bytes) =>
      report((OPENING_SHARE * bytes) / entry.size),
    );
    try {
      await installEdition(database, entry, file.path, (fraction) =>
        report(OPENING_SHARE + (1 - OPENING_SHARE) * fraction),
      );
    } finally {
      await file.release();
    }
    doneBytes += entry.size;
  }
  await activateReadyEditions(database);
}
