import fc from 'fast-check';

import { anchorAt } from '..';
import { carrier } from '../carry';
import { follower, recogniser } from '../relocate';

const plain = (marked) => marked.replace(/[[\]{}]/g, '');
const spanIn = (marked) => ({ start: marked.indexOf('['), end: marked.indexOf(']') - 1 });

function mark(text, span) {
  if (!span) return text;
  const [open, close] = span.isReworded ? '{}' : '[]';
  return (
    text.slice(0, span.start) +
    open +
    text.slice(span.start, span.end) +
    close +
    text.slice(span.end)
  );
}

/** Brackets mark the highlight, and braces one whose sentence changed. An orphan has neither. */
function moved(markedBefore, markedAfter, { knowsOldText = true } = {}) {
  const [before, after, span] = [plain(markedBefore), plain(markedAfter), spanIn(markedBefore)];
  const anchor = { ...anchorAt(before, span.start, span.end), ...span };
  return mark(
    after,
    knowsOldText ? follower(before, after).follow(span) : recogniser(after)(anchor),
  );
}

test.each([
  ['a new dash and spacing', 'Use [two-way § 901.1] radio.', 'Use  [two\u2010way §901.1] radio.'],
  ['a reworded sentence', 'Always [keep clear] of wires.', 'Always {keep clear} of tall trees.'],
  ['a "not" before it', 'You may [fly at night].', 'You may not {fly at night}.'],
  ['an exception after it', '[Fly only by day.]', '{Fly only by day} unless lit.'],
  [
    'a change in the next sentence',
    'Always [keep clear]. Land by six.',
    'Always [keep clear]. Land by ten.',
  ],
  [
    'its words in an unrelated sentence',
    'Always [keep clear] of wires.',
    'Drains keep clear when they are swept each week.',
  ],
  [
    'its sentence moving to another paragraph',
    'Look up. Always [keep clear] of wires.\nLand soon.',
    'Look up.\nLand soon. Always [keep clear] of wires.',
  ],
  [
    'a new label',
    '[3. Tail. It steadies a kite.]',
    '3. Line. It holds a kite.\n[4. Tail. It steadies a kite.]',
  ],
  [
    'its old label going to a twin',
    'By day:\n[(1) Lamps.]\nAt night:\n(2) Lamps.',
    'By day:\n(1) Flags.\n[(2) Lamps.]\nAt night:\n(1) Lamps.',
  ],
  [
    'new capitals and hyphens',
    'See [Part 901 on non-rigid kites].',
    'See [part 901 on nonrigid kites].',
  ],
  ['a fraction that loses its gap', 'Within [1 1/2] miles.', 'Within 11/2 miles.'],
  ['a minus sign that goes', 'Stop [at -5 degrees] or so.', 'Stop at 5 degrees or so.'],
  ['a quote across paragraphs', 'One [end.\nNext] start.', 'Zero.\nOne [end.\nNext] start.'],
  ['white space at its edges', 'Fly[ low ]now.', 'Look. Fly[ low ]now.'],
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
  ['a space that is dropped', 'Fly [low only] when it is calm.', 'Fly [low only]when it is calm.'],
  ['a number that joins its fraction', '[Within 1] 1/2 miles of it.', 'Within 11/2 miles of it.'],
  ['a word that is negated', 'If [able] to land.', 'If unable to land.'],
  ['part of a word', 'Un[able] to land.', 'When un{able} to land.'],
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

test('without the old text it follows a new label, and notices a new ending', () => {
  const [opening, options] = [
    'Kites are flown from open ground, well away from roads.',
    { knowsOldText: false },
  ];
  const relabelled = `${opening}\n[(c) Tails must be red.]`;
  expect(moved(`${opening}\n[(b) Tails must be red.]`, relabelled, options)).toBe(relabelled);
  const reworded = `${opening} {Tails must} be blue.`;
  expect(moved(`${opening} [Tails must] be red.`, reworded, options)).toBe(reworded);
});

test('a span is carried over words that we supplied', () => {
  const [before, after] = [
    'See [Limits\n\t\nDay\t1 mile] here',
    'See [Limits\nTime\tRange\nDay\t1 mile] here',
  ];
  expect(mark(plain(after), carrier(plain(before), plain(after))(spanIn(before)))).toBe(after);
});
