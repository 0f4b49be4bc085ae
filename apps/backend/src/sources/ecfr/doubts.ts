import type { Marker } from './inferDepths';
import { readingsOf } from './numbering';

/** A marker at the depth that was inferred for it. */
export interface NestedMarker extends Marker {
  depth: number;
}

export const isFirstLabel = (label: string) =>
  readingsOf(label).some(({ ordinal }) => ordinal === 1);

/** How far the label counts on from the one before it; 0 or less if it doesn't. */
function stepBetween(earlier: Marker, later: Marker): number {
  if (later.form === 'term') return 1;
  const steps = readingsOf(earlier.through ?? earlier.label).flatMap((from) =>
    readingsOf(later.label)
      .filter(({ series, ordinal }) => series === from.series && ordinal > from.ordinal)
      .map(({ ordinal }) => ordinal - from.ordinal),
  );
  return steps.length > 0 ? Math.min(...steps) : 0;
}

/** A lone `(i)` may as well be a stray letter as the first numeral. */
const isStray = (item: NestedMarker, next?: NestedMarker) =>
  readingsOf(item.label).length > 1 && (next?.depth ?? -1) < item.depth;

const opensSurely = (item: NestedMarker, next?: NestedMarker) =>
  item.form === 'term' || (isFirstLabel(item.label) && !isStray(item, next));

/** `A.` outranks `(3)`, so unless announced it may as well follow that list as stand inside it. */
const outranks = (item: NestedMarker, parent?: NestedMarker) =>
  item.form === 'dotted' && !!parent && !parent.form && item.follows !== 'leadIn';

/** For each item, whether the numbering around it leaves its place in doubt. */
export function findDoubts(items: NestedMarker[]): boolean[] {
  const doubts: boolean[] = [];
  /** The index of the last item of each open list. */
  const open: number[] = [];
  items.forEach((item, index) => {
    const [parent = -1, sibling = -1] = [open[item.depth - 1], open[item.depth]];
    const before = items[sibling];
    const step = before ? stepBetween(before, item) : Number(opensSurely(item, items[index + 1]));
    // What a missing label should have opened stands under the label before it.
    if (step > 1) doubts.fill(true, sibling + 1);
    // Only unlabelled text tells these two lists apart.
    if (before && step === 0 && item.follows === 'text') doubts.fill(true, parent + 1);
    if (!before && outranks(item, items[parent])) doubts[parent] = true;
    doubts.push(step === 0 || !!doubts[parent] || !!doubts[sibling]);
    open.splice(item.depth, Infinity, index);
  });
  return doubts;
}
