import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshSpareCopy } from '../../db/upkeepRepository';
import { reportCrash } from '../crashReports/startCrashReports';

/** Long enough for the first screens to have loaded. */
const AFTER_LAUNCH_MS = 10_000;

/** Keeps the spare copy fresh: whenever the user leaves, and after a launch in case of a crash. */
export function useSpareCopy(): void {
  useEffect(() => {
    const refresh = () => void refreshSpareCopy().catch(reportCrash);
    const timer = setTimeout(refresh, AFTER_LAUNCH_MS);
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') refresh();
    });
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, []);
}
