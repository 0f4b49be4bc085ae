import { readBlocks } from '@avregs/edition/markup';

import { createReaderPlace } from '../place/readerPlace';
import { steerList } from '../place/steerList';

const SCREEN = 400;
const LINE = { height: 20, characters: 10 };
const LINES_IN_A_ROW = 30;
const ROW = LINE.height * LINES_IN_A_ROW;

const blocks = readBlocks(
  [...'abcd'].map((label) => `<p data-path="(${label})">${'x'.repeat(299)}</p>`).join('\n'),
);
const rows = blocks.map(({ start, text }) => ({ type: 'text', start, end: start + text.length }));

const linesOf = ({ start }) =>
  Array.from({ length: LINES_IN_A_ROW }, (_, line) => ({
    start: start + line * LINE.characters,
    end: start + (line + 1) * LINE.characters,
    top: line * LINE.height,
    bottom: (line + 1) * LINE.height,
    passageTop: 0,
  }));

/** A list on a phone, where a scroll and the report of a text's lines each arrive frames later. */
function openList(place) {
  const phone = { scrolled: 0, headHeight: 100, hasLines: false };
  const scrollTo = (offset) => steering.onScroll((phone.scrolled = offset), SCREEN);
  const rowAt = (y) => Math.max(0, Math.floor((y - phone.headHeight) / ROW) + 1);
  const list = {
    getAbsoluteLastScrollOffset: () => phone.scrolled,
    getWindowSize: () => ({ height: SCREEN }),
    getChildContainerDimensions: () => ({ height: phone.headHeight + rows.length * ROW }),
    getLayout: (index) =>
      index === 0
        ? { y: 0, height: phone.headHeight }
        : { y: phone.headHeight + (index - 1) * ROW, height: ROW },
    computeVisibleIndices: () => ({
      startIndex: rowAt(phone.scrolled),
      endIndex: rowAt(phone.scrolled + SCREEN),
    }),
    scrollToOffset: ({ offset }) => setTimeout(() => scrollTo(offset), 40),
  };
  const shift = (_, by) => setTimeout(() => scrollTo(phone.scrolled + by), 10);
  const onOutOfReach = jest.fn();
  const steering = steerList({
    list: { current: list },
    rows,
    place,
    shift,
    onOutOfReach,
    onInView() {},
  });
  for (const row of rows.slice(1)) {
    steering.drawnRows.set(row, () => (phone.hasLines ? linesOf(row) : []));
  }
  steering.start();
  steering.onLayout();
  setTimeout(() => (phone.hasLines = true), 150);
  jest.runAllTimers();

  function screenYOf(offset) {
    jest.runAllTimers();
    return phone.headHeight + Math.floor(offset / LINE.characters) * LINE.height - phone.scrolled;
  }
  return { phone, steering, scrollTo, screenYOf, onOutOfReach };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('waits for the lines of a tall paragraph, and holds one while the rows above change', () => {
  const place = createReaderPlace(blocks, { offset: 855 });
  const { phone, steering, screenYOf } = openList(place);
  expect(screenYOf(855)).toBe(100);
  phone.headHeight = 900;
  steering.onLayout();
  expect(screenYOf(855)).toBe(100);
  expect(place.getState()).toMatchObject({ offset: 855, path: '(c)', hasReadOn: false });
});

it('lets the user take over, keeps their text still, and a new list returns to the very spot', () => {
  const place = createReaderPlace(blocks, { offset: 600 });
  const first = openList(place);
  first.scrollTo(1007);
  first.phone.headHeight += 2000;
  first.steering.onLayout();
  expect(first.screenYOf(470)).toBe(33);
  expect(place.getState()).toMatchObject({ offset: 470, path: '(b)', hasReadOn: true });
  expect(openList(place).phone.scrolled).toBe(1007);
});

it('reveals without moving what is in plain view, and never scrolls to an estimate', () => {
  const place = createReaderPlace(blocks, { offset: 300 });
  const { screenYOf, onOutOfReach } = openList(place);
  place.reveal(350);
  expect(screenYOf(300)).toBe(0);
  place.reveal(480);
  expect(screenYOf(480)).toBe(100);
  place.reveal(20);
  expect(screenYOf(480)).toBe(100);
  expect(onOutOfReach).toHaveBeenCalledTimes(1);
});
