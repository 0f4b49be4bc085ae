// Written by `npm run fit`.

/** What each signal adds to the score of a passage, and to that of a section. */
export const WEIGHTS = {
  passage: {
    ownText: 1.5,
    withLeadIns: 4.5,
    withTerms: 4.5,
    own: 1.6,
    termSupport: 2.2,
    leadInFit: 1.9,
    wordForWord: 2.6,
  },
  section: {
    passage: 7.2,
    anywhere: 4.9,
    about: 7.2,
    phraseFit: 5.1,
    samePhrase: 2.8,
    support: 4,
    wordForWord: 7.7,
    defined: 3.3,
    named: 1.7,
    use: 4.1,
    niche: -2.6,
    rule: 1.2,
    glossary: -1.8,
    manyTerms: -3.1,
    longText: -2.2,
  },
};
