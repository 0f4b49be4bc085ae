import fc from 'fast-check';

import { inferDepths } from '../inferDepths';

/** `*1` is italic and `=Night` a defined term. */
const markerOf = (word) => ({
  label: word.replace(/^[*=]/, ''),
  form: { '*': 'italic', '=': 'term' }[word[0]],
});
const depthsOf = (labels) => inferDepths(labels.split(' ').map(markerOf));

test.each([
  ['h 1 2 3 4 i 1 2 j', '0 1 1 1 1 0 1 1 0'],
  ['h 1 i ii', '0 1 2 2'],
  ['f i ii', '0 1 1'],
  ['h 1 2 i', '0 1 1 0'],
  ['h 1 i ii i j', '0 1 2 2 0 0'],
  ['a 1 i A *1 *i *ii *2 B ii 2 b', '0 1 2 3 4 5 5 4 3 2 1 0'],
  ['a 1 A B 2', '0 1 2 2 1'],
  ['1 2 3', '0 0 0'],
  ['y z aa bb', '0 0 0 0'],
  ['a 2 3 b', '0 1 1 0'],
  ['a =Day 1 2 =Night i ii b', '0 1 2 2 1 2 2 0'],
])('%s has depths %s', (labels, depths) => {
  expect(depthsOf(labels).join(' ')).toBe(depths);
});

test('any labels give an outline that never skips a level', () => {
  const label = fc.constantFrom(...'a b h i ii v x 0 1 2 9 A B I *1 *i =Term'.split(' '));
  const property = fc.property(fc.array(label, { minLength: 1, maxLength: 40 }), (labels) => {
    const depths = depthsOf(labels.join(' '));
    expect(depths).toHaveLength(labels.length);
    depths.forEach((depth, at) => expect(depth).toBeLessThanOrEqual((depths[at - 1] ?? -1) + 1));
  });
  fc.assert(property, { seed: 1 });
});
