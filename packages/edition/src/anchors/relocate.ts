import { likeness } from '../changes/likeness';
import { ALIKE } from '../changes/lineUp';
import { wordsOf } from '../changes/normalise';
import { WEAK_CONTEXT, type Anchor } from './anchorAt';
import { foldText, foldToWords, type Occurrence, type Span } from './foldedText';
import { matchParagraphs } from './paragraphs';
import {
  best,
  searchQuote,
  sentenceKey,
  sentencesAround,
  withEdges,
  withoutOpeningLabels,
  type QuoteSearch,
} from './quoteSearch';

/** The quote as it stands is tried first, and then its words alone. */
const FOLDS = [foldText, foldToWords];
/** A sentence in another paragraph is still the quote's own if it is this alike, and this long. */
const SAME_SENTENCE = { likeness: 0.7, words: 4 };
/** A rewritten paragraph need only be this alike, if it alone has a quote of this length. */
const REWRITTEN = { likeness: 0.3, words: 3 };

export interface FoundQuote extends Span {
  /** The words are the same, but the sentence around them is not. */
  isReworded: boolean;
}

/** Two places are one when each is the other's best match. */
function counterpart({ own, agreement }: QuoteSearch, olds: Occurrence[], news: Occurrence[]) {
  const candidates = best(news, (now) => agreement(own, now).total);
  const [first] = candidates;
  if (!first) return undefined;
  const claimants = best(olds, (old) => agreement(old, first).total);
  // Places that look exactly alike go by their order, as long as none of them is gone.
  return candidates.length < claimants.length ? undefined : candidates[claimants.indexOf(own)];
}

/** No other of the quote's places has the same sentence. */
function isOnlyOne(text: string, place: Span, places: Span[]): boolean {
  const key = sentenceKey(text, place);
  return places.every((other) => other === place || sentenceKey(text, other) !== key);
}

/**
 * Gives a function that finds the words of a span of `from` in `to`. They must stand in their own
 * paragraph or their own sentence: the same words anywhere else are another passage.
 */
export function follower(from: string, to: string) {
  const folds = FOLDS.map((foldBy) => [foldBy(from), foldBy(to)] as const);
  const paragraphs = matchParagraphs(from, to);
  const sentenceWords = (text: string, span: Span) => {
    const { start, end } = sentencesAround(text, span);
    return new Set(wordsOf(withoutOpeningLabels(text.slice(start, end))));
  };
  /** The same characters may have been cut into other lines, and so into other sentences. */
  const isOnlyResplit = (search: QuoteSearch, now: Occurrence) =>
    search.agreesOnSentence('old', now) && search.agreesOnSentence('new', now);

  function inOwnParagraph(search: QuoteSearch) {
    const { own, olds, news } = search;
    const successor = paragraphs.successorOf(own.start);
    return counterpart(
      search,
      olds.filter(({ start }) => paragraphs.successorOf(start) === successor),
      news.filter(({ start }) => paragraphs.became(own.start, start)),
    );
  }

  function elsewhere(search: QuoteSearch) {
    const { own, olds, news } = search;
    const now = counterpart(search, olds, news);
    if (!now) return undefined;
    const words = sentenceWords(from, own);
    const isDistinctive =
      words.size >= SAME_SENTENCE.words ||
      (isOnlyOne(from, own, olds) && isOnlyOne(to, now, news)) ||
      search.agreement(own, now).total >= WEAK_CONTEXT;
    if (isDistinctive && likeness(words, sentenceWords(to, now)) >= SAME_SENTENCE.likeness)
      return now;
    const isAlone =
      news.length === 1 && wordsOf(from.slice(own.start, own.end)).length >= REWRITTEN.words;
    const needed = isAlone ? REWRITTEN.likeness : ALIKE;
    return paragraphs.likenessOfRest(own.start, now.start) >= needed ? now : undefined;
  }

  function follow(span: Span): FoundQuote | undefined {
    const [exact, byWords] = folds.map(([old, now]) => searchQuote(span, old, now));
    let reworded: FoundQuote | undefined;
    for (const look of [inOwnParagraph, elsewhere]) {
      for (const search of [exact, byWords]) {
        const now = search && look(search);
        if (!now) continue;
        const place = withEdges(span, search.own, from, now, to);
        const isSame =
          sentenceKey(from, search.own) === sentenceKey(to, now) ||
          (search === exact && isOnlyResplit(search, now));
        if (isSame) return { ...place, isReworded: false };
        reworded ??= { ...place, isReworded: true };
      }
    }
    return reworded;
  }

  return { follow, paragraphAt: (offset: number) => paragraphs.successorOf(offset)?.start };
}

/**
 * Gives a function that finds an anchor in `to` by its stored context alone: both sides must agree,
 * or one that is long enough to decide. Of equal places it takes the one nearest to `start`.
 */
export function recogniser(to: string) {
  const folds = FOLDS.map((foldBy) => [foldBy, foldBy(to)] as const);

  return ({ textBefore, quote, textAfter, start }: Anchor & { start: number }) => {
    const stored = textBefore + quote + textAfter;
    const span = { start: textBefore.length, end: textBefore.length + quote.length };
    const found = folds.flatMap(([foldBy, text]): FoundQuote | [] => {
      const context = foldBy(stored);
      const search = searchQuote(span, context, text);
      if (!search) return [];
      const { own, agreement } = search;
      const fitting = search.news.filter((place) => {
        const sides = agreement(own, place);
        const fitsBefore = sides.before === own.at;
        const fitsAfter = sides.after === context.folded.length - own.at - search.length;
        return (
          (fitsBefore && (fitsAfter || textBefore.length > WEAK_CONTEXT)) ||
          (fitsAfter && textAfter.length > WEAK_CONTEXT)
        );
      });
      const distance = (place: Span) => Math.abs(place.start - start);
      const [now] = best(fitting, (place) => agreement(own, place).total).sort(
        (a, b) => distance(a) - distance(b),
      );
      if (!now) return [];
      const isReworded = !search.agreesOnSentence('old', now);
      return { ...withEdges(span, own, stored, now, to), isReworded };
    });
    return found.find(({ isReworded }) => !isReworded) ?? found[0];
  };
}
