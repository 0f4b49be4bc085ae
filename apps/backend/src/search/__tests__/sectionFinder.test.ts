import { sectionFinder } from '../sectionFinder';

const find = sectionFinder(
  Object.entries({
    '14CFR-901.1': 'Kite lines: Strength and length.',
    '14CFR-901.2': '[Reserved]',
    '14CFR-901.3': 'Fees.',
    'AIM-90-1-1': 'General',
    'AIM-90-1-2': 'Launching in Gusts',
    'AIM-90-1-3': 'Landing a Box Kite Safely',
    'AIM-90-1-4': 'Class C Kites',
    'AIM-90-2-1': 'General',
    'AIM-90-2-2': 'Night Reels',
  }).map(([id, heading]) => ({ id, heading })),
);

it.each([
  ['an unchanged paragraph', 'AIM-90-2-1', 'General', 'AIM-90-2-1'],
  ['a renumbered paragraph', 'AIM-90-1-3', 'Launching in Gusts', 'AIM-90-1-2'],
  ['a paragraph moved to another section', 'AIM-90-1-9', 'Night Reels', 'AIM-90-2-2'],
  ['a reworded heading', 'AIM-90-1-3', 'Landing a Box Kite', 'AIM-90-1-3'],
  ['nothing for a reused number', 'AIM-90-1-2', 'Tail Lengths', undefined],
  ['nothing for a namesake', 'AIM-90-1-4', 'Class B Kites', undefined],
  ['nothing for a common heading that has gone', 'AIM-90-3-1', 'General', undefined],
  ['a rule with a longer heading', '14CFR-901.1', 'Kite lines.', '14CFR-901.1'],
  ['nothing for a reserved rule', '14CFR-901.2', 'Reserved kites.', undefined],
  ['nothing for a rule on a new subject', '14CFR-901.3', 'Night flying.', undefined],
])('finds %s', (_name, id, heading, expected) => {
  expect(find({ id, heading })).toBe(expected);
});
