const path = require('node:path');

const MOBILE = path.join(__dirname, 'apps/mobile');

const ES_MODULES_ONLY = ['ky', 'p-limit', 'stemmer', 'double-metaphone', 'yocto-queue'];
const SHIPPED_AS_SOURCE = [
  '@?react-native[^/]*',
  '@?expo[^/]*',
  '@gorhom',
  '@native-html',
  '@react-navigation',
  '@sentry',
  '@shopify',
  'character-entities[^/]*',
  'nativewind',
  'standard-navigation',
  'stringify-entities',
];

const allBut = (packages) => `node_modules/(?!(${packages.join('|')})/)`;

const nodeProject = {
  displayName: 'node',
  roots: ['packages', 'apps/backend', 'tests', 'scripts'].map((folder) => `<rootDir>/${folder}`),
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [allBut(ES_MODULES_ONLY)],
};

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: [MOBILE],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [path.join(MOBILE, '__tests__/support/setup.ts')],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(MOBILE, 'babel.config.js'),
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  transformIgnorePatterns: [allBut([...ES_MODULES_ONLY, ...SHIPPED_AS_SOURCE])],
  // Metro gives phones these packages' sources, which behave differently from their builds.
  moduleNameMapper: {
    '^(@gorhom/bottom-sheet|react-native-render-html)$': '$1/src',
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
  },
});

module.exports = {
  testTimeout: 60_000,
  // On two cores Jest would run everything in one process, whose heap only grows.
  maxWorkers: Math.max(2, require('node:os').availableParallelism() - 1),
  workerIdleMemoryLimit: '1500MB',
  projects: [nodeProject, phoneProject('ios'), phoneProject('android')],
};
