import { Appearance } from 'react-native';

/** Makes the keyboard, system bars and system sheets follow the app's theme. */
export function overrideSystemScheme(scheme: 'light' | 'dark' | undefined): void {
  Appearance.setColorScheme(scheme ?? 'unspecified');
}
