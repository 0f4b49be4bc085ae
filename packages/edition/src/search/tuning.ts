/** How words are weighed. After changing any of this file, fit the weights again. */
export const TUNING = {
  /** A match through an equivalent, against 1 for the word itself. */
  looseMatch: 0.75,
  /** A word that only shapes the question, against 1 for a word of its subject. */
  minorWord: 0.55,
  /** In a long post, what a word keeps of its weight for each sentence from the question. */
  storyWord: 0.45,
  /** What the uses of equivalents, uses in the text, and a floor add to a word's count. */
  looseUses: 0.5,
  textUses: 0.02,
  leastUses: 3,
  rarityPower: 0.9,
  recurrencePower: 0.2,
};

/** What bounds the work of one search. */
export const BUDGET = {
  /** The rarest words pick the shortlist, up to this many rows of each index between them. */
  phrases: 4000,
  passages: 700,
  /** A word in this many phrases finds enough sections through them. */
  plenty: 100,
  /** A word in more rows than this is not sought there, unless it picks the shortlist. */
  commonest: 8000,
  /** How many sections are scored, and how many of those the phrases may pick. */
  shortlist: 32,
  byPhrases: 24,
};
