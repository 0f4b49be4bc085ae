import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palettes from './src/theme/palettes.json';

const config: ExpoConfig = {
  name: 'AvRegs',
  slug: 'avregs',
  version,
  scheme: 'avregs',
  userInterfaceStyle: 'automatic',
  backgroundColor: palettes.dark.ground,
  ios: { bundleIdentifier: 'org.avregs.app', supportsTablet: true },
  android: { package: 'org.avregs.app', allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
  ],
};

export default config;
