import * as repair from '@avregs/edition/repair';
import { upgradeSchema } from '@avregs/edition/schema';

import { databaseFiles } from '../device/sqlite';
import { noteDamage, useDamageFound } from './damage';
import { database } from './database';
import { installBundled } from './installBundled';

type OnProgress = (fraction: number) => void;

export const prepareDatabase = (onProgress: OnProgress) =>
  upgradeSchema(database, () => onProgress(0));

export const installNewerBundled = (onProgress: OnProgress) =>
  installBundled(database, onProgress).catch(noteDamage);

export const restoreFromSpare = (onProgress: OnProgress) =>
  repair.restoreFromSpare(database, databaseFiles, (to) => installBundled(to, onProgress));

export async function repairDatabase(onProgress: OnProgress): Promise<repair.RepairReport> {
  const report = await repair.repairDatabase(database, databaseFiles, (to) =>
    installBundled(to, onProgress),
  );
  useDamageFound.setState(false);
  return report;
}

let copiedWrites: number | undefined;

/** Does nothing unless something was written since it last ran. */
export async function refreshSpareCopy(): Promise<void> {
  const total = await database.get<{ writes: number }>('SELECT total_changes() AS writes');
  if (total?.writes === copiedWrites) return;
  await repair.refreshSpareCopy(database, databaseFiles);
  copiedWrites = total?.writes;
}
