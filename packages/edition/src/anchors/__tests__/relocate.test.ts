import fc from 'fast-check';

import { anchorAt } from '..';
import { foldText } from '../foldedText';
import { relocate } from '../relocate';

/** Both texts mark the highlight with brackets; the second has none if it must be orphaned. */
function moved(markedBefore, markedAfter, { knowsOldText = true } = {}) {
  const [before, after] = [markedBefore, markedAfter].map((text) => text.replace(/[[\]]/g, ''));
  const start = markedBefore.indexOf('[');
  const anchor = { ...anchorAt(before, start, markedBefore.indexOf(']') - 1), start };
  const span = relocate(anchor, knowsOldText ? foldText(before) : undefined, foldText(after));
  return span
    ? `${after.slice(0, span.start)}[${after.slice(span.start, span.end)}]${after.slice(span.end)}`
    : after;
}

test.each([
  ['a new dash and spacing', 'Use [two-way § 901.1] radio.', 'Use  [two\u2010way §901.1] radio.'],
  ['new surroundings', 'Always [keep clear] of wires.', 'Fliers [keep clear], come what may.'],
  ['a quote across paragraphs', 'One [end.\nNext] start.', 'Zero.\nOne [end.\nNext] start.'],
  ['white space at its edges', 'Fly[ low ]now.', 'Do. Fly[ low ]now.'],
  [
    'a twin that appears above',
    'At night [fly low] always.',
    'By day fly low too. At night [fly low] always.',
  ],
  [
    'a twin that goes',
    'By day fly low too. At night [fly low] always.',
    'At night [fly low] always.',
  ],
  [
    'its own rewording, beside a twin',
    'By day fly low too. At night [fly low] always.',
    'By day fly low too. At night land.',
  ],
  ['a number that grows', 'Under [1,000 feet] only.', 'Under 11,000 feet only.'],
  ['a number that gains a decimal', 'Within [1] mile.', 'Within 1.5 miles.'],
  ['a word that is negated', 'If [able] to land.', 'If unable to land.'],
  ['part of a word', 'Un[able] to land.', 'When un[able] to land.'],
])('%s', (_, before, after) => {
  expect(moved(before, after)).toBe(after);
});

test('among identical rows it keeps its place in their order', () => {
  const rows = 'Yes\tNo\n'.repeat(400);
  const table = `${rows}[Yes]\tNo\n${rows}`;
  expect(moved(table, `New.\n${table}`)).toBe(`New.\n${table}`);
});

test('without the old text it takes matching context, never a lone twin', () => {
  const shared = 'a long run of words that both paragraphs have in common, word for word, and then';
  const [first, second] = ['Day', 'Night'].map((word) => `${word}: ${shared} fly low by ${word}.`);
  const before = `${first}\n${second.replace('fly low', '[fly low]')}`;
  expect(moved(before, `Intro.\n${before}`, { knowsOldText: false })).toBe(`Intro.\n${before}`);
  expect(moved(before, first, { knowsOldText: false })).toBe(first);
});

test.each([true, false])(
  'a paragraph added above or below moves nothing (old text: %s)',
  (knowsOldText) => {
    const words = fc.array(fc.constantFrom('fly', 'low', 'kite', '1,000', 'a-b'), {
      maxLength: 25,
    });
    const property = fc.property(
      words,
      words,
      words,
      words,
      fc.boolean(),
      (left, quote, right, added, above) => {
        const text = ['Start', ...left, `[${['fly', ...quote].join(' ')}]`, ...right, 'End'].join(
          ' ',
        );
        const after = above ? `${added.join(' ')}.\n${text}` : `${text}\n${added.join(' ')}.`;
        expect(moved(text, after, { knowsOldText })).toBe(after);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  },
);
