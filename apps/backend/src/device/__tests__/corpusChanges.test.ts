import { readFileSync } from 'node:fs';

import { describeWithCorpus, fixtureStore, sharedPath } from '../../../../../tests/support/shared';
import { runChanges } from '../../commands/changes';

const oracle = (name) => JSON.parse(readFileSync(sharedPath('corpus/oracles', name), 'utf8'));

describeWithCorpus('changes from the older corpus to the newer', () => {
  let lines;
  beforeAll(async () => {
    const log = jest.spyOn(console, 'log').mockImplementation();
    await runChanges(fixtureStore('both'));
    lines = log.mock.calls.map(([line]) => JSON.parse(line));
    log.mockRestore();
  });

  const rules = (kind) =>
    lines
      .filter((line) => line.kind === kind && /^14CFR-\d+[a-z]?\./.test(line.sectionId))
      .map(({ sectionId }) => sectionId.replace('14CFR-', ''))
      .sort();

  test('the regulations agree with the oracle, and a newly reserved rule is removed', () => {
    const { added, removed, differing } = oracle('ecfr-counts.json');
    const nowReserved = ['91.705', '91.1607'];
    expect(rules('added')).toEqual(added.sort());
    expect(rules('removed')).toEqual([...removed, ...nowReserved].sort());
    expect(rules('amended')).toEqual(differing.filter((id) => !nowReserved.includes(id)).sort());
  });

  test('each renumbered paragraph is one amended entry, also when retitled', () => {
    const moves = [...oracle('faa-counts.json').renumbered, { older: '5-1-8', newer: '5-1-6' }];
    for (const { older, newer } of moves) {
      expect(lines).toContainEqual(
        expect.objectContaining({
          sectionId: `AIM-${newer}`,
          kind: 'amended',
          movedFrom: `AIM-${older}`,
        }),
      );
    }
  });

  test.each([
    ['PCG:DEVIATIONS', 'PCG:DEVIATION'],
    ['PCG:TACTICAL AIR NAVIGATION (TCAN)', 'PCG:TACTICAL AIR NAVIGATION (TACAN)'],
  ])('%s is renamed', (movedFrom, sectionId) => {
    expect(lines).toContainEqual({ sectionId, kind: 'amended', movedFrom });
  });

  test.each([
    ['capitals', 'AIM-2-3-15', true],
    ['a reference that follows a renumbering', 'AIM-4-3-17', true],
    ['renumbered tables', 'AIM-7-1-20', true],
    ['a source note', '14CFR-91.119', true],
    ['"less" for "more"', '14CFR-91.157', undefined],
    ['a corrected reference', '14CFR-91.1001', undefined],
    ['30 days for 60', 'AIM-3-5-1', undefined],
    ['a new picture', 'AIM-7-1-28', undefined],
  ])('%s in %s is editorial: %s', (_, id, editorial) => {
    expect(lines.find(({ sectionId }) => sectionId === id).editorial).toBe(editorial);
  });

  test('the paragraph whose number was taken is removed', () => {
    expect(lines).toContainEqual({ sectionId: 'AIM-5-6-14', kind: 'removed' });
  });
});
