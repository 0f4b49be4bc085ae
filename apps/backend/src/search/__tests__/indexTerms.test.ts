import { readBlocks, toPlainText } from '@avregs/edition/markup';

import { paragraph } from '../../../../../tests/support/drafts';
import { toBodyHtml } from '../../markup/toBodyHtml';
import { textEntries } from '../entries';
import { parseIndexTerms } from '../indexTerms';
import { passagesOf } from '../passages';

it('puts each term at its place in a renumbered section, and reports places that have gone', () => {
  const long = `(b) ${'Let the line out slowly. '.repeat(13)}Then tie off the line.`;
  const html = toBodyHtml([paragraph('(a) Tie off the tail.'), paragraph(long)]);
  const [blocks, plain] = [readBlocks(html), toPlainText(html)];
  const passages = passagesOf(blocks);
  const section = { id: 'AIM-90-1-3', heading: 'Launching', blocks, plain, passages };
  const written = parseIndexTerms('kites.txt', [
    '= AIM-90-1-2 | Launching | 3',
    '* | getting airborne',
    '(b) | how fast to unreel | paying out',
    '(b) @ tie off | when to knot it',
    '',
    '(z) | lost label',
    '@ no such words | lost words',
  ]);
  const reports = [];
  const [{ use, phrases }] = textEntries([section], [], written, (line) => reports.push(line));
  const placeOf = (term) => {
    const start = passages[phrases.find(({ text }) => text === term).passage]?.[2];
    return start && plain.slice(start, start + 8);
  };

  expect(use).toBe(3);
  expect(['paying out', 'when to knot it', 'getting airborne', 'lost label'].map(placeOf)).toEqual([
    '(b) Let ',
    'Then tie',
    undefined,
    undefined,
  ]);
  expect(reports).toEqual([
    expect.stringContaining('AIM-90-1-3 (z)'),
    expect.stringContaining('"no such words"'),
  ]);
});

it.each([
  [['(a) | early'], /line 1: Terms must follow/],
  [['= 14CFR-901.1 | Kites.', '(a) | | two'], /line 2: A field is missing/],
  [['= 14CFR-901.1 | Kites. | 7'], /1, 2 or 3/],
  [['= 901.1 | Kites.'], /No book has ids/],
])('names the file and line of a fault in %j', (lines, message) => {
  expect(() => parseIndexTerms('kites.txt', lines)).toThrow(message);
});
