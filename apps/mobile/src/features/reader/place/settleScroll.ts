import type { FlashListRef } from '@shopify/flash-list';

const STEADY_FRAMES = 3;
const MOST_FRAMES = 60;

/**
 * Scrolls to a place that keeps moving: a row's position is only an estimate until the rows above
 * it have been drawn. Returns a function that gives up, for when the user takes over.
 */
export function settleScroll<Row>(list: FlashListRef<Row>, wantedY: () => number): () => void {
  let request = 0;
  let last = '';
  let steady = 0;

  const correct = (frame: number) => {
    const offset = wantedY();
    const actual = list.getAbsoluteLastScrollOffset();
    if (Math.abs(offset - actual) > 1) list.scrollToOffset({ offset, animated: false });
    const now = `${offset}/${actual}`;
    steady = now === last ? steady + 1 : 0;
    last = now;
    if (steady < STEADY_FRAMES && frame < MOST_FRAMES) {
      request = requestAnimationFrame(() => correct(frame + 1));
    }
  };
  correct(0);
  return () => cancelAnimationFrame(request);
}
