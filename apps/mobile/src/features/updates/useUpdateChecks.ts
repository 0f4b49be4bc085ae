import { useEffect } from 'react';
import { AppState } from 'react-native';

import { checkForUpdates, checkIfDue } from './updates';

const LOOK_EVERY_MS = 30 * 60 * 1000;

/** Checks at launch, and then at most daily for as long as the app runs. */
export function useUpdateChecks(): void {
  useEffect(() => {
    void checkForUpdates();
    const timer = setInterval(checkIfDue, LOOK_EVERY_MS);
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkIfDue();
    });
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, []);
}
