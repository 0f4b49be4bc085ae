// Written by `npm run fit`.

/** What each signal adds to the score of a passage, and to that of a section. */
export const WEIGHTS = {"passage":{"ownText":1.6,"withLeadIns":3.9,"withTerms":5,"own":1,"termFit":2.8,"termSupport":0.8,"leadInFit":2.1,"wordForWord":3.9,"late":-0.4,"deep":-1.5},"section":{"passage":10.3,"anywhere":4.6,"about":2.4,"phraseFit":1.6,"samePhrase":4.1,"support":5.2,"wordForWord":6.3,"defined":5.6,"named":2.2,"use":3.1,"niche":-1.5,"rule":0.8,"glossary":-1.5,"manyTerms":-3.5,"longText":-1.2}};
