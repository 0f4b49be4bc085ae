import { anyFormBit, exactBit, SENTENCE_BIT } from './masks';
import type { Plan } from './plan';
import type { SearchIndex } from './schema';
import type { QueryTerm } from './terms';
import { BUDGET } from './tuning';
import type { Form } from './words';

/** One FTS5 query, and what a row that it matches gains. */
export interface Probe {
  match: string;
  mask: number;
  /** What it counts towards the shortlist. At 0 it is run only on the sections already there. */
  pull: number;
  /** A matching phrase of no more than this mass is the query itself, and pulls twice. */
  fills?: number;
}

/** Up to this many words may all be in one row, which then counts however common each of them is. */
const FEW_TERMS = 5;
/** Each word of a phrase costs a scan, and this many tell any wording from another. */
const LONGEST_PHRASE = 30;

/** The longer the query, the less likely it is to be found word for word by chance. */
export const sentenceStrength = ({ sentence: [form = ''] }: Plan) =>
  Math.min(2, Math.max(0, (form.split(' ').length - 1.5) / 5));

/** Forms hold letters, digits and spaces only, and are quoted, so none is ever FTS5 syntax. */
export const anyOf = (forms: Form[]) =>
  `(${forms.map((form) => `"${form.split(' ', LONGEST_PHRASE).join(' ')}"`).join(' OR ')})`;

/** As many of the rarest terms as the budget allows, and every quoted phrase. */
function rarestOf(terms: QueryTerm[], rows: SearchIndex['list'], isScoped: boolean): QueryTerm[] {
  let spent = 0;
  return [...terms]
    .sort((a, b) => a[rows] - b[rows])
    .filter((term) => {
      // The rarest may break the budget, unless its phrases will fill the shortlist by themselves.
      const isNeeded =
        spent === 0 && (rows === 'phrases' || isScoped || term.phrases < BUDGET.plenty);
      spent += term[rows];
      return spent <= BUDGET[rows] || isNeeded || term.required;
    });
}

/** What to ask of the index of `rows`. */
export function probesOf(plan: Plan, rows: SearchIndex['list'], isScoped: boolean): Probe[] {
  const sought = plan.terms.filter((term) => term.inText || rows === 'phrases');
  const rarest = rarestOf(sought, rows, isScoped);
  const mass = rows === 'phrases' ? plan.terms.reduce((sum, term) => sum + term.mass, 0) : 0;
  const probes = plan.terms.flatMap((term, i): Probe[] => {
    const pull = rarest.includes(term) ? term.weight : 0;
    if (!sought.includes(term) || (pull === 0 && term[rows] > BUDGET.commonest)) return [];
    const exact = {
      match: anyOf(term.exact),
      mask: anyFormBit(i) | exactBit(i),
      pull,
      fills: plan.terms.length === 1 ? mass : 0,
    };
    const loose = { match: anyOf(term.loose), mask: anyFormBit(i), pull: pull / 2 };
    return term.loose.length > 0 ? [exact, loose] : [exact];
  });
  const whole = plan.terms.reduce((sum, { weight }) => sum + weight, 0);
  if (rarest.length < sought.length && sought.length > 1 && sought.length <= FEW_TERMS) {
    const match = sought.map(({ exact }) => anyOf(exact)).join(' AND ');
    probes.push({ match, mask: 0, pull: whole });
  }
  const pull = 2 * whole * sentenceStrength(plan);
  if (pull > 0) probes.push({ match: anyOf(plan.sentence), mask: SENTENCE_BIT, pull, fills: mass });
  return probes;
}
