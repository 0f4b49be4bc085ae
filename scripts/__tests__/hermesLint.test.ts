import { spawnSync } from 'node:child_process';

import { REPO_ROOT } from '../../tests/support/shared';

const LACKING = [
  'new Map<string, number>().values().map(String)',
  "'a'.matchAll(/a/g).some(Boolean)",
  '[2, 1].toSorted()',
  'Object.groupBy([1], String)',
  "RegExp.escape('.')",
  "new Intl.Segmenter('en')",
];

test('the lint rules keep what Hermes lacks out of the shared package, and nothing else', () => {
  const lines = [...LACKING, '[1].map(String)', '[1].findLast(Boolean)'];
  const { stdout } = spawnSync(
    'npx eslint --format json --stdin --stdin-filename packages/edition/src/sql/index.ts',
    {
      cwd: REPO_ROOT,
      shell: true,
      encoding: 'utf8',
      // Otherwise the parser reads the file on disk for its types.
      env: { ...process.env, TSESTREE_SINGLE_RUN: 'false' },
      input: lines.map((line, index) => `export const value${index} = ${line};`).join('\n'),
    },
  );
  const [{ messages }] = JSON.parse(stdout);
  expect(messages.map(({ line }) => lines[line - 1])).toEqual(LACKING);
}, 240_000);
