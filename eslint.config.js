const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const onlyWhatHermesHas = require('./eslint.hermes');

const TESTS = ['**/__tests__/**', 'tests/**'];
const MOBILE = 'apps/mobile/src';

const forbidImports = (files, message, group) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

module.exports = typescript.config(
  {
    ignores: [
      '**/dist/',
      '**/.cache/',
      '**/.expo/',
      'apps/mobile/{ios,android}/',
      'apps/mobile/public/sqlite/',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [
      `${MOBILE}/**/*.{ts,tsx}`,
      'apps/mobile/{App.tsx,index.ts}',
      'packages/edition/**/*.ts',
    ],
    ignores: TESTS,
    ...onlyWhatHermesHas,
  },
  {
    files: [`${MOBILE}/**`, 'apps/mobile/App.tsx'],
    ignores: [`${MOBILE}/theme/**`, ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/]',
          message: 'Colours live in src/theme.',
        },
      ],
    },
  },
  forbidImports(['packages/edition/**'], 'The shared package is free of React and Node.', [
    'node:*',
    'react*',
    'expo*',
    '**/apps/**',
  ]),
  {
    ...forbidImports(
      ['packages/edition/**/__tests__/**'],
      'A test that needs the backend belongs in tests/device.',
      ['**/apps/**', '**/tests/support/**'],
    ),
    ignores: [],
  },
  forbidImports([`${MOBILE}/features/**`], 'Screens compose features, not the reverse.', [
    '**/screens/**',
    '**/db/database',
  ]),
  forbidImports([`${MOBILE}/screens/**`], 'Screens reach data through features.', ['**/db/**']),
  forbidImports(
    [`${MOBILE}/{db,api,ui,theme,device}/**`],
    'Lower layers know nothing of features or screens.',
    ['**/features/**', '**/screens/**', '**/navigation/**'],
  ),
);
