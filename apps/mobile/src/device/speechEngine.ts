import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

/** On iOS the rates from 1 to 2 run from normal speed to about five times that. */
export const engineRate = (speed: number) =>
  Platform.OS === 'ios' && speed > 1 ? 1 + (speed - 1) / 4 : speed;

let hasHadWindow = false;

/**
 * Call as the app's window opens. On Android expo-speech shuts its engine down with the activity
 * and never starts another, so a second activity needs new native modules, which a reload makes.
 */
export function reviveSpeechEngine(): void {
  if (hasHadWindow && Platform.OS === 'android') void reloadAppAsync('The speech engine has ended');
  hasHadWindow = true;
}
