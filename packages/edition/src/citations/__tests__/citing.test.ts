import { abridgedCitation, commonPath, fullCitation } from '../citing';

test.each([
  ['§ 91.303', '', '14 CFR § 91.303'],
  ['§ 1.1', '(Night)', '14 CFR § 1.1 (Night)'],
  ['49 CFR § 830.5', '(a)(4)', '49 CFR § 830.5(a)(4)'],
  ['Part 43, Appendix A', '(c)(11)', '14 CFR Part 43, Appendix A (c)(11)'],
  ['Part 61, SFAR 73', '(2)(b)', '14 CFR Part 61, SFAR 73 (2)(b)'],
  ['Part 91, Appendix G', '(Section 3)(a)(1)', '14 CFR Part 91, Appendix G, Section 3(a)(1)'],
  ['Part 25, Appendix F', '(Part II)(a)', '14 CFR Part 25, Appendix F, Part II(a)'],
  [
    'Part 121, Appendix A',
    '(First-aid Kits)(1)',
    '14 CFR Part 121, Appendix A, First-aid Kits (1)',
  ],
])('%s at "%s" is cited as %s', (citation, path, expected) => {
  expect(fullCitation({ book: 'REG', citation, heading: '' }, path)).toBe(expected);
});

test("the title bar abridges an appendix's name to keep its paragraph", () => {
  const appendix = { book: 'REG', citation: 'Part 91, Appendix G', heading: '' };
  expect(abridgedCitation(appendix, '')).toBe('Part 91, Appendix G');
  expect(abridgedCitation(appendix, '(Section 2)(a)')).toBe('91 App. G § 2(a)');
});

test('a selection is cited by the deepest paragraph that holds it all', () => {
  expect(commonPath('(Section 3)(a)(1)', '(Section 3)(b)')).toBe('(Section 3)');
  expect(commonPath('(Kite zone (KZ))(1)', '(Kite zone (KZ))(2)')).toBe('(Kite zone (KZ))');
  expect(commonPath('c3(a)', 'd')).toBe('');
});
