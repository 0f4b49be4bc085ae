// Written by `npm run fit`.

/** What each signal adds to the score of a passage, and to that of a section. */
export const WEIGHTS = {
  passage: {
    ownText: 1.5,
    withLeadIns: 3.9,
    withTerms: 5,
    own: 1,
    termFit: 2.7,
    termSupport: 0.9,
    leadInFit: 1.7,
    wordForWord: 3.8,
    late: -0.3,
    deep: -0.4,
  },
  section: {
    passage: 8.4,
    anywhere: 4,
    about: 6.6,
    phraseFit: 6.2,
    samePhrase: 3,
    support: 3,
    wordForWord: 8,
    defined: 3.3,
    named: 1.7,
    use: 4.9,
    niche: -2.2,
    rule: 0.8,
    glossary: -1.7,
    manyTerms: -3.1,
    longText: -1.5,
  },
};
