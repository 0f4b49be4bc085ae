import { compareKeys } from './compareKeys';
import { likeness } from './likeness';
import { linesOf, type Line } from './lines';
import { wordsOf } from './normalise';

/** How far ahead to look for the line that an old one became. */
const LOOK_AHEAD = 12;
const ALIKE = 0.45;

/** An added line has no `before`, and a removed one no `after`. */
export interface LinePair {
  changed: boolean;
  before?: Line;
  after?: Line;
}

export const isRow = (line?: Line) => line?.shape === 'row' || line?.shape === 'headRow';

const layoutOf = (line?: Line) =>
  isRow(line) ? line?.cells.map((cell) => cell.columns).join() : '';

/** Within a changed stretch, sets each old line beside the new line that it became, if any. */
function pairUp(olds: Line[], news: Line[]): LinePair[] {
  const wordSets = (lines: Line[]) =>
    lines.map((line) => new Set(line.cells.flatMap(({ text }) => wordsOf(text))));
  const [oldWords, newWords] = [wordSets(olds), wordSets(news)];
  const score = (old: number, now: number) => {
    const [a, b] = [oldWords[old], newWords[now]];
    const comparable = layoutOf(olds[old]) === layoutOf(news[now]);
    return a && b && comparable ? likeness(a, b) : 0;
  };
  const ahead = Array.from({ length: LOOK_AHEAD }, (_, step) => step);

  const pairs: LinePair[] = [];
  let next = 0;
  const addUpTo = (end: number) => {
    for (; next < end; next += 1) pairs.push({ changed: true, after: news[next] });
  };
  olds.forEach((before, old) => {
    const scores = ahead.map((step) => score(old, next + step));
    const top = Math.max(...scores);
    const match = next + scores.indexOf(top);
    if (top < ALIKE || ahead.some((step) => score(old + step, match) > top)) {
      pairs.push({ changed: true, before });
      return;
    }
    addUpTo(match);
    pairs.push({ changed: true, before, after: news[next++] });
  });
  addUpTo(news.length);
  return pairs;
}

/** Lines up two versions of a section. Words are compared later, for the lines on screen. */
export function diffLines(oldHtml: string, newHtml: string): LinePair[] {
  const [olds, news] = [linesOf(oldHtml), linesOf(newHtml)];
  const keysOf = (lines: Line[]) => lines.map((line) => line.key);
  return compareKeys(keysOf(olds), keysOf(news)).flatMap(({ equal, before, after }) => {
    const [old, now] = [olds.slice(...before), news.slice(...after)];
    if (!equal) return pairUp(old, now);
    return old.map((line, index) => ({ changed: false, before: line, after: now[index] }));
  });
}
