const esX = require('eslint-plugin-es-x');

const addedIn = (edition) => Object.keys(esX.configs[`flat/no-new-in-${edition}`].rules);

/** From the sources of the Hermes that React Native 0.86 carries. Babel takes care of syntax. */
const ALREADY_THERE =
  /set-prototype|wellformed|promise-(try|withresolvers)|error-iserror|dynamic-import|import-attributes/;
const OLDER_GAPS = [
  'array-prototype-tosorted',
  'atomics',
  'shared-array-buffer',
  ...[
    'displaynames',
    'durationformat',
    'listformat',
    'locale',
    'pluralrules',
    'relativetimeformat',
    'segmenter',
    'supportedvaluesof',
  ].map((name) => `intl-${name}`),
].map((name) => `es-x/no-${name}`);

const lacking = [...OLDER_GAPS, ...['es2024', 'es2025', 'esnext'].flatMap(addedIn)].filter(
  (rule) => !ALREADY_THERE.test(rule),
);

/** Bans what Node and browsers have and a phone lacks. Only types tell an iterator from an array. */
module.exports = {
  plugins: { 'es-x': esX },
  languageOptions: {
    parserOptions: { project: 'tsconfig.phone.json', tsconfigRootDir: __dirname },
  },
  rules: {
    ...Object.fromEntries(lacking.map((rule) => [rule, 'error'])),
    'no-restricted-globals': [
      'error',
      'WebAssembly',
      'FinalizationRegistry',
      'DecompressionStream',
    ],
  },
};
