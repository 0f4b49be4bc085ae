import { LONGEST_CONTEXT, WEAK_CONTEXT, type Anchor } from './anchorAt';
import { fold, occurrencesOf, type FoldedText, type Occurrence, type Span } from './foldedText';

/** An anchor with the offset at which it last stood. */
export interface Placed extends Anchor {
  start: number;
}

/** A place in a folded text, of which only the surroundings matter. */
interface Surroundings {
  folded: string;
  at: number;
}

/** How many characters agree, reading outwards from two places that hold a quote of `length`. */
function agreement(a: Surroundings, b: Surroundings, length: number) {
  const run = (from: number, step: number) => {
    let count = 0;
    for (let offset = from; count < LONGEST_CONTEXT; offset += step, count += 1) {
      const character = a.folded[a.at + offset];
      if (character === undefined || character !== b.folded[b.at + offset]) break;
    }
    return count;
  };
  const [before, after] = [run(-1, -1), run(length, 1)];
  return { before, after, total: before + after };
}

function best(options: Occurrence[], score: (option: Occurrence) => number): Occurrence[] {
  const scores = options.map(score);
  const top = scores.reduce((a, b) => Math.max(a, b), 0);
  return options.filter((_, index) => scores[index] === top);
}

const runsOnBefore = (text: string) => /(?:[A-Za-z0-9]|\d[.,])$/.test(text.slice(-2));
const runsOnAfter = (text: string) => /^(?:[A-Za-z0-9]|[.,]\d)/.test(text);

/** "1,000 feet" is not to be found inside "11,000 feet", nor "able" inside "unable". */
function keepsItsEdges(anchor: Anchor, { text }: FoldedText, { start, end }: Span): boolean {
  const grewBefore =
    /^[A-Za-z0-9]/.test(anchor.quote) &&
    !runsOnBefore(anchor.textBefore) &&
    runsOnBefore(text.slice(Math.max(0, start - 2), start));
  const grewAfter =
    /[A-Za-z0-9]$/.test(anchor.quote) &&
    !runsOnAfter(anchor.textAfter) &&
    runsOnAfter(text.slice(end, end + 2));
  return !grewBefore && !grewAfter;
}

function placesOf(anchor: Anchor, text: FoldedText): Occurrence[] {
  return occurrencesOf(fold(anchor.quote), text).filter((place) =>
    keepsItsEdges(anchor, text, place),
  );
}

/** With the old text at hand: two places are one when each is the other's best match. */
function follow(anchor: Placed, from: FoldedText, to: FoldedText): Span | undefined {
  const { length } = fold(anchor.quote);
  const [olds, news] = [placesOf(anchor, from), placesOf(anchor, to)];
  const own = olds.find(({ start }) => start >= anchor.start);
  if (!own) return undefined;
  const score = (old: Occurrence, now: Occurrence) =>
    agreement({ folded: from.folded, at: old.at }, { folded: to.folded, at: now.at }, length).total;

  const candidates = best(news, (now) => score(own, now));
  const [first] = candidates;
  if (!first) return undefined;
  const claimants = best(olds, (old) => score(old, first));
  // Places that look exactly alike go by their order, as long as none of them is gone.
  return candidates.length < claimants.length ? undefined : candidates[claimants.indexOf(own)];
}

/** With only the stored context: both sides must agree, or one that is long enough to decide. */
function recognise(anchor: Placed, to: FoldedText): Span | undefined {
  const [before, quote, after] = [
    fold(anchor.textBefore),
    fold(anchor.quote),
    fold(anchor.textAfter),
  ];
  const stored = { folded: before + quote + after, at: before.length };
  const agreed = ({ at }: Occurrence) => agreement(stored, { folded: to.folded, at }, quote.length);
  const fitting = placesOf(anchor, to).filter((place) => {
    const sides = agreed(place);
    const [fitsBefore, fitsAfter] = [sides.before === before.length, sides.after === after.length];
    return (
      (fitsBefore && (fitsAfter || anchor.textBefore.length > WEAK_CONTEXT)) ||
      (fitsAfter && anchor.textAfter.length > WEAK_CONTEXT)
    );
  });
  const distance = ({ start }: Span) => Math.abs(start - anchor.start);
  return best(fitting, (place) => agreed(place).total).sort((a, b) => distance(a) - distance(b))[0];
}

/**
 * Where the anchored words stand in `to`; undefined if they are gone, even when the same words
 * stand elsewhere. `from` is the text in which `anchor.start` is valid, if that is still known.
 */
export function relocate(anchor: Placed, from: FoldedText | undefined, to: FoldedText) {
  const span = from ? follow(anchor, from, to) : recognise(anchor, to);
  if (!span) return undefined;
  // Folding dropped any white space at the quote's edges; an unchanged quote gets it back.
  const start = span.start - Math.max(0, anchor.quote.search(/[^\s^]/));
  return to.text.startsWith(anchor.quote, start) && start >= 0
    ? { start, end: start + anchor.quote.length }
    : { start: span.start, end: span.end };
}
