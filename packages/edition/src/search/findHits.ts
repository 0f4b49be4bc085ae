import { findPrefix, findSplit, foldInPlace, formFinder } from './formFinder';
import { joinedForms, keyWords, ownForms, parseQuery } from './parseQuery';
import { plainLetters } from './plainLetters';
import { mergeRanges, type TextRange } from './ranges';
import { ASKING_WORDS, type Form } from './words';

/** From this length, words that stand together in the text are marked as one, stop words and all. */
export const SENTENCE_WORDS = 4;

/** The places in `plainText` that a search for `typed` shows in bold, in order. */
export function findHits(plainText: string, typed: string): TextRange[] {
  const query = plainLetters(typed);
  const parsed = parseQuery(query);
  const folded = foldInPlace(plainText);
  const find = (forms: Form[]) => [...new Set(forms)].flatMap((form) => formFinder(form)(folded));

  if (parsed.phrases.length === 0 && parsed.words.length >= SENTENCE_WORDS) {
    const sentence = find(parseQuery(`"${query}"`).phrases.flat());
    if (sentence.length > 0) return mergeRanges(plainText, sentence);
  }

  const words = keyWords(parsed);
  const subjects = words.filter((word) => !ASKING_WORDS.has(word.text));
  const wordHits = (subjects.length > 0 ? subjects : words).flatMap((word) => {
    const forms = [...ownForms(word, parsed.words), ...joinedForms(word, parsed.words)];
    const hits = [...find(forms), ...findSplit(folded, word.text)];
    const isHalfTyped = hits.length === 0 && word === parsed.openWord && word.text.length > 1;
    return isHalfTyped ? findPrefix(folded, word.text) : hits;
  });
  return mergeRanges(plainText, [...find(parsed.phrases.flat()), ...wordHits]);
}
