import fc from 'fast-check';

import { toBodyHtml } from '../../../apps/backend/src/markup/toBodyHtml';
import { paragraph } from '../../support/drafts';
import { readBlocks } from '@avregs/edition/markup';
import { cutLeadIn, cutTo, cutToSentences } from '../../../packages/edition/src/search/cuts';
import { quoteAt } from '../../../packages/edition/src/search/quote';
import { excerptOf } from '../../../packages/edition/src/search/snippet';

function quote(body, words) {
  const blocks = readBlocks(toBodyHtml(body));
  const plain = blocks.map(({ text }) => text).join('\n');
  const { path, offset, snippet } = quoteAt(blocks, plain.indexOf(words));
  return { path, opensAt: plain.slice(offset, offset + 12), lines: snippet.text.split('\n') };
}

const item = (text, depth, path) => paragraph(text, { depth, path });
const cells = (row, isHeader) => row.split('|').map((text) => ({ runs: [{ text }], isHeader }));
const table = (head, ...rows) => ({
  ...{ kind: 'table', depth: 0, caption: [], foot: [] },
  head: [cells(head, true)],
  body: rows.map((row) => cells(row)),
});
const FILLER = 'The reel turns freely on its spindle in every kind of weather. '.repeat(8);

it('quotes an item under its lead-ins, and marks the items passed over', () => {
  const body = [
    item('(a) No person may fly a kite—', 0, '(a)'),
    item(`(1) ${FILLER}Or`, 1, '(a)(1)'),
    item('(2) At night, unless it has:', 1, '(a)(2)'),
    item('(i) A lamp; and', 2, '(a)(2)(i)'),
    item('(ii) A bell.', 2, '(a)(2)(ii)'),
    item('(b) Darts are free.', 0, '(b)'),
  ];
  const lines = [
    '(a) No person may fly a kite— …',
    '(2) At night, unless it has:',
    '(i) A lamp; and',
    '(ii) A bell.',
  ];
  expect(quote(body, '(2)')).toEqual({ path: '(a)(2)', opensAt: '(2) At night', lines });
  expect(quote(body, '(ii)')).toEqual({ path: '(a)(2)(ii)', opensAt: '(ii) A bell.', lines });
});

it('quotes whole sentences of a long paragraph, with its subject and its exception', () => {
  const text = `(a) Tails. ${FILLER}A tail is red. ${FILLER}${FILLER}This does not apply indoors.`;
  const { opensAt, lines } = quote([paragraph(text)], 'A tail');
  expect(opensAt).toBe('A tail is re');
  expect(lines[0]).toMatch(
    /^\(a\) Tails\. … A tail is red\. .*weather\. … This does not apply indoors\.$/,
  );
});

it('gives a row of a table its headings, and an excerpt no value without them', () => {
  const narrow = table('Kite|Line', 'Box|20 m', 'Delta|30 m');
  expect(quote([narrow], 'Delta').lines).toEqual(['Kite\tLine', '…', 'Delta\t30 m']);
  const wide = table('Kite|Line|Tail|Wind', 'Box|20 m|1 m|8 kt', 'Delta|30 m|2 m|5 kt');
  expect(quote([wide], 'Delta').lines.join()).toBe('…,Kite: Delta,Line: 30 m,Tail: 2 m,Wind: 5 kt');
  expect(excerptOf('Delta\t30 m\t2 m').text).toBe('Delta …');
});

it('passes over editorial and source notes', () => {
  const body = [
    paragraph('Link to an amendment.', { apparatus: 'pending' }),
    paragraph('Kites are welcome.'),
    paragraph('[Doc. No. 1]', { apparatus: 'source' }),
  ];
  for (const words of ['Link', 'Doc'])
    expect(quote(body, words).lines).toEqual(['Kites are welcome.']);
});

it('never cuts a reservation, or a word in two, and marks every cut', () => {
  const word = fc.constantFrom(
    ...'not No unless except kite Spindles reel, line; fly. (a) 1,200'.split(' '),
  );
  const text = fc.array(fc.oneof(word, fc.constant('tethered aloft in any wind')), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  const reservations = (some) => some.match(/\b(?:not|no|unless|except)\b/gi);
  const property = fc.property(
    text,
    fc.nat(600),
    fc.nat(200),
    fc.boolean(),
    (words, from, length, isNearest) => {
      const whole = words.join(' ');
      const wanted = { start: from % whole.length, end: (from % whole.length) + length + 1 };
      for (const cut of [
        cutTo(whole, [wanted]),
        cutToSentences(whole, wanted),
        cutLeadIn(whole, isNearest, length),
      ]) {
        expect(reservations(cut)).toEqual(reservations(whole));
        expect(whole).toMatch(
          new RegExp(`^${cut.replace(/[().]/g, '\\$&').replaceAll('…', '.+')}$`),
        );
      }
    },
  );
  fc.assert(property, { seed: 1 });
});
