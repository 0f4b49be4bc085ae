import fc from 'fast-check';

import { closestPath, findCitations, findOtherDocuments, writeOutDictation } from '..';

const citationsIn = (typed) => findCitations(writeOutDictation(typed));

function likeliest(typed) {
  const readings = citationsIn(typed)[0]?.readings ?? [];
  const reading = readings.find(({ sectionId }) => !/\.\d+[a-z]+$/.test(sectionId));
  if (!reading?.sectionId) return reading?.exhibit ?? reading?.tocId;
  return [reading.sectionId, ...reading.labels].join(' ');
}

const FORMS = {
  '14CFR-91.103': `§91.103 | § 91.103. | "91.103" | 14cfr91.103 | part 91.103 | 91 103 | 91,103
    | 91 point 103 | ninety one point one oh three | ninety-one dot one hundred and three
    | part 91 section 103 | section 103 of part 91 | part 91, § 91.103 | FAR/AIM 91.103
    | title 14 section 91.103 | 14CFR-91.103 | part 91 103 | (91.103) | 91.103's list
    | under 91.103 a pilot must | 91.103 i.e. preflight`,
  '14CFR-61.57 c': `far 61.57(c) | 61.57(c), | 61.57(c)? | 61.57(c | 61.57c | 61.57 c | 61.57 charlie
    | what does 61.57(c) say | 61.57(c) holds | paragraph (c) of 61.57 | 61.57, paragraph c
    | 61.57 c 6 approaches | 61.57(c) and (d) | 61.57 open paren c close paren`,
  '14CFR-61.57 c 1 ii': `14 C.F.R. § 61.57(c)(1)(ii) | 61.57c1ii | 61.57.c.1.ii | 61.57 c one ii`,
  '14CFR-61.57': '61.57 night | 61.57 90 days | 61 57 night | 61.57 (pic)',
  '14CFR-119.1': '119.1 exceptions',
  '14CFR-121.5': 'far 121.5 frequency',
  '14CFR-91.27': '§§ 91.27–91.99',
  '14CFR-1250.103-1': '1250.103-1',
  '49CFR-830.5':
    '49 CFR 830.5 | 49cfr830.5 | title 49 § 830.5 | forty nine cfr eight thirty point five',
  'AIM-5-1-1': `5-1-1 | 5–1–1 | 5.1.1 | AIM § 5-1-1 | AIM-5-1-1 | AIM 5 1 1 | aim5-1-1 | 5 dash 1 dash 1
    | five dash one dash one | aim five one one | aim chapter 5 section 1 paragraph 1
    | paragraph 5-1-1 of the AIM | 5-1-1 briefing`,
  'AIM-7-1-28 a': 'aim 7-1-28a | 7-1-28(a) | aim 7-1-28 a.',
  'AIM-Section-5-1': 'aim 5-1 | 5-1 | chapter 5 section 1 | section 1 of chapter 5',
  'AIM-Chapter-7': 'aim chapter 7 | aim 7 | aim ch. 7 | aim chapter seven',
  'AIM-App3': 'aim appendix 3 | appendix 3 of the aim',
  'FIG-4-3-2': 'fig 4-3-2 | AIM Figure 4-3-2 | fig. 4.3.2 | figure four dash three dash two',
  'TBL-4-3-1': 'tbl 4-3-1 | see table 4-3-1.',
  '14CFR-Part-91': `part 91 | FAR Part 91 | title 14 part 91 | part ninety one | pt.91 | 14 cfr 91
    | part 91 1-2-3 rule | under part 91, 12,500 feet | part 91 100 hour`,
  '14CFR-Part-121': 'part one twenty one | 121',
  '14CFR-Part-91-B': 'subpart B part 91 | part 91, subpart b | subpart bravo of 14 CFR part 91',
  '14CFR-43-AppA': 'part 43 appendix A | appendix A to part 43 | 43 app a | appendix a 43',
  '14CFR-43-AppA c': `part 43 appendix a (c) | appendix A(c) of part 43 | 43 appx a c
    | paragraph (c) of appendix A to part 43 | appendix a part 43 paragraph c`,
  '14CFR-91-AppD 3': `appendix d section 3 part 91 | section 3 of appendix D of part 91
    | part 91 app. D, sec. 3 | 91 appendix d 3`,
  '14CFR-135-AppG g 135 2 1': 'G135.2.1 | part 135 appendix g section G135.2.1',
  '14CFR-*-SFAR73 2 b': 'sfar 73 2(b) | SFAR No. 73 section 2(b)',
  '14CFR-117-TableB': 'part 117 table b | table B to part 117',
};

it.each(
  Object.entries(FORMS).flatMap(([named, forms]) =>
    forms.split('|').map((typed) => [typed.trim(), named]),
  ),
)('reads %s as %s', (typed, named) => {
  expect(likeliest(typed)).toBe(named);
});

it.each(
  `135 rest | 1-2-3 rule | rule 1-2-3 for alternates | 3-2-1 rule | monitor 121.5 | 121.5 MHz
  | call the tower on 119.1 | set the altimeter to 29.92 | approach at 1.3 vso | I have 43.5 hours
  | how far 1.5 miles | fly above 12,500 feet | squawk 7700 now | costs $61.50 | 1.5g turn
  | AC 61-65 | ac 43.13-1b | JO 7110.65 | 47 CFR 87.18 | one point of contact | apply 2 times
  | aim 500 feet | ntsb 10 days`
    .split('|')
    .map((typed) => typed.trim()),
)('finds no citation in %s', (typed) => {
  expect(citationsIn(typed)).toEqual([]);
});

const anyOf = (...choices) => fc.constantFrom(...choices);
const before = anyOf('', 'what does ', '(', '"', 'see: ', 'night, ', 'is it in “');
const after = anyOf('', '?', ',', '.', ')', '"', ' say', ' pic', '; night', '!!', ' - solo');

it('keeps a rule and its paragraph amid any words and punctuation', () => {
  const property = fc.property(
    fc.tuple(before, after),
    anyOf('', '§', '§ ', 'FAR ', 'far', '14 CFR ', '14cfr', 'sec. ', 'part ', '14 CFR part '),
    fc.integer({ min: 39, max: 1399 }),
    fc.integer({ min: 1, max: 9999 }),
    anyOf('(b)(2)', 'b2', ' (B) (2)', '.b.2', ' paragraph (b)(2)'),
    ([opening, ending], lead, part, number, labels) => {
      const typed = `${opening}${lead}${part}.${number}${labels}${ending}`;
      expect(likeliest(typed)).toBe(`14CFR-${part}.${number} b 2`);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('reads the elements of an appendix citation in any order', () => {
  const elements = ['part 91', 'appendix G', 'section 2', 'paragraph (b)(1)'];
  const property = fc.property(
    fc.tuple(before, after),
    fc.shuffledSubarray(elements, { minLength: elements.length }),
    anyOf(' ', ', ', ' of '),
    ([opening, ending], order, joint) => {
      expect(likeliest(opening + order.join(joint) + ending)).toBe('14CFR-91-AppG 2 b 1');
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('writes out a number that is dictated digit by digit, and leaves other numbers in words', () => {
  const names = 'zero one two three four five six seven eight niner'.split(' ');
  const spoken = (number) => [...String(number)].map((digit) => names[digit]).join(' ');
  const numbers = fc.integer({ min: 1, max: 1399 });
  const property = fc.property(numbers, numbers, (part, number) => {
    expect(writeOutDictation(`two way ${spoken(part)} point ${spoken(number)} radio`)).toBe(
      `two way ${part}.${number} radio`,
    );
  });
  fc.assert(property, { seed: 1 });
});

it('gives stretches that lie apart and within any text', () => {
  const pieces = `91 . - ( ) a c ii § aim far part appendix section fig sfar point one İ 😀`.split(
    ' ',
  );
  const property = fc.property(fc.array(anyOf(' ', ' ', ...pieces), { maxLength: 40 }), (all) => {
    const text = all.join('');
    const edges = findCitations(text).flatMap(({ start, end }) => [start, end]);
    expect([...edges, text.length]).toEqual([...edges, text.length].sort((a, b) => a - b));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it.each([
  ['is AC 61-65H current', 'AC 61-65H', 'advisory circulars'],
  ['advisory circular 150/5300-13', 'advisory circular 150/5300-13', 'advisory circulars'],
  ['FAA Order JO 7110.65AA says', 'FAA Order JO 7110.65AA', 'FAA orders'],
  ['8900.1', '8900.1', 'FAA orders'],
  ['49 U.S.C. § 44809(a)', '49 U.S.C. § 44809(a)', 'the U.S. Code'],
  ['47 cfr 87', '47 cfr 87', 'that title of the CFR'],
  ['tso-c129a gps', 'tso-c129a', 'technical standard orders'],
])('knows that %s names something not held', (typed, name, kind) => {
  const found = findOtherDocuments(typed).map((one) => [typed.slice(one.start, one.end), one.kind]);
  expect(found).toEqual([[name, kind]]);
});

it('finds the deepest paragraph that the labels lead through', () => {
  const paths = ['(a)', '(a)(1)', '(a)(1)(i)(A)', 'c3(a)', '(Section 3)(b)'];
  const found = (labels) => Object.values(closestPath(paths, labels.split(' ')));
  expect(found('a 1 i a')).toEqual(['(a)(1)(i)(A)', true]);
  expect(found('a 9')).toEqual(['(a)', false]);
  expect(found('z')).toEqual([undefined, false]);
  expect(found('c 3 a')).toEqual(['c3(a)', true]);
  expect(found('3 b')).toEqual(['(Section 3)(b)', true]);
});
