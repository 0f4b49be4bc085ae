import { diffArrays } from 'diff';

/** Past this many edits an exact answer takes too long, and would not be readable either. */
const MOST_EDITS = 600;

/** Stretches that alternate between equal and different. The ends are exclusive. */
export interface KeyRun {
  equal: boolean;
  before: [start: number, end: number];
  after: [start: number, end: number];
}

type Match = [before: number, after: number];

function sharedIndexes(keys: string[], others: string[]): number[] {
  const known = new Set(others);
  return keys.flatMap((key, index) => (known.has(key) ? index : []));
}

/** A linear stand-in for the exact diff: takes the nearest match ahead, again and again. */
function greedyMatches(before: string[], after: string[]): Match[] {
  const matches: Match[] = [];
  let [old, now] = [0, 0];
  while (old < before.length && now < after.length) {
    const inserted = after.slice(now, now + MOST_EDITS).indexOf(before[old] ?? '');
    if (inserted === 0) {
      matches.push([old++, now++]);
      continue;
    }
    const deleted = before.slice(old, old + MOST_EDITS).indexOf(after[now] ?? '');
    if (inserted > 0 && (deleted < 0 || inserted <= deleted)) now += inserted;
    else old += Math.max(1, deleted);
  }
  return matches;
}

function exactMatches(before: string[], after: string[]): Match[] | undefined {
  let [old, now] = [0, 0];
  return diffArrays(before, after, { maxEditLength: MOST_EDITS })?.flatMap((part) => {
    const [oldStart, newStart] = [old, now];
    if (!part.added) old += part.count;
    if (!part.removed) now += part.count;
    if (part.added || part.removed) return [];
    return part.value.map((_, index): Match => [oldStart + index, newStart + index]);
  });
}

export function compareKeys(before: string[], after: string[]): KeyRun[] {
  // What stands on one side only can't match, and leaving it out keeps the edit count small.
  const [olds, news] = [sharedIndexes(before, after), sharedIndexes(after, before)];
  const shared = [olds.map((at) => before[at] ?? ''), news.map((at) => after[at] ?? '')] as const;
  const matches = exactMatches(...shared) ?? greedyMatches(...shared);

  const stretches: KeyRun[] = [];
  let [old, now] = [0, 0];
  const extendTo = (equal: boolean, oldEnd: number, newEnd: number) => {
    if (oldEnd === old && newEnd === now) return;
    const last = stretches.at(-1);
    if (last?.equal === equal) [last.before[1], last.after[1]] = [oldEnd, newEnd];
    else stretches.push({ equal, before: [old, oldEnd], after: [now, newEnd] });
    [old, now] = [oldEnd, newEnd];
  };
  for (const [oldMatch, newMatch] of matches) {
    extendTo(false, olds[oldMatch] ?? 0, news[newMatch] ?? 0);
    extendTo(true, old + 1, now + 1);
  }
  extendTo(false, before.length, after.length);
  return stretches;
}
