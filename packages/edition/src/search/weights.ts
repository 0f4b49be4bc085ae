// Written by `npm run fit`.

/** What each signal adds to the score of a passage, and to that of a section. */
export const WEIGHTS = {
  passage: {
    ownText: 1.3,
    withLeadIns: 4.2,
    withTerms: 4.4,
    own: 1.4,
    termFit: 2.3,
    termSupport: 1,
    leadInFit: 2.6,
    wordForWord: 3.1,
    late: -0.3,
    deep: -1.6,
  },
  section: {
    passage: 9.8,
    anywhere: 5.1,
    about: 5.8,
    phraseFit: 2.1,
    samePhrase: 3.9,
    support: 5.7,
    wordForWord: 8,
    defined: 6,
    named: 1.7,
    use: 4,
    niche: -2.6,
    rule: 1.1,
    glossary: -3.1,
    manyTerms: -4.9,
    longText: -1.6,
  },
};
