import { existsSync } from 'node:fs';

import { BOOKS, EDITION_FORMAT } from '@avregs/edition/format';

import { SHARED_CORPUS_DIR } from '../apps/backend/src/paths';
import { readManifest } from '../apps/backend/src/publish/store';
import { runBackend } from './workspace';

/** Whether the store holds all three books in today's format. */
export const isBuilt = (store: string) =>
  readManifest(store).editions.filter(({ format }) => format === EDITION_FORMAT).length ===
  BOOKS.length;

export async function ensureContent(store: string): Promise<void> {
  if (isBuilt(store)) return;
  try {
    await runBackend(['build', '--store', store]);
  } catch (error) {
    const triedOfficialSites = !process.env.CONTENT_SOURCE && !existsSync(SHARED_CORPUS_DIR);
    if (!triedOfficialSites || readManifest(store).editions.length > 0) throw error;
    console.error('\nThe official sites could not be reached, so the app opens on the sample.\n');
    await runBackend(['build', '--store', store, '--source', 'sample']);
  }
}
