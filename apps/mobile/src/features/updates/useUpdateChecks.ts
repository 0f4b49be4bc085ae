import { useEffect } from 'react';

import { watchClock } from './clock';
import { checkForUpdates, checkIfDue } from './updates';

const LOOK_EVERY_MS = 30 * 60 * 1000;

/** Checks at launch, and then at most daily for as long as the app runs. */
export function useUpdateChecks(): void {
  useEffect(() => {
    void checkForUpdates();
    return watchClock(checkIfDue, LOOK_EVERY_MS);
  }, []);
}
