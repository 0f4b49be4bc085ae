import type { ManifestEntry } from '@avregs/edition/format';
import * as install from '@avregs/edition/install';
import { upgradeSchema } from '@avregs/edition/schema';

import { database } from './database';

export const prepareDatabase = () => upgradeSchema(database);

export const listEditions = () => install.listEditions(database);

export const installEdition = (
  entry: ManifestEntry,
  path: string,
  onProgress?: (fraction: number) => void,
) => install.installEdition(database, entry, path, onProgress);

export const activateReadyEditions = () => install.activateReadyEditions(database);

export const clearContent = () => install.clearContent(database);
