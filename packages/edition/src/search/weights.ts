/** How words are weighed and matches discounted. See docs/search.md before changing any. */
export const TUNING = {
  /** A match through an equivalent, against 1 for the word itself. */
  looseMatch: 0.75,
  askingWord: 0.5,
  /** What the uses of equivalents, uses in the text, and a floor add to a word's count. */
  looseUses: 0.5,
  textUses: 0.3,
  leastUses: 5,
  /** The part of a phrase's fit that it keeps however many other words it has. */
  loosePhrase: 0.35,
  /** How many phrases must hold a word for the section to be half about it. */
  halfAbout: 2,
  /** Common words count only beside the rarest, taken up to this many uses between them. */
  seedEntries: 700,
  seedPassages: 300,
};

/** What each signal of `signals.ts` adds to a section's score. */
export const WEIGHTS = {
  phraseFit: 4.3,
  phraseCover: 1.4,
  headingFit: 3.1,
  headingTyped: 1.9,
  phraseTyped: 3.8,
  phrasePairs: 0.8,
  phraseSupport: 2,
  about: 4.7,
  entryCover: 3.6,
  anyCover: 3.8,
  passageCover: 1.1,
  passagePairs: 0.2,
  passageSupport: 0.2,
  sentence: 10,
  use: 3.6,
  indexed: 0.8,
  niche: -2.9,
  audience: 0.6,
  glossary: -2.8,
  defined: 9,
  steered: 3.2,
  cited: 18,
};
