import path from 'node:path';

import type { ManifestEntry } from '@avregs/edition/format';
import {
  activateReadyEditions,
  filesFor,
  installEdition,
  listEditions,
  wantsEdition,
} from '@avregs/edition/install';
import type { Database } from '@avregs/edition/sql';

import { readManifest } from '../publish/store';

/** Installs and activates those of `entries` that the app would take, by delta where one fits. */
export async function installEntries(db: Database, storeDir: string, entries: ManifestEntry[]) {
  const editions = await listEditions(db);
  for (const entry of entries.filter((each) => wantsEdition(each, editions))) {
    const [file] = filesFor(entry, editions);
    await installEdition(db, entry, path.join(storeDir, file.url));
  }
  await activateReadyEditions(db);
}

export async function installStore(db: Database, storeDir: string): Promise<void> {
  await installEntries(db, storeDir, (await readManifest(storeDir)).editions);
}
