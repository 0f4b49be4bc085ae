import { sentencesOf } from '../markup';
import type { TextRange } from './ranges';

export const CUT_MARK = '…';

/** Words that turn a sentence's meaning round, or limit it. */
const RESERVATION = /\b(?:not|no|nor|never|cannot|unless|except|notwithstanding)\b/gi;
/** How much of its clause a reservation keeps on either side. */
const CLAUSE = { before: 30, after: 50 };
/** A cut that saves less than this is not worth its mark. */
const LEAST_CUT = 20;

/** Widens a range to whole words. */
function wholeWords(text: string, { start, end }: TextRange): TextRange {
  const rest = text.slice(end).search(/\s|$/);
  return {
    start: start > 0 ? text.lastIndexOf(' ', start) + 1 : 0,
    end: Math.min(text.length, end + rest),
  };
}

function reservationsIn(text: string): TextRange[] {
  return [...text.matchAll(RESERVATION)].map(({ index }) => {
    const before = /[^,;:—]*$/.exec(text.slice(Math.max(0, index - CLAUSE.before), index));
    const after = text.slice(index, index + CLAUSE.after).search(/[,;:] |$/);
    return { start: index - (before?.[0].trimStart().length ?? 0), end: index + after };
  });
}

/** The `wanted` parts of `text` with its cuts marked. What is cut never holds a reservation. */
export function cutTo(text: string, wanted: TextRange[]): string {
  const ranges = [...wanted, ...reservationsIn(text)].map((range) => wholeWords(text, range));
  let [shown, reached] = ['', 0];
  for (const { start, end } of ranges.sort((a, b) => a.start - b.start)) {
    if (end <= reached) continue;
    const isCut = start - reached >= LEAST_CUT;
    shown += isCut ? ` ${CUT_MARK} ${text.slice(start, end)}` : text.slice(reached, end);
    reached = end;
  }
  const isCut = text.length - reached >= LEAST_CUT;
  return (shown + (isCut ? ` ${CUT_MARK}` : text.slice(reached))).trim();
}

/** The sentences that `wanted` touches, and every other that has a reservation, each of them whole. */
export function cutToSentences(text: string, wanted: TextRange): string {
  const isKept = ({ start, end }: TextRange) =>
    (start < wanted.end && end > wanted.start) || text.slice(start, end).search(RESERVATION) >= 0;
  return cutTo(text, sentencesOf(text).filter(isKept));
}
