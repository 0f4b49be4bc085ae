import { messageOf } from '@avregs/edition/errors';
import { BOOKS } from '@avregs/edition/format';
import { create } from 'zustand';

import {
  activateReadyEditions,
  clearContent,
  listEditions,
  prepareDatabase,
} from '../../db/editionRepository';
import { queryCache } from '../../db/queryCache';
import { showToast } from '../../ui/toast';
import { installBundled } from './installBundled';

type Startup =
  | { phase: 'opening' }
  | { phase: 'installing'; percent: number }
  | { phase: 'ready' }
  | { phase: 'failed'; cause: string };

export const useStartup = create<Startup>(() => ({ phase: 'opening' }));

const enter = (state: Startup) => useStartup.setState(state, true);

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

async function bringContentUpToDate() {
  try {
    // A downloaded edition goes first: the bundled one is then compared with what is really there.
    await activateReadyEditions();
    await installBundled(showProgress);
    await activateReadyEditions();
  } catch (error) {
    // A full disk after an app upgrade must not lock a pilot out of the editions already there.
    if (!(await hasEveryBook())) throw error;
    showToast({ text: `Newer content could not be installed. ${messageOf(error)}` });
  }
}

async function run(beforeInstall?: () => Promise<void>) {
  enter({ phase: 'opening' });
  try {
    await prepareDatabase();
    await beforeInstall?.();
    await bringContentUpToDate();
    queryCache.clear();
    enter({ phase: 'ready' });
  } catch (error) {
    enter({ phase: 'failed', cause: messageOf(error) });
  }
}

export const startApp = () => run();

/** Installs the bundled books afresh. What the user saved is kept. */
export const repairContent = () => run(clearContent);
