// Written by `npm run fit`.

/** What each signal adds to the score of a passage, and to that of a section. */
export const WEIGHTS = {
  passage: {
    ownText: 1.3,
    withLeadIns: 4.1,
    withTerms: 4.6,
    own: 1.3,
    termFit: 2.4,
    termSupport: 0.8,
    leadInFit: 2.4,
    wordForWord: 3.1,
    late: -0.4,
    deep: -1.6,
  },
  section: {
    passage: 9.7,
    anywhere: 5,
    about: 6.5,
    phraseFit: 2,
    samePhrase: 4,
    support: 5.5,
    wordForWord: 6.4,
    defined: 4.8,
    named: 2,
    use: 2.6,
    niche: -1.2,
    rule: 1,
    glossary: -2.2,
    manyTerms: -3.5,
    longText: -2.1,
  },
};
