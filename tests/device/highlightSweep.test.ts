import { sweepHighlights } from '../support/highlightSweep';
import { describeWithCorpus, fixtureStore } from '../support/shared';

describeWithCorpus('highlights on every paragraph and on phrases of the older corpus', () => {
  test('none on unchanged words is lost, and none moves to another sentence unannounced', async () => {
    const marks = await sweepHighlights(fixtureStore('older'), fixtureStore('newer'));
    const withOutcome = (name) => marks.filter(({ outcome }) => outcome === name);
    expect(withOutcome('lost')).toEqual([]);
    expect(withOutcome('moved unannounced')).toEqual([]);
    expect(withOutcome('followed').length).toBeGreaterThan(0.75 * marks.length);
  }, 300_000);
});
