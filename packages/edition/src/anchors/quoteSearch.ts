import { foldPunctuation } from '../changes/normalise';
import { styleKey } from '../changes/style';
import { sentencesOf } from '../markup';
import { LONGEST_CONTEXT } from './anchorAt';
import {
  countBefore,
  LABELS,
  occurrencesOf,
  type FoldedText,
  type Occurrence,
  type Span,
} from './foldedText';

const OPENING_LABELS = new RegExp(LABELS, 'gm');
const NEIGHBOUR_LENGTH = 6;

export const withoutOpeningLabels = (text: string) =>
  foldPunctuation(text).replace(OPENING_LABELS, '');

const runsOnBefore = (text: string, { start }: Span) =>
  /(?:[A-Za-z0-9]{2}|\d[.,]\d)$/.test(text.slice(Math.max(0, start - 2), start + 1));
const runsOnAfter = (text: string, { end }: Span) =>
  /^[A-Za-z0-9](?:[A-Za-z0-9]|[.,]\d)/.test(text.slice(end - 1, end + 2));

/** Whole, where the span cuts into one. */
function numbersIn(text: string, { start, end }: Span) {
  const isInNumber = (at: number) => /^\d\d$/.test(text.slice(Math.max(0, at - 1), at + 1));
  const words = text.slice(start - Number(isInNumber(start)), end + Number(isInNumber(end)));
  return words.match(/\d+/g)?.join();
}

export function linesAround(text: string, { start, end }: Span): Span {
  const lineEnd = text.indexOf('\n', end);
  return {
    start: start && text.lastIndexOf('\n', start - 1) + 1,
    end: lineEnd < 0 ? text.length : lineEnd,
  };
}

export function sentencesAround(text: string, span: Span): Span {
  const lines = linesAround(text, span);
  const touched = sentencesOf(text.slice(lines.start, lines.end))
    .map(({ start, end }) => ({ start: lines.start + start, end: lines.start + end }))
    .filter(({ start, end }) => start < span.end && span.start < end);
  return { start: (touched[0] ?? span).start, end: (touched.at(-1) ?? span).end };
}

/** Looks for what `span` holds in `from` throughout both texts, which must be folded alike. */
export function searchQuote(span: Span, from: FoldedText, to: FoldedText) {
  const at = countBefore(from.offsets, span.start);
  const quote = from.folded.slice(at, countBefore(from.offsets, span.end));
  const everywhere = occurrencesOf(quote, from);
  const own = everywhere.find((place) => place.at === at);
  if (!own) return undefined;

  /**
   * "1,000 feet" is not to be found inside "11,000 feet", "able" in "unable", or "1 1/2" in "11/2".
   * A word may run into the very word that stood beside it, since the FAA's pages drop spaces.
   */
  const keepsItsEdges = (within: FoldedText) => (place: Occurrence) => {
    const holds = (runsOn: typeof runsOnBefore, offset: number) => {
      const beside = ({ folded }: FoldedText, start: number) =>
        folded.slice(Math.max(0, start + offset), start + offset + NEIGHBOUR_LENGTH);
      return (
        runsOn(from.text, own) ||
        !runsOn(within.text, place) ||
        beside(from, own.at) === beside(within, place.at)
      );
    };
    return (
      numbersIn(within.text, place) === numbersIn(from.text, own) &&
      holds(runsOnBefore, -NEIGHBOUR_LENGTH) &&
      holds(runsOnAfter, quote.length)
    );
  };

  /** How many characters agree, reading outwards from an old place and a new one. */
  function agreement(old: Occurrence, now: Occurrence) {
    const run = (first: number, step: number) => {
      let count = 0;
      for (let offset = first; count < LONGEST_CONTEXT; offset += step, count += 1) {
        const character = from.folded[old.at + offset];
        if (character === undefined || character !== to.folded[now.at + offset]) break;
      }
      return count;
    };
    const [before, after] = [run(-1, -1), run(quote.length, 1)];
    return { before, after, total: before + after };
  }

  /** Whether the sentence around one of the two places stands whole around the other. */
  const agreesOnSentence = (side: 'old' | 'new', now: Occurrence) => {
    const [{ text, offsets }, place] = side === 'old' ? [from, own] : [to, now];
    const [sentence, agreed] = [sentencesAround(text, place), agreement(own, now)];
    return (
      agreed.before >= place.at - countBefore(offsets, sentence.start) &&
      agreed.after >= countBefore(offsets, sentence.end) - place.at - quote.length
    );
  };

  return {
    own,
    length: quote.length,
    olds: everywhere.filter(keepsItsEdges(from)),
    news: occurrencesOf(quote, to).filter(keepsItsEdges(to)),
    agreement,
    agreesOnSentence,
  };
}

export type QuoteSearch = NonNullable<ReturnType<typeof searchQuote>>;

/** Equal for sentences that differ only in style and labels. */
export function sentenceKey(text: string, span: Span): string {
  const { start, end } = sentencesAround(text, span);
  return withoutOpeningLabels(text.slice(start, end))
    .split(/[\n\t]/)
    .map(styleKey)
    .join('');
}

export function best(options: Occurrence[], score: (option: Occurrence) => number): Occurrence[] {
  const scores = options.map(score);
  const top = scores.reduce((a, b) => Math.max(a, b), 0);
  return options.filter((_, index) => scores[index] === top);
}

const isWordless = (text: string) => !/\w/.test(text);

/** Folding dropped what is no word at the edges of `span`, which `own` lacks. Gives it to `found`. */
export function withEdges(span: Span, own: Span, from: string, found: Span, to: string): Span {
  const [opening, closing] = [from.slice(span.start, own.start), from.slice(own.end, span.end)];
  const line = linesAround(to, found);
  const hasNewLabel =
    opening.trim() !== '' && isWordless(withoutOpeningLabels(to.slice(line.start, found.start)));
  const hasNewEnding = closing.trim() !== '' && isWordless(to.slice(found.end, line.end));
  const start = to.endsWith(opening, found.start) ? found.start - opening.length : found.start;
  const end = to.startsWith(closing, found.end) ? found.end + closing.length : found.end;
  return {
    start: hasNewLabel && start === found.start ? line.start : start,
    end: hasNewEnding && end === found.end ? line.end : end,
  };
}
