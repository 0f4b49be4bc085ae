import fc from 'fast-check';

import { isReady, nextUnstudied, percentOf, topicRows } from '../progress';

const section = (id, topic, studied = 0) => ({ id, citation: id, heading: id, topic, studied });

test('the percentage is rounded down, and only a finished track is ready', () => {
  const tallies = fc
    .integer({ min: 1, max: 500 })
    .chain((total) => fc.record({ total: fc.constant(total), studied: fc.nat(total) }));
  fc.assert(
    fc.property(tallies, ({ studied, total }) => {
      expect(percentOf({ studied, total })).toBe(Number((BigInt(studied) * 100n) / BigInt(total)));
      expect(isReady({ studied, total })).toBe(studied === total);
    }),
    { seed: 1, examples: [[{ studied: 29, total: 100 }], [{ studied: 399, total: 400 }]] },
  );
});

test('a track with no sections is at 0% and not ready', () => {
  expect(percentOf({ studied: 0, total: 0 })).toBe(0);
  expect(isReady({ studied: 0, total: 0 })).toBe(false);
});

test('a topic is listed once even if its rows are apart, and Continue follows the list', () => {
  const [a, b, c] = [section('a', 'Kites', 1), section('b', 'Strings'), section('c', 'Kites')];
  const rows = topicRows([a, b, c]);
  expect(rows).toEqual([
    { topic: 'Kites', studied: 1, total: 2 },
    a,
    c,
    { topic: 'Strings', studied: 0, total: 1 },
    b,
  ]);
  expect(nextUnstudied(rows)).toBe(c);
});
