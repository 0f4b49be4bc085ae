import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

import { useRouteState } from '../../navigation/panes';
import type { DiffRow } from './diffRows';

/** A change is brought to this far below the top, which leaves its lead-in in view. */
const LEAD_IN = 72;

/** Steps through a diff's changes, and keeps count of them while the user scrolls. */
export function useChangeSteps(rows: DiffRow[]) {
  const list = useRef<FlashListRef<DiffRow>>(null);
  const stops = rows.flatMap((row, index) =>
    row.type === 'entry' && row.opensChange ? index : [],
  );
  // It starts before the first change, which may be out of view.
  const [current, setCurrent] = useRouteState('change', () => -1);
  // Near the end a step can't bring its change to the top, so only the user's scrolling recounts.
  const isByHand = useRef(false);
  const takeOver = () => (isByHand.current = true);

  function goTo(step: number) {
    const index = stops[step];
    if (index === undefined) return;
    isByHand.current = false;
    setCurrent(step);
    void list.current?.scrollToIndex({ index, viewOffset: -LEAD_IN, animated: false });
  }

  function onScroll() {
    const view = list.current;
    if (!view || !isByHand.current) return;
    const line = view.getAbsoluteLastScrollOffset() - view.getFirstItemOffset() + LEAD_IN;
    setCurrent(stops.filter((index) => (view.getLayout(index)?.y ?? Infinity) <= line).length - 1);
  }

  const listProps = {
    ref: list,
    onScroll,
    onScrollBeginDrag: takeOver,
    overrideProps: { onWheel: takeOver, onTouchMove: takeOver },
    onLoad: () => goTo(current),
  };
  return { listProps, count: stops.length, current, goTo };
}
