import type { QueryTerm } from './terms';
import { TUNING } from './weights';
import type { Form } from './words';

/**
 * The further FTS5 condition under which a term, or with no term a run of the query's words, is
 * looked for; undefined to leave it out. It keeps a common word from costing a scan of all its uses.
 */
export type Narrowing = (term?: QueryTerm) => string | undefined;

/** A word in this many passages finds nothing in particular by itself. */
const COMMON_PASSAGES = 1500;

/** Forms hold letters, digits and spaces only, and are quoted, so none is ever FTS5 syntax. */
export const anyOf = (forms: Form[]) => `(${forms.map((form) => `"${form}"`).join(' OR ')})`;

const eitherWay = (term: QueryTerm) => anyOf([...term.exact, ...term.loose]);

/** The rarest term, and as many of the next as the budget allows. */
function seedsOf(terms: QueryTerm[], count: 'entries' | 'passages', budget: number): QueryTerm[] {
  let uses = 0;
  return [...terms]
    .sort((a, b) => a[count] - b[count])
    .filter((term) => term[count] > 0)
    .filter((term, index) => (uses += term[count]) <= budget || index === 0)
    .concat(terms.filter((term) => term[count] === 0));
}

function beside(seeds: QueryTerm[]): Narrowing {
  const condition = ` AND (${seeds.map(eitherWay).join(' OR ')})`;
  return (term) => (term && seeds.includes(term) ? '' : condition);
}

export function narrowPhrases(terms: QueryTerm[]): Narrowing {
  const narrow = beside(seedsOf(terms, 'entries', TUNING.seedEntries));
  return (term) => (term ? narrow(term) : '');
}

export function narrowPassages(allTerms: QueryTerm[], isFiltered: boolean): Narrowing {
  const terms = allTerms.filter((term) => term.inText);
  const quoted = terms.filter((term) => term.required);
  let narrow = beside(quoted.length > 0 ? quoted : seedsOf(terms, 'passages', TUNING.seedPassages));
  if (quoted.length === 0 && terms.every((term) => term.passages > COMMON_PASSAGES)) {
    const together = ` AND ${terms.map(eitherWay).join(' AND ')}`;
    // One such word is in more headings than can be shown, unless a filter leaves few of them.
    narrow = (term) => (term && terms.length === 1 && !isFiltered ? undefined : together);
  }
  return (term) => (term && !term.inText ? undefined : narrow(term));
}
