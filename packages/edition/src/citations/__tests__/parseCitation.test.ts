import fc from 'fast-check';

import { closestPath, parseCitation } from '..';

function likeliest(typed) {
  const [citation] = parseCitation(typed);
  const section = citation?.sections.at(-1);
  return section ? [section.id, ...section.labels].join(' ') : citation?.tocId;
}

it.each([
  ['§91.103', '14CFR-91.103'],
  ['§ 91.103.', '14CFR-91.103'],
  ['far 61.57(c)', '14CFR-61.57 c'],
  ['14 CFR 91.205b', '14CFR-91.205 b'],
  ['14 C.F.R. § 61.57(c)(1)(ii)', '14CFR-61.57 c 1 ii'],
  ['14cfr91.3', '14CFR-91.3'],
  ['part 91.3', '14CFR-91.3'],
  ['91 155', '14CFR-91.155'],
  ['91,103', '14CFR-91.103'],
  ['61.57 c 1', '14CFR-61.57 c 1'],
  ['61.57(c', '14CFR-61.57 c'],
  ['§§ 91.27–91.99', '14CFR-91.27'],
  ['5-1-1', 'AIM-5-1-1'],
  ['5–1–1', 'AIM-5-1-1'],
  ['5.1.1', 'AIM-5-1-1'],
  ['11-4-2', 'AIM-11-4-2'],
  ['aim 7-1-28a', 'AIM-7-1-28 a'],
  ['AIM 4 3 13', 'AIM-4-3-13'],
  ['aim 5-1', 'AIM-Section-5-1'],
  ['aim chapter 7', 'AIM-Chapter-7'],
  ['aim appendix 3', 'AIM-App3'],
  ['part 61', '14CFR-Part-61'],
  ['FAR Part 107', '14CFR-Part-107'],
  ['part 61 subpart e', '14CFR-Part-61-E'],
  ['part 43 appendix D', '14CFR-43-AppD'],
  ['appendix A to part 43', '14CFR-43-AppA'],
  ['135 rest', undefined],
  ['91.205 night', undefined],
  ['1-2-3 rule', undefined],
])('reads %s as %s', (typed, expected) => {
  expect(likeliest(typed)).toBe(expected);
});

it('reads any way of writing a rule and its paragraph as the same citation', () => {
  const property = fc.property(
    fc.constantFrom('', '§', '§ ', 'FAR ', 'far', '14 CFR ', '14cfr', 'sec. ', 'part '),
    fc.integer({ min: 13, max: 1399 }),
    fc.constantFrom('.', ',', ' '),
    fc.integer({ min: 1, max: 9999 }),
    fc.constantFrom('(b)(2)', 'b2', ' b 2', ' (B) (2)'),
    (lead, part, point, number, labels) => {
      expect(likeliest(lead + part + point + number + labels)).toBe(`14CFR-${part}.${number} b 2`);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('finds the deepest paragraph that the labels lead through', () => {
  const paths = ['(a)', '(a)(1)', '(a)(1)(i)', '(a)(1)(i)(A)', '(b)'];
  expect(closestPath(paths, ['a', '1', 'i', 'a'])).toBe('(a)(1)(i)(A)');
  expect(closestPath(paths, ['a', '9'])).toBe('(a)');
  expect(closestPath(paths, ['z'])).toBeUndefined();
  expect(closestPath(['c', 'c3', 'c3(a)'], ['c', '3', 'a'])).toBe('c3(a)');
});
