/** How words are weighed and matches discounted. See docs/search.md before changing any. */
export const TUNING = {
  /** A match through an equivalent, against 1 for the word itself. */
  looseMatch: 0.8,
  askingWord: 0.5,
  /** What the uses of equivalents, uses in the text, and a floor add to a word's count. */
  looseUses: 0.5,
  textUses: 0.5,
  leastUses: 5,
  /** The part of a phrase's fit that it keeps however many other words it has. */
  loosePhrase: 0.5,
  /** How many phrases must hold a word for the section to be half about it. */
  halfAbout: 2,
};

/** What each signal of `signals.ts` adds to a section's score. */
export const WEIGHTS = {
  phraseFit: 3,
  phraseCover: 2,
  headingFit: 1.5,
  headingTyped: 1,
  phraseTyped: 0.5,
  phrasePairs: 0.5,
  phraseSupport: 1,
  about: 2,
  entryCover: 1,
  anyCover: 2,
  passageCover: 1.5,
  passagePairs: 0.5,
  passageSupport: 0.5,
  sentence: 4,
  use: 1,
  indexed: 0.5,
  niche: -1.5,
  audience: 0.5,
  manual: 0,
  glossary: -1,
  glossaryTerm: 0.5,
  defined: 3,
  steered: 2,
  cited: 20,
};
