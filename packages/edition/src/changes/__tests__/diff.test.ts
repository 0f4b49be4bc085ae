import fc from 'fast-check';

import { diffLines, diffWords } from '..';
import { compareKeys } from '../compareKeys';

const body = (...texts) => texts.map((text) => `<p>${text}</p>`).join('\n');
const table = (...rows) =>
  `<table><caption>Limits</caption><tbody>${rows.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`).join('')}</tbody></table>`;
const marked = (before, after) =>
  diffWords(before, after)
    .map((piece) => (piece.changed ? `[${piece.before}>${piece.after}]` : piece.after))
    .join('');
const textOf = (line) => line?.cells.map(({ text }) => text).join('|');
const summary = (before, after) =>
  diffLines(before, after).map((pair) => [pair.changed, textOf(pair.before), textOf(pair.after)]);

test.each([
  ['stay under 1,200 feet', 'stay under 1,500 feet', 'stay under [1,200 >1,500 ]feet'],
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

test('a table is compared row by row and keeps its empty cells', () => {
  expect(
    summary(
      table(['Day', '', '1 mile'], ['Night', '', '3 miles']),
      table(['Day', '', '1 mile'], ['Night', '', '5 miles']),
    ),
  ).toEqual([
    [false, 'Limits', 'Limits'],
    [false, 'Day||1 mile', 'Day||1 mile'],
    [true, 'Night||3 miles', 'Night||5 miles'],
  ]);
});

test('a cell that spans rows stands in each of them', () => {
  const rows = '<tr><td rowspan="2">Kite</td><td>Day</td></tr><tr><td>Night</td></tr>';
  expect(summary('', `<table><tbody>${rows}</tbody></table>`).map(([, , after]) => after)).toEqual([
    'Kite|Day',
    'Kite|Night',
  ]);
});

test('every line of both versions appears once, in order', () => {
  const texts = fc.array(fc.stringMatching(/^[ab]( [abc]){0,3}$/), { maxLength: 30 });
  const property = fc.property(texts, texts, (before, after) => {
    const pairs = diffLines(body(...before), body(...after));
    expect(pairs.flatMap((pair) => textOf(pair.before) ?? [])).toEqual(before);
    expect(pairs.flatMap((pair) => textOf(pair.after) ?? [])).toEqual(after);
  });
  fc.assert(property, { seed: 1 });
});

test('a huge text with thousands of edits still keeps what is equal', () => {
  const before = Array.from({ length: 20_000 }, (_, index) => String(index % 5000));
  const after = before.filter((_, index) => index % 7 !== 0);
  const equal = compareKeys(before, after).filter((stretch) => stretch.equal);
  expect(equal.flatMap((stretch) => before.slice(...stretch.before))).toEqual(after);
});
