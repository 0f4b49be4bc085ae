import { getAvailableVoicesAsync, type Voice } from 'expo-speech';

export const ENGLISH = 'en-US';

const PATIENCE_MS = 1500;

/** A browser with no voice never answers. */
export const installedVoices = (): Promise<Voice[]> =>
  Promise.race([
    getAvailableVoicesAsync(),
    new Promise<Voice[]>((resolve) => setTimeout(() => resolve([]), PATIENCE_MS)),
  ]);
