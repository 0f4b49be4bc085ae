import { isRow, type LinePair } from '@avregs/edition/changes';

/** A table scrolls sideways in groups of this many rows. */
const TABLE_GROUP = 20;

/** `start` is the place of its first line among all the lines. */
export type DiffRow = { start: number } & (
  | { type: 'line'; pair: LinePair }
  | { type: 'table'; pairs: LinePair[] }
  | { type: 'fold'; count: number }
);

export const lineOf = (pair: LinePair) => pair.after ?? pair.before;

/** Changed lines, with what they are read by: neighbours, parent paragraphs and column heads. */
function linesInView(pairs: LinePair[]): boolean[] {
  const inView = pairs.map((_, at) => [-1, 0, 1].some((step) => pairs[at + step]?.changed));
  let wantsHeads = false;
  let depthBelow = 0;
  for (const [at, pair] of [...pairs.entries()].reverse()) {
    const line = lineOf(pair);
    if (!line) continue;
    const isParent = line.shape === 'text' && line.depth < depthBelow;
    if (isParent || pair.changed) depthBelow = line.depth;
    wantsHeads = isRow(line) && (wantsHeads || pair.changed);
    if (isParent || (wantsHeads && line.shape === 'headRow')) inView[at] = true;
  }
  return inView;
}

/** `unfolded` holds the `start` of each fold that the user has opened. */
export function diffRows(pairs: LinePair[], unfolded: readonly number[]): DiffRow[] {
  const inView = linesInView(pairs);
  const rows: DiffRow[] = [];
  let isOpen = false;
  pairs.forEach((pair, start) => {
    isOpen = !inView[start] && (isOpen || unfolded.includes(start));
    const last = rows.at(-1);
    if (!inView[start] && !isOpen) {
      if (last?.type === 'fold') last.count += 1;
      else rows.push({ type: 'fold', start, count: 1 });
    } else if (!isRow(lineOf(pair))) rows.push({ type: 'line', start, pair });
    else if (last?.type === 'table' && last.pairs.length < TABLE_GROUP) last.pairs.push(pair);
    else rows.push({ type: 'table', start, pairs: [pair] });
  });
  return rows;
}
