import type { FlashListRef } from '@shopify/flash-list';

import {
  listGeometry,
  type ScrollAnchor,
  type DrawnRows,
  type RowPosition,
  type TextRow,
} from './listGeometry';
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
  /** Moves the scroll position along with rows that have just moved. */
  shift(from: number, by: number): void;
  /** The goal is on screen, or the user has taken over, so the list may be seen. */
  onInView(): void;
  /** The goal's row is not drawn, so the list knows only an estimate of its position. */
  onOutOfReach(): void;
}

/** Keeps a list and its place in step: the list follows a goal, and the place follows the user. */
export function steerList<Row>({ list, rows, place, shift, onInView, onOutOfReach }: Setup<Row>) {
  const drawnRows: DrawnRows = new Map();
  const measure = () => list.current && listGeometry(list.current, rows, drawnRows, place);

  let held = place.getState().wayBack;
  let anchor: ScrollAnchor | undefined;
  /** The row that must not move on screen, and where in the list it last was. */
  let stillRow: RowPosition | undefined;
  let nextFrame: ReturnType<typeof setTimeout> | undefined;
  /** The scroll position last reported or asked for. */
  let position = 0;
  let travelled = 0;

  function pause() {
    clearTimeout(nextFrame);
    nextFrame = undefined;
  }

  function letGo() {
    pause();
    held = anchor = undefined;
    onInView();
  }

  function report() {
    const geometry = measure();
    if (!geometry) return;
    const { top, end, isAtHeading, passingTable } = geometry.view();
    const shown = { start: top.offset, end };
    if (held) return place.setState({ shown, passingTable });
    stillRow = geometry.firstDrawnRow();
    place.setState({
      shown,
      passingTable,
      offset: top.offset,
      path: isAtHeading ? '' : place.pathAt(top.offset),
      goal: undefined,
      wayBack: geometry.scrolled > 0 ? top : undefined,
    });
  }

  /** A scroll takes effect later, as a phone's lines are reported later, so it takes some frames. */
  function settle(frame = 0, steady = 0) {
    pause();
    const geometry = measure();
    if (!geometry || !held) return;
    const index = indexAt(rows, held.offset);
    anchor = geometry.anchorFor(held) ?? anchor;
    stillRow = geometry.positionOf(index);
    position = geometry.scrollFor(anchor ?? { index, edge: 0 });
    const isThere = frame > 0 && Math.abs(position - geometry.scrolled) <= TOLERANCE;
    if (!isThere) list.current?.scrollToOffset({ offset: position, animated: false });
    const hasArrived = isThere && !!anchor;
    const isOver = frame === MOST_FRAMES || (hasArrived && steady === STEADY_FRAMES);
    if (!isOver) nextFrame = setTimeout(settle, FRAME_MS, frame + 1, hasArrived ? steady + 1 : 0);
    if (anchor || isOver) onInView();
    if (hasArrived || isOver) report();
  }

  function follow(goal: Goal) {
    const row = rows[indexAt(rows, goal.offset)];
    if (!row || !drawnRows.has(row)) return onOutOfReach();
    held = (goal.gently && measure()?.asItStands(goal)) || goal;
    anchor = undefined;
    place.setState({ wayBack: held });
    settle();
  }

  /** Makes up for rows above that have been measured since they were estimated. */
  function keepStill() {
    const before = stillRow;
    stillRow = before && measure()?.positionOf(before.index);
    if (!before || !stillRow || stillRow.y === before.y) return;
    shift(position, stillRow.y - before.y);
    position += stillRow.y - before.y;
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
      keepStill();
      if (!place.getState().wayBack) report();
      if (!held) return;
      pause();
      // The shift must take effect first. In a new list, so must FlashList's timers for its first scroll.
      nextFrame = setTimeout(settle, anchor ? STEADY_FRAMES * FRAME_MS : 0, anchor ? 1 : 0);
    },

    onScroll(scrolled: number, listHeight: number) {
      const expected = anchor && measure()?.scrollFor(anchor, listHeight);
      if (expected !== undefined && Math.abs(expected - scrolled) <= TOLERANCE) return report();
      if (nextFrame !== undefined) return;
      travelled += Math.abs(scrolled - position);
      position = scrolled;
      letGo();
      report();
      if (travelled > listHeight / 2) place.setState({ hasReadOn: true });
    },
  };
}
