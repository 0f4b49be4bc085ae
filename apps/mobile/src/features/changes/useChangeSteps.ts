import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

import { useRouteState } from '../../navigation/panes';
import type { DiffRow } from './diffRows';

/** A change is brought to this far below the top, which leaves its lead-in in view. */
const LEAD_IN = 72;
const SLACK = 8;

/** Steps through a diff's changes, and keeps count of them while the user scrolls. */
export function useChangeSteps(rows: DiffRow[]) {
  const list = useRef<FlashListRef<DiffRow>>(null);
  const stops = rows.flatMap((row, index) =>
    row.type === 'entry' && row.opensChange ? index : [],
  );
  const [current, setCurrent] = useRouteState('change', () => 0);
  /** Where the last step left the list, or `moving` until it has. */
  const stepped = useRef<number | 'moving'>(0);

  async function goTo(step: number) {
    const index = stops[step];
    if (index === undefined) return;
    setCurrent(step);
    stepped.current = 'moving';
    await list.current?.scrollToIndex({ index, viewOffset: -LEAD_IN, animated: false });
    stepped.current = list.current?.getAbsoluteLastScrollOffset() ?? 0;
  }

  function onScroll() {
    const view = list.current;
    if (!view || stepped.current === 'moving') return;
    const offset = view.getAbsoluteLastScrollOffset();
    // Near the end a step can't bring its change to the top, and still counts.
    if (Math.abs(offset - stepped.current) < SLACK) return;
    stepped.current = -Infinity;
    const line = offset - view.getFirstItemOffset() + LEAD_IN + SLACK;
    const passed = stops.filter((index) => (view.getLayout(index)?.y ?? Infinity) <= line);
    setCurrent(Math.max(0, passed.length - 1));
  }

  const onLoad = () => void (current > 0 && goTo(current));
  return { listProps: { ref: list, onScroll, onLoad }, count: stops.length, current, goTo };
}
