import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palettes from './src/theme/palettes.json';

const MARK = './assets/mark.png';
const { surface } = palettes.dark;
const { ground } = palettes.night;

/** Expo's template and its file and image libraries ask for these. The app uses none. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'AvRegs',
  slug: 'avregs',
  version,
  scheme: 'avregs',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: ground,
  ios: {
    bundleIdentifier: 'org.avregs.app',
    buildNumber: process.env.BUILD_NUMBER || '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'org.avregs.app',
    versionCode: Number(process.env.BUILD_NUMBER || 1),
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: surface },
    // The database is past the 25 MB that Android will back up.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle doesn't launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withBooksOutOfBackup',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    // Without this, Android paints its own pale scrim behind the three buttons.
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      // The system can't know that Night was chosen inside the app, so every launch starts in it.
      { image: './assets/splash.png', imageWidth: 280, backgroundColor: ground },
    ],
  ],
};

export default config;
