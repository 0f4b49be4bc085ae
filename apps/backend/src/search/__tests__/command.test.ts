import { runContent, startContent } from '../../../../../tests/support/backendProcess';
import {
  publishDrafts,
  regulations,
  rule,
  scratchFolders,
} from '../../../../../tests/support/drafts';

const newFolder = scratchFolders();

it('answers every line of input with a line of JSON', async () => {
  const store = newFolder();
  await publishDrafts(store, [regulations('2024-01-01', [rule('901.1', 'Lines.', 'A kite <b>.')])]);
  const { child, ended } = startContent(['search', '--explain', '--store', store]);
  child.stdin.end('\uFEFFkites\r\n\r\n"*\n901.1');
  const answers = (await ended).stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

  expect(answers.map(({ query, results }) => [query, results.length])).toEqual([
    ['kites', 1],
    ['', 0],
    ['"*', 0],
    ['901.1', 1],
  ]);
  expect(answers[0]).toMatchObject({
    ms: expect.any(Number),
    results: [
      { id: '14CFR-901.1', book: 'REG', heading: 'Lines.', snippet: 'A <b>kite</b> &lt;b&gt;.' },
    ],
    suggestions: [],
  });
  expect(answers[0].results[0].shares.passage).toBeGreaterThan(0);
});

it('refuses a store with no editions', async () => {
  const { code, stderr } = await runContent(['search', '--store', newFolder()]);
  expect([code, stderr]).toEqual([1, expect.stringContaining('holds no editions')]);
});
