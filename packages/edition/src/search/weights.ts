// Written by `npm run fit`.

/** What each signal adds to the score of a passage, and to that of a section. */
export const WEIGHTS = {
  passage: {
    ownText: 1.3,
    withLeadIns: 4.2,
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
    passage: 9.8,
    anywhere: 4.8,
    about: 6,
    phraseFit: 2,
    samePhrase: 4,
    support: 5.8,
    wordForWord: 6.2,
    defined: 5,
    named: 2.1,
    use: 2.3,
    niche: -0.7,
    rule: 0.9,
    glossary: -1.9,
    manyTerms: -3.3,
    longText: -2.2,
  },
};
