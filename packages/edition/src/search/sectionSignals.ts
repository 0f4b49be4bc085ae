import { BOOK_TRAITS, PHRASE_KINDS } from '../format';
import type { Candidate } from './candidates';
import type { FittedPhrases, Gauges } from './gauges';
import { SENTENCE_BIT, termCounts } from './masks';
import type { PassageSignals } from './passageSignals';

/** In an entry of this size, one phrase with a word makes the section half about it. */
const SMALL_ENTRY_BYTES = 700;

function bestFit({ fits }: FittedPhrases, kind?: number): number {
  let best = 0;
  for (const one of fits) if (one.fit > best && (kind ?? one.kind) === one.kind) best = one.fit;
  return best;
}

/** The signals of a section, each about 0 to 1, given those of its best passage. */
export function sectionSignals(
  section: Candidate,
  phrases: FittedPhrases,
  passage: PassageSignals | undefined,
  { cover, shares, sentence, intent }: Gauges,
) {
  let [anywhere, support] = [phrases.titles, 0];
  for (const { mask } of section.passages) anywhere |= mask;
  const isWordForWord = anywhere & SENTENCE_BIT;
  for (const { mask, fit } of phrases.fits) {
    anywhere |= mask;
    support += fit * Math.sqrt(fit);
  }
  const half = Math.sqrt(section.phraseBytes / SMALL_ENTRY_BYTES);
  const about = termCounts(phrases.fits).reduce(
    (sum, count, term) => sum + ((shares[term] ?? 0) * count) / (count + half),
    0,
  );
  const fit = bestFit(phrases);
  const { isCode, isAlphabetical } = BOOK_TRAITS[section.book];
  const isSteered = intent.divisionIds.includes(section.divisionId) || section.book === intent.book;
  const defines = isAlphabetical ? PHRASE_KINDS.heading : PHRASE_KINDS.definedTerm;
  return {
    passage: passage?.withTerms ?? cover(phrases.titles),
    anywhere: cover(anywhere),
    // Key words are after a section without index terms more often than questions are.
    about: intent.isSentence ? about : about / 2,
    phraseFit: Math.sqrt(fit),
    samePhrase: fit ** 3,
    support: Math.log(1 + 5 * support) / 3,
    wordForWord: isWordForWord ? sentence : 0,
    defined: intent.wantsDefinition && intent.wantsDefinition * bestFit(phrases, defines) ** 2,
    named: Number(isSteered) + 2 * Number(intent.sectionIds.includes(section.id)),
    // The fewer the words, the more sections they fit equally well.
    use: section.use / 3 / Math.sqrt(shares.length),
    niche: phrases.audience || isSteered ? 0 : section.niche,
    rule: Number(isCode),
    glossary: Number(isAlphabetical),
    // A long section, or one with many terms, has some of any query by chance.
    manyTerms: Math.log(section.phraseBytes / SMALL_ENTRY_BYTES) / 5,
    longText: Math.log(1 + section.textBytes / 100) / 5,
  };
}
