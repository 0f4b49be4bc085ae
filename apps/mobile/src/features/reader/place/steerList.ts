import type { FlashListRef } from '@shopify/flash-list';

import { listGeometry, type Anchor, type DrawnRows, type TextRow } from './listGeometry';
import { indexAt } from './offsets';
import type { Goal, ReaderPlace } from './readerPlace';

/** On phones `requestAnimationFrame` is a timer of no length, and need not wait for a frame. */
const FRAME_MS = 16;
const STEADY_FRAMES = 3;
const MOST_FRAMES = 40;
/** Scroll positions are rounded to pixels. */
const TOLERANCE = 1.5;

interface Setup<Row> {
  list: { current: FlashListRef<Row> | null };
  rows: TextRow[];
  place: ReaderPlace;
  onArrival(): void;
  /** The goal's row is not drawn, so the list knows only an estimate of its position. */
  onOutOfReach(): void;
}

/** Keeps a list and its place in step: the list follows a goal, and the place follows the user. */
export function steerList<Row>({ list, rows, place, onArrival, onOutOfReach }: Setup<Row>) {
  const drawnRows: DrawnRows = new Map();
  const measure = () => list.current && listGeometry(list.current, rows, drawnRows, place);

  let held = place.getState().wayBack;
  let anchor: Anchor | undefined;
  let nextFrame: ReturnType<typeof setTimeout> | undefined;
  let lastScrolled = 0;
  let travelled = 0;

  function pause() {
    clearTimeout(nextFrame);
    nextFrame = undefined;
  }

  function letGo() {
    pause();
    held = anchor = undefined;
    onArrival();
  }

  function report() {
    const geometry = measure();
    if (!geometry) return;
    const { top, end, isAtHeading, passingTable } = geometry.view();
    const shown = { start: top.offset, end };
    lastScrolled = geometry.scrolled;
    if (held) return place.setState({ shown, passingTable });
    place.setState({
      shown,
      passingTable,
      offset: top.offset,
      path: isAtHeading ? '' : place.pathAt(top.offset),
      goal: undefined,
      wayBack: geometry.scrolled > 0 ? top : undefined,
    });
  }

  /** Scrolling takes effect later, and draws rows that move the goal, so it takes some frames. */
  function settle(frame = 0, steady = 0) {
    pause();
    const geometry = measure();
    if (!geometry || !held) return;
    anchor = geometry.anchorFor(held) ?? anchor;
    const offset = geometry.scrollFor(anchor ?? { index: indexAt(rows, held.offset), edge: 0 });
    const isThere = Math.abs(offset - geometry.scrolled) <= TOLERANCE;
    if (!isThere) list.current?.scrollToOffset({ offset, animated: false });
    const hasArrived = isThere && !!anchor;
    if (frame < MOST_FRAMES && !(hasArrived && steady >= STEADY_FRAMES)) {
      const again = () => settle(frame + 1, hasArrived ? steady + 1 : 0);
      nextFrame = setTimeout(again, frame === 0 ? 0 : FRAME_MS);
    }
    if (hasArrived || frame === MOST_FRAMES) {
      report();
      onArrival();
    }
  }

  function follow(goal: Goal) {
    const row = rows[indexAt(rows, goal.offset)];
    if (!row || !drawnRows.has(row)) return onOutOfReach();
    held = (goal.gently && measure()?.asItStands(goal)) || goal;
    anchor = undefined;
    place.setState({ wayBack: held });
    settle();
  }

  return {
    drawnRows,
    letGo,

    start() {
      const unsubscribe = place.subscribe(({ goal, pinnedHeights }, before) => {
        if (goal && goal !== before.goal) follow(goal);
        else if (pinnedHeights !== before.pinnedHeights) (held ? settle : report)();
      });
      return () => {
        unsubscribe();
        pause();
      };
    },

    onLayout() {
      if (held) settle();
      else if (!place.getState().shown) report();
    },

    onScroll(scrolled: number, listHeight: number) {
      if (nextFrame !== undefined) return;
      const expected = anchor && measure()?.scrollFor(anchor, listHeight);
      if (expected !== undefined && Math.abs(expected - scrolled) <= TOLERANCE) return;
      travelled += Math.abs(scrolled - lastScrolled);
      letGo();
      report();
      if (travelled > listHeight / 2) place.setState({ hasReadOn: true });
    },
  };
}
