import { MAX_TERMS, type Plan } from './plan';
import { weightOf, type QueryTerm } from './terms';
import { BUDGET } from './weights';
import type { Form } from './words';

/** One FTS5 query, and what a row that it matches gains. */
export interface Probe {
  match: string;
  /** The bits that it sets in the row's two masks. */
  words: number;
  runs: number;
  /** What it counts towards the shortlist. At 0 it is run only on the sections already there. */
  pull: number;
}

/** In a mask of words a term has one bit for any of its forms, and one for an exact form. */
export const anyFormBit = (term: number) => 1 << term;
export const exactBit = (term: number) => 1 << (term + MAX_TERMS);
/** A mask of runs has a bit for each pair, and this one for the whole query as typed. */
export const SENTENCE_BIT = 1 << MAX_TERMS;

/** From three words on, finding the query word for word is less and less likely to be chance. */
export const sentenceStrength = ({ sentence: [form = ''] }: Plan) =>
  Math.min(2, Math.max(0, (form.split(' ').length - 2.5) / 4));

/** Forms hold letters, digits and spaces only, and are quoted, so none is ever FTS5 syntax. */
export const anyOf = (forms: Form[]) => `(${forms.map((form) => `"${form}"`).join(' OR ')})`;

/** The rarest term, and as many of the next as the budget allows. */
function rarestOf(terms: QueryTerm[], rows: 'phrases' | 'passages'): QueryTerm[] {
  let spent = 0;
  return [...terms]
    .sort((a, b) => a[rows] - b[rows])
    .filter((term) => (spent += term[rows]) <= BUDGET[rows] || spent === term[rows]);
}

/** What to ask of the index of `rows`. */
export function probesOf(plan: Plan, rows: 'phrases' | 'passages'): Probe[] {
  const sought = plan.terms.filter((term) => term.inText || rows === 'phrases');
  const rarest = rarestOf(sought, rows);
  const whole = plan.terms.reduce((sum, term) => sum + weightOf(term), 0);
  const isWorthIt = (term: QueryTerm) =>
    sought.includes(term) && (rarest.includes(term) || term[rows] < BUDGET[`${rows}Common`]);

  const words = plan.terms.flatMap((term, i) => {
    if (!isWorthIt(term)) return [];
    const pull = rarest.includes(term) ? weightOf(term) / whole : 0;
    const exact = { match: anyOf(term.exact), words: anyFormBit(i) | exactBit(i), runs: 0, pull };
    if (term.loose.length === 0) return exact;
    const match = `${anyOf(term.loose)} NOT ${exact.match}`;
    return [exact, { match, words: anyFormBit(i), runs: 0, pull: pull / 2 }];
  });
  const pairs = plan.pairs.flatMap(([first, second], i) => {
    if (![first, second].every((term) => sought.includes(term))) return [];
    if (rows === 'passages' && !BUDGET.textPairs) return [];
    const match = `NEAR("${first.exact[0]}" "${second.exact[0]}", ${BUDGET.near})`;
    return { match, words: 0, runs: 1 << i, pull: BUDGET.pairPull * (weightOf(first) + weightOf(second)) / 2 / whole };
  });
  const sentence = {
    match: anyOf(plan.sentence),
    words: 0,
    runs: SENTENCE_BIT,
    pull: 0.1 + 2 * sentenceStrength(plan),
  };
  return [...words, ...pairs, ...(plan.sentence.length > 0 ? [sentence] : [])];
}
