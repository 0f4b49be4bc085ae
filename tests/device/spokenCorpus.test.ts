import { queryEdition } from '../../apps/backend/src/publish/readEdition';
import { readManifest } from '../../apps/backend/src/publish/store';
import { sectionScript } from '../../apps/mobile/src/features/speech/script/sectionScript';
import { describeWithCorpus, fixtureStore } from '../support/shared';

const SECTIONS =
  'SELECT id, citation, heading, html AS bodyHtml FROM section JOIN body ON hash = body_hash';

describeWithCorpus('the corpus read aloud', () => {
  const spoken = new Map();
  beforeAll(() => {
    for (const edition of readManifest(fixtureStore('newer')).editions) {
      for (const section of queryEdition(fixtureStore('newer'), edition, SECTIONS)) {
        const pieces = [...sectionScript({ ...section, book: edition.book })];
        spoken.set(section.id, pieces.map(({ text }) => text).join('\n'));
      }
    }
  });

  const sectionsWith = (pattern) =>
    [...spoken]
      .filter(([, text]) => pattern.test(text))
      .map(([id, text]) => `${id} ${pattern.exec(text)}`);

  test('leaves the engine no symbol but punctuation', () => {
    expect(sectionsWith(/[^a-zà-ÿ\d\s.,;:!?()[\]{}'"‘’“”…/$–—-]/i)).toEqual([]);
  });

  test('never counts from the letter I to a numeral', () => {
    expect(sectionsWith(/^(?:Paragraph )?I: .*\n(?:Paragraph )?Roman 2:/m)).toEqual([]);
  });

  test.each([
    ['14CFR-91.121', /29\.92 inches of mercury/],
    ['14CFR-91.413', /91 point 215 A/],
    ['AIM-4-1-18', /SECTION 91 point 155/],
    ['AIM-4-3-13', /Ground: Cleared for takeoff; Aircraft in Flight: Cleared to land/],
    ['AIM-7-3-5', /KBZN.*Celsius; Intermediate: X\./],
    ['AIM-1-1-9', /MM; Code: dot dash dot dash;/],
    ['AIM-4-2-7', /M; Morse Code: dash dash;/],
  ])('%s says %s', (id, words) => {
    expect(spoken.get(id)).toMatch(words);
  });
});
