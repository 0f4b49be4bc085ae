import { glossary, term } from '../../../../../../tests/support/drafts';
import { toBodyHtml } from '../../../markup/toBodyHtml';
import { sectionsOf } from '../../draft';
import { linkPointers } from '../linkPointers';
import { nameItems } from '../nameItems';
import { splitTerm } from '../splitTerm';

test.each([
  ['KITE WATCH OUT (KW|-B Out)- A toy.', 'KITE WATCH OUT (KW-B Out)'],
  ['|KITE WATCH (Non- stop)- A toy.', 'KITE WATCH (Non- stop)'],
  ['|KITE SERVICE (KS) - ALASKA FSSs ONLY- A toy.', 'KITE SERVICE (KS) - ALASKA FSSs ONLY'],
])('a term ends neither in brackets nor before its qualifier: %s', (marked, expected) => {
  const text = marked.replace('|', '');
  const split = splitTerm(text, marked.indexOf('|'));
  expect([split.term, text.slice(split.definitionStart)]).toEqual([expected, 'A toy.']);
});

const item = (text) => ({ kind: 'paragraph', depth: 0, label: [{ text: 'a.' }], runs: [{ text }] });

function targetsOf(heading, pointer) {
  const { root } = glossary('2025-01-01', [
    term(heading, pointer),
    term('KITE ZONE (KZ)', 'Of three kinds:', item('CLASS B- Busy.'), item('KZ (D)- Distant.')),
    term('WIND [ICAO]', 'Moving air.', item('Ground Wind. Low.'), item('It blows, at times. Yes.')),
    term('PREFERRED KITE LINES', 'Strong ones.'),
  ]);
  const entries = sectionsOf(root);
  entries.forEach(({ blocks }) => nameItems(blocks));
  linkPointers(entries);
  const html = toBodyHtml(entries.find((entry) => entry.heading === heading).blocks);
  return Array.from(html.matchAll(/PCG:([^"]*)/g), (match) => match[1]);
}

test.each([
  ['CLASS B ZONE', '(See KITE ZONE.)', ['KITE ZONE (KZ)#CLASS B']],
  ['KZ', '(See KITE ZONE.)', ['KITE ZONE (KZ)']],
  ['BREEZE', '(See ICAO term GROUND WIND.)', ['WIND [ICAO]#Ground Wind']],
  ['STRING', '(See PREFFERED KITE LINES.)', ['PREFERRED KITE LINES']],
  ['STRING', '(See KITE FLYING ZONE.)', ['KITE ZONE (KZ)']],
  ['BOTH', '(See KITE ZONE and PREFERRED KITE LINE.)', ['KITE ZONE (KZ)', 'PREFERRED KITE LINES']],
  ['GONE', '(See SUPER KITE ZONE.)', []],
])('%s %s', (heading, pointer, expected) => {
  expect(targetsOf(heading, pointer)).toEqual(expected);
});
