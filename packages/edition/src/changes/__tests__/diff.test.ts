import fc from 'fast-check';

import { diffSection, diffWords } from '..';
import { compareKeys } from '../compareKeys';

const body = (...texts) => texts.map((text) => `<p>${text}</p>`).join('\n');
const marked = (before, after) =>
  diffWords(before, after)
    .map((piece) => (piece.changed ? `[${piece.before}>${piece.after}]` : piece.after))
    .join('');
const summary = (before, after) =>
  diffSection(before, after, 'REG').map(({ weight, cells: [cell] }) => [
    weight !== 'none',
    cell.before?.text,
    cell.after?.text,
  ]);

test.each([
  ['stay under 1,200 feet', 'stay under 1,500 feet', 'stay under [1,200 >1,500 ]feet'],
  ['see TBL 9-3-6 now', 'see TBL 9-3-8 now', 'see TBL [9-3-6 >9-3-8 ]now'],
  ['you may fly', 'you may not fly', 'you may [>not ]fly'],
  ['two-way §901.1 by day', 'two\u2010way § 901.1 by night', 'two\u2010way § 901.1 by [day>night]'],
  ['red or green lights', 'blue or amber lights', '[red or green >blue or amber ]lights'],
])('marks whole words: %s', (before, after, expected) => {
  expect(marked(before, after)).toBe(expected);
});

test('the pieces give back both texts', () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[ab1 .,\n]{0,40}$/));
  const property = fc.property(text, text, (before, after) => {
    const pieces = diffWords(before, after);
    expect(pieces.map((piece) => piece.before).join('')).toBe(before);
    expect(pieces.map((piece) => piece.after).join('')).toBe(after);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('an inserted paragraph leaves the relabelled ones beside their old selves', () => {
  const [kites, lines, wires] = [
    'Kites fly low by day.',
    'Lines are made of twine.',
    'Keep off wires.',
  ];
  expect(
    summary(
      body(`(a) ${kites}`, `(b) ${lines}`),
      body(`(a) ${kites}`, `(b) ${wires}`, `(c) ${lines}`),
    ),
  ).toEqual([
    [false, `(a) ${kites}`, `(a) ${kites}`],
    [true, undefined, `(b) ${wires}`],
    [true, `(b) ${lines}`, `(c) ${lines}`],
  ]);
});

test('a paragraph that is only split is unchanged', () => {
  expect(
    summary(
      body('(a) Kites. (1) Fly low.', 'By day.'),
      body('(a) Kites.', '(1) Fly low.', 'By night.'),
    ),
  ).toEqual([
    [false, '(a) Kites.', '(a) Kites.'],
    [false, '(1) Fly low.', '(1) Fly low.'],
    [true, 'By day.', 'By night.'],
  ]);
});

test('a new picture under the same caption is a major change, and holds both pictures', () => {
  const figure = (name) =>
    `<figure><figcaption>Kite</figcaption><img data-figure="${name}" data-origin="${name}"></figure>`;
  const side = (hash) => ({ pictures: [{ hash }] });
  expect(diffSection(figure('a'), figure('b'), 'AIM')).toMatchObject([
    { weight: 'major', cells: [{ before: side('a'), after: side('b') }] },
  ]);
});

test('every word of both versions appears once, in order', () => {
  const texts = fc.array(fc.stringMatching(/^[ab]( [abc]){0,3}$/), { maxLength: 30 });
  const property = fc.property(texts, texts, (before, after) => {
    const lines = summary(body(...before), body(...after));
    expect(lines.flatMap(([, old]) => old ?? []).join(' ')).toBe(before.join(' '));
    expect(lines.flatMap(([, , now]) => now ?? [])).toEqual(after);
  });
  fc.assert(property, { seed: 1 });
});

test('a huge text with thousands of edits still keeps what is equal', () => {
  const before = Array.from({ length: 20_000 }, (_, index) => String(index % 5000));
  const after = before.filter((_, index) => index % 7 !== 0);
  const equal = compareKeys(before, after).filter((stretch) => stretch.equal);
  expect(equal.flatMap((stretch) => before.slice(...stretch.before))).toEqual(after);
});
