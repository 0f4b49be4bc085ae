import { explainStorage, isStorageError, messageOf, StorageError } from '@avregs/edition/errors';
import { BOOKS } from '@avregs/edition/format';
import type { RepairReport } from '@avregs/edition/repair';
import { create } from 'zustand';

import { useDamageFound } from '../../db/damage';
import { listEditions } from '../../db/editionRepository';
import { queryCache } from '../../db/queryCache';
import {
  installNewerBundled,
  prepareDatabase,
  repairDatabase,
  restoreFromSpare,
} from '../../db/upkeepRepository';
import { showToast } from '../../ui/toast';
import { reportCrash } from '../crashReports/startCrashReports';
import { explainFailure } from '../updates/explainFailure';
import { checkForUpdates } from '../updates/updates';

type Startup =
  | { phase: 'opening' }
  | { phase: 'installing'; percent: number }
  | { phase: 'rebuilt'; report: RepairReport }
  | { phase: 'ready' }
  | { phase: 'failed'; cause?: string };

export const useStartup = create<Startup>(() => ({ phase: 'opening' }));

const enter = (state: Startup) => useStartup.setState(state, true);

// Damage that a write or an update meets reaches no screen, so the repair is offered from here.
useDamageFound.subscribe((isFound) => {
  if (!isFound || useStartup.getState().phase !== 'ready') return;
  reportCrash(new StorageError('damaged'));
  enter({ phase: 'failed' });
});

function showProgress(fraction: number) {
  const state = useStartup.getState();
  const percent = Math.floor(fraction * 100);
  if (state.phase === 'opening' || (state.phase === 'installing' && percent > state.percent)) {
    enter({ phase: 'installing', percent });
  }
}

async function hasEveryBook(): Promise<boolean> {
  const active = (await listEditions()).filter((edition) => edition.status === 'active');
  return active.length === BOOKS.length;
}

async function openLibrary(): Promise<RepairReport | undefined> {
  const isRepairDeclined = useDamageFound.getState();
  await prepareDatabase(showProgress);
  const restored = await restoreFromSpare(showProgress);
  try {
    await installNewerBundled(showProgress);
  } catch (error) {
    if (isStorageError(error, 'damaged') && !isRepairDeclined) throw error;
    // A full disk after an app upgrade must not lock a pilot out of the editions already there.
    if (!(await hasEveryBook())) throw error;
    reportCrash(error);
    showToast({ text: `Newer content could not be installed. ${explainFailure(error)}` });
  }
  return restored;
}

const causeOf = (error: unknown) => messageOf(explainStorage(error));

async function run(open: () => Promise<RepairReport | undefined>) {
  enter({ phase: 'opening' });
  try {
    const report = await open();
    queryCache.clear();
    if (report?.setbacks.length) void checkForUpdates();
    enter(report ? { phase: 'rebuilt', report } : { phase: 'ready' });
  } catch (error) {
    reportCrash(error);
    enter({
      phase: 'failed',
      cause: isStorageError(error, 'damaged') ? undefined : causeOf(error),
    });
  }
}

export const startApp = () => run(openLibrary);

export const repairLibrary = () =>
  run(() => {
    showProgress(0);
    return repairDatabase(showProgress);
  });

export const leaveReport = () => enter({ phase: 'ready' });
