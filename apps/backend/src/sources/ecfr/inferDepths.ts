import { readingsOf, type Series } from './numbering';

/** What opens a paragraph, with the little of its surroundings that bears on its depth. */
export interface Marker {
  /** Without its brackets or full stop: `a`, `iv`. For a definition, the term. */
  label: string;
  form?: 'italic' | 'dotted' | 'term';
  /** The last label of a range such as `(c)-(e)`. */
  through?: string;
  /** Written in the same source paragraph as the marker before it. */
  isRunIn?: boolean;
  /** What stands before it: words that announce a list, a subheading, or unlabelled text. */
  follows?: 'leadIn' | 'heading' | 'text';
}

/** The last item of an open list. */
interface Level {
  series: Series | 'term';
  form: Marker['form'];
  ordinal: number;
  isOnlyItem: boolean;
}

interface Outline {
  open: Level[];
  cost: number;
  previous?: Outline;
}

/** What each departure from regular numbering counts against a reading of the whole section. */
const COST = {
  listOfOne: 1,
  leadInWithoutList: 1.5,
  unusualSeries: 2,
  seriesInsideItself: 3,
  changeOfTypeface: 2,
  restartAfterText: 2,
  restart: 5,
  repeatedLabel: 5,
  skippedLabels: 5,
  eachSkippedLabel: 0.1,
  backwards: 9,
  runInThatIsNoChild: 20,
  /** Breaks ties in favour of the shallower reading. */
  eachLevel: 0.001,
};

/** (a)(1)(i)(A)(1)(i); older rules put italic letters under the numerals. */
const USUAL_CHILDREN: Record<Series | 'top', Series[]> = {
  top: ['letter'],
  letter: ['number'],
  number: ['roman'],
  roman: ['capital', 'letter'],
  capital: ['number'],
  capitalRoman: ['capital'],
};

const MAX_DEPTH = 9;
const OUTLINES_KEPT = 8;

const skipCost = (skipped: number) =>
  skipped === 0 ? 0 : COST.skippedLabels + Math.min(skipped, 40) * COST.eachSkippedLabel;

const closingCost = (closed: Level[]) =>
  closed.filter((level) => level.isOnlyItem && level.series !== 'term').length * COST.listOfOne;

/** The cost of `item` opening a list under the open levels. */
function childCost(open: Level[], item: Level): number {
  if (item.series === 'term') return 0;
  const parent = open.at(-1);
  // A definition's list starts afresh, and appendices with dotted labels follow no one order.
  const scope = open.slice(open.findLastIndex((level) => level.series === 'term') + 1);
  const isUsual =
    parent?.series === 'term' ||
    [parent?.form, item.form].includes('dotted') ||
    USUAL_CHILDREN[parent?.series ?? 'top'].includes(item.series);
  const isOpen = scope.some(({ series, form }) => series === item.series && form === item.form);
  return (
    skipCost(Math.abs(item.ordinal - 1)) +
    (isUsual ? 0 : COST.unusualSeries) +
    (isOpen ? COST.seriesInsideItself : 0)
  );
}

/** The cost of `item` following `last` in one list; Infinity if they can't share a list. */
function siblingCost(last: Level, item: Level, marker: Marker): number {
  if (last.series !== item.series || (last.form === 'dotted') !== (item.form === 'dotted')) {
    return Infinity;
  }
  if (item.series === 'term') return 0;
  const typeface = last.form === item.form ? 0 : COST.changeOfTypeface;
  if (item.ordinal > last.ordinal) return typeface + skipCost(item.ordinal - last.ordinal - 1);
  if (item.ordinal === 1) return typeface + (marker.follows ? COST.restartAfterText : COST.restart);
  return typeface + (item.ordinal === last.ordinal ? COST.repeatedLabel : COST.backwards);
}

function itemsOf({ label, form }: Marker): Level[] {
  const readings = form === 'term' ? [{ series: form, ordinal: 1 }] : readingsOf(label);
  return readings.map((reading) => ({ ...reading, form, isOnlyItem: true }));
}

/** Every place that the marker could take in the outline. */
function extend(outline: Outline, marker: Marker, item: Level): Outline[] {
  const { open } = outline;
  const rangeEnd = readingsOf(marker.through ?? '').find(({ series }) => series === item.series);
  const placed = (depth: number, ownCost: number, isOnlyItem: boolean): Outline => {
    const isChild = depth === open.length;
    const cost =
      ownCost +
      closingCost(open.slice(isOnlyItem ? depth : depth + 1)) +
      (marker.isRunIn && !isChild ? COST.runInThatIsNoChild : 0) +
      (marker.follows === 'leadIn' && !isChild ? COST.leadInWithoutList : 0) +
      depth * COST.eachLevel;
    const level = { ...item, ...rangeEnd, isOnlyItem: isOnlyItem && !rangeEnd };
    return { open: [...open.slice(0, depth), level], cost: outline.cost + cost, previous: outline };
  };

  const options = open.map((last, depth) => placed(depth, siblingCost(last, item, marker), false));
  const depth = Math.min(open.length, MAX_DEPTH);
  const isNextTerm = item.series === 'term' && open.some(({ series }) => series === 'term');
  if (!isNextTerm) options.push(placed(depth, childCost(open.slice(0, depth), item), true));
  if (marker.follows === 'heading') options.push(placed(0, skipCost(item.ordinal - 1), true));
  return options.filter(({ cost }) => cost < Infinity);
}

function cheapest(outlines: Outline[]): Outline[] {
  const kept = new Map<string, Outline>();
  for (const outline of outlines.sort((a, b) => a.cost - b.cost)) {
    const key = outline.open.map((level) => level.series + level.form + level.ordinal).join();
    if (!kept.has(key)) kept.set(key, outline);
    if (kept.size === OUTLINES_KEPT) break;
  }
  return [...kept.values()];
}

/**
 * The depth of each marker, from 0. eCFR's paragraphs are all siblings, so nesting is the reading
 * of the labels that departs least from regular numbering. Every label must have a reading.
 */
export function inferDepths(markers: Marker[]): number[] {
  let outlines: Outline[] = [{ open: [], cost: 0 }];
  for (const marker of markers) {
    const items = itemsOf(marker);
    outlines = cheapest(
      outlines.flatMap((outline) => items.flatMap((item) => extend(outline, marker, item))),
    );
  }
  const finalCost = ({ cost, open }: Outline) => cost + closingCost(open);
  const depths: number[] = [];
  let outline = outlines.sort((a, b) => finalCost(a) - finalCost(b))[0];
  for (; outline?.previous; outline = outline.previous) depths.push(outline.open.length - 1);
  return depths.reverse();
}
