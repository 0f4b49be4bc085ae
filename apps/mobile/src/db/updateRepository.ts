import type { ManifestEntry } from '@avregs/edition/format';
import * as install from '@avregs/edition/install';

import { database } from './database';

export const markAttempt = (entry: ManifestEntry, status: 'downloading' | 'failed') =>
  install.markAttempt(database, entry, status);

export const confirmCurrent = (entry: ManifestEntry) => install.confirmCurrent(database, entry);
