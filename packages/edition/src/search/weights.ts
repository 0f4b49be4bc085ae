// Written by `npm run fit`.

/** What each signal adds to the score of a passage, and to that of a section. */
export const WEIGHTS = {"passage":{"ownText":1.6,"withLeadIns":3.9,"withTerms":4.9,"own":1,"termFit":2.8,"termSupport":0.8,"leadInFit":2.1,"wordForWord":3.9,"late":-0.4,"deep":-1.5},"section":{"passage":10,"anywhere":4,"about":6.1,"phraseFit":1.7,"samePhrase":4.6,"support":4.4,"wordForWord":7.1,"defined":5.1,"named":2,"use":3.5,"niche":-2.5,"rule":1,"glossary":-1.7,"manyTerms":-3.8,"longText":-0.9}};
