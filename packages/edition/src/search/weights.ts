// Written by `npm run fit`.

/** What each signal adds to the score of a passage, and to that of a section. */
export const WEIGHTS = {
  passage: {
    ownText: 1.4,
    withLeadIns: 4.1,
    withTerms: 4.4,
    own: 1.4,
    termFit: 2.1,
    termSupport: 1.1,
    leadInFit: 2.6,
    wordForWord: 2.8,
    late: -0.4,
    deep: -1.6,
  },
  section: {
    passage: 9.7,
    anywhere: 4.8,
    about: 5.9,
    phraseFit: 2.3,
    samePhrase: 3.9,
    support: 5.7,
    wordForWord: 6.2,
    defined: 5,
    named: 2.1,
    use: 2.3,
    niche: -0.7,
    rule: 0.8,
    glossary: -1.9,
    manyTerms: -3.3,
    longText: -2.1,
  },
};
