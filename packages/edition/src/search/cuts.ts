import { sentencesOf } from '../markup';
import type { TextRange } from './ranges';

export const CUT_MARK = '…';

/** Words that turn a sentence's meaning round, or limit it. */
const RESERVATION = /\b(?:not|no(?!\. ?\d)|nor|never|cannot|unless|except)\b/i;
const CLAUSE_END = /[;:] |, (?!\d)|—|[a-z)]{2}\. (?=[A-Z])/g;
/** A cut that saves less than this is not worth its mark. */
const LEAST_CUT = 40;
/** The least that a lead-in keeps of its start and of its end. */
const LEAD_IN = 40;

export const lengthOf = (lines: string[]) => lines.reduce((sum, line) => sum + line.length + 1, 0);

const hasReservation = (text: string) => RESERVATION.test(text);

function clausesOf(text: string): TextRange[] {
  const ends = [...text.matchAll(CLAUSE_END)].map(({ 0: gap, index }) => index + gap.length);
  return [0, ...ends]
    .map((start, index) => ({ start, end: ends[index] ?? text.length }))
    .filter(({ start, end }) => start < end);
}

function wholeWords(text: string, { start, end }: TextRange): TextRange {
  const last = Math.max(0, Math.min(end, text.length) - 1);
  return { start: text.lastIndexOf(' ', start) + 1, end: last + text.slice(last).search(/\s|$/) };
}

/** The `wanted` parts of `text` and every clause that has a reservation, with the cuts marked. */
export function cutTo(text: string, wanted: TextRange[]): string {
  const clauses = hasReservation(text) ? clausesOf(text) : [];
  const reserved = clauses.filter(({ start, end }) => hasReservation(text.slice(start, end)));
  const ranges = [...wanted, ...reserved].map((range) => wholeWords(text, range));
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

/** Whole sentences: a short first one, those that `wanted` touches, and any with a reservation. */
export function cutToSentences(text: string, wanted: TextRange): string {
  const isKept = ({ start, end }: TextRange) =>
    (start === 0 && end <= 2 * LEAD_IN) ||
    (start < wanted.end && end > wanted.start) ||
    hasReservation(text.slice(start, end));
  return cutTo(text, sentencesOf(text).filter(isKept));
}

/** A lead-in's first words and `spare` more characters, and the clauses by which it runs on. */
export function cutLeadIn(text: string, isNearest: boolean, spare: number): string {
  const clauses = clausesOf(text);
  const subjectEnd = Math.min(sentencesOf(text)[0]?.end ?? 0, LEAD_IN + spare);
  const isReserved = hasReservation(text);
  const runsOn = (isNearest || isReserved) && /[^.)]$/.test(text);
  // Half a clause, joined to a later one, could say what the text does not.
  if (!runsOn && !isReserved && (clauses[0]?.end ?? 0) > 2 * LEAD_IN) {
    return cutTo(text, [{ start: 0, end: subjectEnd }]);
  }
  const isKept = ({ start, end }: TextRange) =>
    start === 0 || end <= subjectEnd + 1 || (runsOn && end > text.length - LEAD_IN);
  return cutTo(text, clauses.filter(isKept));
}
