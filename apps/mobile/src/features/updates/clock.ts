import { formatISO } from 'date-fns/formatISO';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const LOOK_EVERY_MS = 60_000;

/** Calls `look` as time passes, and on a return to the app, since timers stop in the background. */
export function watchClock(look: () => void, everyMs = LOOK_EVERY_MS) {
  const timer = setInterval(look, everyMs);
  const listener = AppState.addEventListener('change', (state) => {
    if (state === 'active') look();
  });
  return () => {
    clearInterval(timer);
    listener.remove();
  };
}

const today = () => formatISO(Date.now(), { representation: 'date' });

/** The local date as `YYYY-MM-DD`. It moves on while the app stays open. */
export const useToday = () => useSyncExternalStore(watchClock, today);
