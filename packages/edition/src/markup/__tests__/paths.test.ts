import { exhibitName, exhibitPath, owningPaths, stepsOf } from '..';

test("an exhibit's path is one step, and reads as its caption does", () => {
  const path = exhibitPath('FIG', '90-3-2');
  expect(stepsOf(path)).toEqual([path]);
  expect(exhibitName(path)).toBe('FIG 90-3-2');
  expect(exhibitName('c3(a)')).toBeUndefined();
});

test('the text after an exhibit is still its paragraph’s', () => {
  const blocks = [
    { depth: 0, path: 'a' },
    { depth: 1, path: 'a1' },
    { depth: 1, path: 'TBL-90-1-1' },
    { depth: 1 },
    { depth: 0, path: 'FIG-90-1-1', closesList: true },
    { depth: 0 },
  ];
  expect(owningPaths(blocks)).toEqual(['a', 'a1', 'TBL-90-1-1', 'a1', 'FIG-90-1-1', '']);
});
