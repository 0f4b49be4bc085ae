import type { DrawnLine, LineBox } from '../html/drawnLines';
import type { Goal } from './readerPlace';

/** The bar lies over the top of the list. */
export const LEAD_IN_BAR_HEIGHT = 32;

/** A goal stays in this share of the list's height, which a keyboard leaves free. */
const CLEAR_SHARE = 0.5;
const ABOVE_A_PASSAGE = 12;

const topmost = (lines: DrawnLine[]) =>
  [...lines].sort((a, b) => Math.round(a.top - b.top) || a.start - b.start)[0];

/** The line that shows `offset`, or else the next text, since a blank cell or a picture has none. */
export function lineOf(lines: DrawnLine[], offset: number): DrawnLine | undefined {
  const next = Math.min(...lines.filter(({ end }) => end > offset).map(({ start }) => start));
  const sought = Math.max(offset, next);
  const showing = lines.filter(({ start, end }) => start <= sought && sought < end);
  return showing.find(({ repeated }) => !repeated) ?? topmost(showing);
}

/** The first line that lies mostly below `y`. */
export const lineBelow = (lines: DrawnLine[], y: number) =>
  topmost(lines.filter(({ top, bottom, repeated }) => !repeated && (top + bottom) / 2 > y));

/** The list's height, and how much of its top may lie under a bar. */
export interface Viewport {
  height: number;
  covered: number;
}

/** Whether `line` is in plain view when the list's top edge is at `edge` of the line's row. */
export const isClear = (line: LineBox, edge: number, { height, covered }: Viewport) =>
  line.top - edge >= covered && line.bottom - edge <= height * CLEAR_SHARE;

/**
 * Where in its row the list's top edge belongs for `line` to show. `rowEdges` are the ones that show
 * the row from its start, best first.
 */
export function edgeFor(goal: Goal, line: LineBox, rowEdges: number[], viewport: Viewport) {
  const clearHeight = viewport.height * CLEAR_SHARE;
  if (goal.y !== undefined) return line.top - Math.min(goal.y, clearHeight);
  const headroom = viewport.covered + ABOVE_A_PASSAGE;
  const aboveLine = line.top - Math.max(headroom, clearHeight / 2);
  const abovePassage = line.passageTop - headroom;
  const edges = [...rowEdges, goal.gently ? Math.min(abovePassage, aboveLine) : abovePassage];
  return edges.find((edge) => line.bottom - edge <= clearHeight) ?? aboveLine;
}
