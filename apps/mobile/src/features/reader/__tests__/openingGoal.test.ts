import { readBlocks } from '@avregs/edition/markup';

import { openingGoal } from '../place/openingGoal';

const blocks = readBlocks(
  '<p>No person may fly a kite.</p>\n<table><tbody><tr><td>Box</td><td>kite</td></tr></tbody></table>',
);
const hitAt = (start) => ({ start, end: start + 4 });

test('a quoted paragraph opens at its start, and not at a hit further on', () => {
  expect(openingGoal(blocks, 0, hitAt(20))).toEqual({ offset: 0 });
});

test('a quoted row opens at its hit, as does a search that names no place', () => {
  expect(openingGoal(blocks, 26, hitAt(30))).toEqual({ offset: 30, gently: true });
  expect(openingGoal(blocks, undefined, hitAt(20))).toEqual({ offset: 20, gently: true });
});
