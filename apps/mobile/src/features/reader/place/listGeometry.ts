import type { FlashListRef } from '@shopify/flash-list';

import type { DrawnLine, LineBox } from '../html/drawnLines';
import type { TableSlice } from '../table/sliceTable';
import { topCellOf } from '../table/topCell';
import { edgeFor, isClear, LEAD_IN_BAR_HEIGHT, lineBelow, lineOf } from './landing';
import { indexAt } from './offsets';
import type { Goal, ReaderPlace } from './readerPlace';

/** A row of the list that holds text. The section's heading is the one row above them. */
export interface TextRow {
  slice?: TableSlice;
  start: number;
  end: number;
}

/** For each row that is drawn, the way to measure its lines. */
export type DrawnRows = Map<TextRow, () => DrawnLine[]>;

type List = Pick<
  FlashListRef<unknown>,
  | 'computeVisibleIndices'
  | 'getAbsoluteLastScrollOffset'
  | 'getChildContainerDimensions'
  | 'getLayout'
  | 'getWindowSize'
>;

/** A scroll position that stays true while the rows above are measured and change in height. */
export interface ScrollAnchor {
  index: number;
  /** How far into that row the list's top edge lies. */
  edge: number;
}

export interface RowPosition {
  index: number;
  y: number;
}

const ROW_TOP: LineBox = { top: 0, bottom: 0, passageTop: 0 };

/** A row with less than this still showing no longer counts as the one at the top. */
const SLIVER = 14;
/** So much of a row's top is blank. */
const ROW_GAP = 8;
/** With no line this near the top, a picture is there. */
const FARTHEST_TOP_LINE = 100;

/** Turns offsets into scroll positions and back, by measuring what is drawn. */
export function listGeometry(list: List, rows: TextRow[], drawn: DrawnRows, place: ReaderPlace) {
  const scrolled = list.getAbsoluteLastScrollOffset();
  const listHeight = list.getWindowSize().height;
  const boxOf = (index: number) => list.getLayout(index + 1) ?? { y: 0, height: 0 };
  const positionOf = (index: number): RowPosition => ({ index, y: boxOf(index).y });
  const bottomOf = (index: number) => boxOf(index).y + boxOf(index).height;
  const { pinnedHeights } = place.getState();
  const coverOf = ({ slice }: TextRow) =>
    Math.max(LEAD_IN_BAR_HEIGHT, (slice && pinnedHeights.get(slice.layout)) ?? 0);
  const viewportAt = (row: TextRow) => ({ height: listHeight, covered: coverOf(row) });
  const barOver = (row?: TextRow) =>
    row && (row.slice || place.leadInsAt(row.start).length > 0) ? coverOf(row) : 0;

  function indexBelow(y: number, sliver = SLIVER) {
    let index = list.computeVisibleIndices().startIndex - 1;
    while (index < rows.length - 1 && bottomOf(index) < y + sliver) index += 1;
    return Math.min(index, rows.length - 1);
  }

  function passingTable() {
    const first = [scrolled + LEAD_IN_BAR_HEIGHT - ROW_GAP, scrolled]
      .map((y) => indexBelow(y, 1))
      .find((index) => rows[index]?.slice && bottomOf(index) > scrolled);
    const row = rows[first ?? -1];
    if (first === undefined || !row) return undefined;

    const edge = scrolled + coverOf(row);
    let index = first;
    while (bottomOf(index) < edge + ROW_GAP && !rows[index]?.slice?.isLast) index += 1;
    const under = rows[index] ?? row;
    const lines = (drawn.get(under)?.() ?? [])
      .filter(({ top, bottom }) => boxOf(index).y + (top + bottom) / 2 > edge)
      .sort((a, b) => a.top - b.top);
    const top =
      under.slice &&
      topCellOf(
        under.slice,
        lines.map(({ start }) => start),
      );
    return top && { top, bottom: under.slice?.isLast ? bottomOf(index) - scrolled : Infinity };
  }

  return {
    scrolled,
    positionOf,

    /** None while the heading shows, which may grow without the list scrolling. */
    firstDrawnRow(): RowPosition | undefined {
      const { startIndex, endIndex } = list.computeVisibleIndices();
      const first = startIndex - 1;
      const found = first < 0 ? -1 : rows.slice(first, endIndex).findIndex((row) => drawn.has(row));
      return found < 0 ? undefined : positionOf(first + found);
    },

    scrollFor({ index, edge }: ScrollAnchor, height = listHeight) {
      const furthest = list.getChildContainerDimensions().height - height;
      return Math.max(0, Math.min(boxOf(index).y + edge, furthest));
    },

    /** Undefined until the goal's line can be measured. */
    anchorFor(goal: Goal): ScrollAnchor | undefined {
      const index = indexAt(rows, goal.offset);
      const row = rows[index];
      const lines = row && drawn.get(row)?.();
      if (!row || !lines) return undefined;
      const { y, height } = boxOf(index);
      const opensRow = goal.offset <= row.start;
      // A paragraph may open with a picture, and a table's slice with repeated headings.
      const wantsRowTop = opensRow && (goal.y !== undefined || !(goal.gently || row.slice));
      const line = wantsRowTop ? ROW_TOP : (lineOf(lines, goal.offset) ?? lines.at(-1));
      if (!line) return undefined;
      const rowEdges = [-barOver(row)];
      // The heading stays in view above the first paragraph.
      if (index === 0) rowEdges.unshift(-y);
      return { index, edge: Math.min(edgeFor(goal, line, rowEdges, viewportAt(row)), height) };
    },

    /** The goal as it stands on screen, if it is in plain view. */
    asItStands({ offset }: Goal): Goal | undefined {
      const index = indexAt(rows, offset);
      const row = rows[index];
      const line = row && lineOf(drawn.get(row)?.() ?? [], offset);
      const edge = scrolled - boxOf(index).y;
      if (!line || !isClear(line, edge, viewportAt(row))) return undefined;
      return { offset, y: (offset <= row.start ? 0 : line.top) - edge };
    },

    /** The first line that the lead-in bar leaves in view, and where the screen's text ends. */
    view() {
      const first = indexBelow(scrolled);
      const isBare = boxOf(first).y >= scrolled - ROW_GAP && !barOver(rows[first]);
      const table = passingTable();
      const pinned = table ? Math.min(pinnedHeights.get(table.top.layout) ?? 0, table.bottom) : 0;
      const readingY = scrolled + Math.max(pinned, isBare ? 0 : LEAD_IN_BAR_HEIGHT);
      const reached = indexBelow(readingY);
      const index = Math.max(0, reached);
      const row = rows[index];
      const { y } = boxOf(index);
      const line =
        row && y < readingY ? lineBelow(drawn.get(row)?.() ?? [], readingY - y) : undefined;
      const isInside = line && line.start > (row?.start ?? 0);
      const top =
        isInside && y + line.top - readingY < FARTHEST_TOP_LINE
          ? { offset: line.start, y: y + line.top - scrolled }
          : { offset: row?.start ?? 0, y: y - scrolled };
      const end = rows[indexBelow(scrolled + listHeight)]?.end ?? 0;
      return { top, end, isAtHeading: reached < 0, passingTable: table };
    },
  };
}
