import fc from 'fast-check';

import { findHits, findText } from '..';

const marked = (find) => (text, query) =>
  find(text, query).map(({ start, end }) => text.slice(start, end));

describe('findHits', () => {
  it.each([
    ['inflections', 'She files; he is filing a filter.', 'filed ', ['files', 'filing']],
    ['no stop words', 'The kite is in the shed.', 'is the kite', ['kite']],
    ['neighbours as one', 'A kite review is due.', 'kite reviews', ['kite review']],
    ['a joined form', 'Fit ADS\u2010B now.', 'adsb', ['ADS\u2010B']],
    ['a hyphenated form', 'Fit ADS\u2010B now.', 'ADS-B', ['ADS\u2010B']],
    ['a split form', 'Do the run up, then a runup.', 'runup', ['run up', 'runup']],
    ['a word typed apart', 'Before takeoff.', 'take off', ['takeoff']],
    ['no accidental join', 'These are a few.', 'area ', []],
    ['a grouped number', 'Above 14,500 feet or 145 knots.', '14500', ['14,500']],
    ['an ungrouped number', 'Squawk 1200.', '1,200', ['1200']],
    ['a possessive', 'The pilot’s kite.', "pilot's", ['pilot']],
    ['a letter beside its noun', '(b) Class B or b.', 'class b', ['Class B']],
    ['a half-typed word', 'Carry oxygen.', 'oxyg', ['oxygen']],
    ['no completion of a word that is there', 'A VOR and a vortex.', 'vor', ['VOR']],
    ['a quoted phrase alone', 'A kite in tow, a kite.', '“kites in tow”', ['kite in tow']],
    [
      'a pasted sentence',
      'A kite. Tie the kite to a post.',
      'tie the kite to',
      ['Tie the kite to'],
    ],
    ['accents', 'Near the café.', 'cafe', ['café']],
  ])('marks %s', (_name, text, query, expected) => {
    expect(marked(findHits)(text, query)).toEqual(expected);
  });

  it('gives ordered, separate ranges inside the text for any input', () => {
    const text = fc.string({ unit: fc.constantFrom(...'ab 1,-"é(*\\İ😀') });
    const property = fc.property(text, fc.oneof(text, fc.string({ unit: 'binary' })), (a, b) => {
      for (const find of [findHits, findText]) {
        let previousEnd = 0;
        for (const { start, end } of find(a, b)) {
          expect(previousEnd <= start && start < end && end <= a.length).toBe(true);
          previousEnd = end;
        }
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('findText', () => {
  it.each([
    ['any case, inside words', 'Kite kites', 'KITE', ['Kite', 'kite']],
    ['any dash', 'two\u2010way', 'two-way', ['two\u2010way']],
    ['any quote', 'the pilot’s “kite”', `pilot's "kite"`, ['pilot’s “kite”']],
    ['any space', '§\u00a09000.1\n(a)', '§ 9000.1 (a)', ['§\u00a09000.1\n(a)']],
    ['pattern characters as text', 'a.c abc \\', 'a.c', ['a.c']],
    ['nothing for blanks', 'a b', ' ', []],
  ])('finds %s', (_name, text, typed, expected) => {
    expect(marked(findText)(text, typed)).toEqual(expected);
  });
});
