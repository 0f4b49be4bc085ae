import { wantsEdition } from '@avregs/edition/install';
import aimFile from '@bundled/AIM.db';
import build from '@bundled/build.json';
import glossaryFile from '@bundled/GLOSSARY.db';
import regulationsFile from '@bundled/REG.db';

import { installEdition, listEditions } from '../../db/editionRepository';
import { openBundledFile } from '../../device/bundledFile';

const FILES = { REG: regulationsFile, AIM: aimFile, GLOSSARY: glossaryFile };

/** Roughly how the time divides between opening a file and copying its rows. */
const OPENING_SHARE = 0.15;

/** Stages each bundled edition that is newer than the device's. Progress runs from 0 to 1. */
export async function installBundled(onProgress: (fraction: number) => void): Promise<void> {
  const installed = await listEditions();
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
      await installEdition(entry, file.path, (fraction) =>
        report(OPENING_SHARE + (1 - OPENING_SHARE) * fraction),
      );
    } finally {
      await file.release();
    }
    doneBytes += entry.size;
  }
}
