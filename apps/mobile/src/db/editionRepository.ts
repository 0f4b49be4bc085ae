import type { ManifestEntry } from '@avregs/edition/format';
import * as install from '@avregs/edition/install';

import { noteDamage } from './damage';
import { database } from './database';

export const listEditions = () => install.listEditions(database);

export const installEdition = (
  entry: ManifestEntry,
  path: string,
  onProgress?: (fraction: number) => void,
) => install.installEdition(database, entry, path, onProgress).catch(noteDamage);

export const activateReadyEditions = () => install.activateReadyEditions(database);
