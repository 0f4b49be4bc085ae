import { PHRASE_CODE, PHRASE_KINDS } from '../format';
import { anyOf, narrowPassages, narrowPhrases, type Narrowing } from './narrowing';
import { MAX_TERMS, type Plan } from './plan';
import { PASSAGE_BITS } from './schema';
import type { QueryTerm } from './terms';
import { TUNING } from './weights';

/** Below this share of the query, a match is an accident. */
const LEAST_COVER = 0.3;

const NO_MATCHES = 'SELECT 0 AS id, 0 AS cover, 0 AS mass, 0 AS bit WHERE 0';

// A mask has a bit for each term, then one for the whole query as typed, then a count of pairs.
const TYPED_BIT = MAX_TERMS;
const PAIR_BIT = MAX_TERMS + 1;
const typedIn = (mask: string) => `(${mask} >> ${TYPED_BIT} & 1)`;
const pairsIn = (mask: string, { pairs }: Plan) =>
  `(${mask} >> ${PAIR_BIT}) / ${Math.max(1, pairs.length)}.0`;
export const holds = (mask: string, term: number) => `(${mask} >> ${term} & 1)`;

const shareOf = (term: QueryTerm, terms: QueryTerm[]) =>
  term.weight / terms.reduce((sum, { weight }) => sum + weight, 0);

/** The share of the query that is covered, given how well each term is, from 0 to 1. */
export const coverSql = (terms: QueryTerm[], value: (term: number) => string) =>
  `(${terms.map((term, i) => `${shareOf(term, terms).toFixed(4)} * ${value(i)}`).join(' + ')})`;

/** The mask of the terms for which `count` is above zero. */
const maskSql = (terms: QueryTerm[], count: (term: number) => string) =>
  `(${terms.map((_, i) => `(${count(i)} > 0) * ${2 ** i}`).join(' + ')})`;

/** A row for each match in `index`. */
function matches(index: string, plan: Plan, narrow: Narrowing) {
  const { terms, pairs, sentence } = plan;
  const params: string[] = [];
  const select = (query: string, bit: number, term?: QueryTerm, strength = 1) => {
    const condition = narrow(term);
    if (condition === undefined) return [];
    params.push(`(${query})${condition}`);
    const [cover, mass] = term ? [shareOf(term, terms), term.mass] : [0, 0];
    return `SELECT rowid AS id, ${(cover * strength).toFixed(4)} AS cover,
      ${(mass * strength).toFixed(2)} AS mass, ${2 ** bit} AS bit FROM ${index}(?)`;
  };
  const selects = [
    ...terms.flatMap((term, i) => {
      const [exact, loose] = [anyOf(term.exact), anyOf(term.loose)];
      const own = select(exact, i, term);
      if (term.loose.length === 0) return own;
      return [own, select(`${loose} NOT ${exact}`, i, term, TUNING.looseMatch)];
    }),
    ...pairs.map((pair) => select(anyOf([pair]), PAIR_BIT)),
    sentence.length > 0 ? select(anyOf(sentence), TYPED_BIT) : [],
  ].flat(2);
  const sql = `SELECT id, sum(cover) AS cover, sum(mass) AS mass, sum(bit) AS mask
    FROM (${selects.join(' UNION ALL ') || NO_MATCHES}) GROUP BY id`;
  return { sql, params };
}

/** How the short phrases of each entry match. `columns` are to be selected from `from`. */
export function phraseMatches(plan: Plan) {
  const { terms } = plan;
  const { sql, params } = matches('phrase_index', plan, narrowPhrases(terms));
  const { heading, definedTerm, audience, context } = PHRASE_KINDS;
  const { kindShift, maxMass, bits } = PHRASE_CODE;
  const uses = terms.map((_, i) => `total(own & ${holds('mask', i)}) AS n${i}`);
  const seen = maskSql(terms, (i) => `n${i}`);
  // OFFSET keeps SQLite from merging the queries and working out `fit` anew at each use of it.
  // With one max() in a query, it takes the bare columns from the row that has the maximum.
  const from = `(
    SELECT id >> ${bits} AS row_key, max(fit) AS fit, id, cover, mask, ${uses.join(', ')},
      total(fit * fit) AS support,
      total(tight) FILTER (WHERE ${typedIn('mask')}) AS typed,
      total(fit) FILTER (WHERE kind = ${heading}) AS heading_fit,
      total(tight) FILTER (WHERE kind = ${heading}) AS heading_tight,
      total(tight) FILTER (WHERE kind = ${heading} AND ${typedIn('mask')}) AS heading_typed,
      total(tight) FILTER (WHERE kind = ${definedTerm}) AS defines,
      total(mask) FILTER (WHERE kind = ${audience}) AS audience,
      total(mask) FILTER (WHERE kind = ${context}) AS context
    FROM (
      SELECT id, cover, mask, kind, own, own * cover * cover * cover * filled * filled * filled AS tight,
        own * cover * cover * (${TUNING.loosePhrase} + ${1 - TUNING.loosePhrase} * filled) AS fit
      FROM (
        SELECT *, id >> ${kindShift} & 7 AS kind, id >> ${kindShift} & 7 < ${audience} AS own,
          min(1, mass / (id & ${maxMass})) AS filled
        FROM (${sql}) LIMIT -1 OFFSET 0))
    GROUP BY 1)
    WHERE ${coverSql(terms, (i) => `(n${i} > 0)`)} >= ${LEAST_COVER} AND fit > 0`;
  const columns = {
    phrase_id: 'id',
    phrase_fit: 'fit',
    phrase_cover: 'cover',
    phrase_mask: 'mask',
    phrase_pairs: pairsIn('mask', plan),
    phrase_support: 'support',
    phrase_typed: 'typed',
    heading_fit: 'heading_fit',
    heading_tight: 'heading_tight',
    heading_typed: plan.sentence.length > 0 ? 'heading_typed' : 'heading_tight',
    defines: 'defines',
    about: coverSql(terms, (i) => `n${i} / (n${i} + ${TUNING.halfAbout})`),
    entry_mask: seen,
    context_mask: 'audience | context',
    audience: 'audience > 0',
  };
  return { columns, from, params };
}

/** How the passages of each body match. `table` defines `passage`, which `from` reads. */
export function passageMatches(plan: Plan, isFiltered: boolean) {
  const { terms } = plan;
  const { sql, params } = matches('passage_index', plan, narrowPassages(terms, isFiltered));
  const table = `passage AS MATERIALIZED (
    SELECT id, cover, mask, cover + 0.2 * (${pairsIn('mask', plan)} + ${typedIn('mask')}) AS fit
    FROM (${sql}))`;
  const from = `(
      SELECT id >> ${PASSAGE_BITS} AS key, max(fit), id, cover, mask,
        ${maskSql(terms, (i) => `sum(mask & ${2 ** i})`)} AS seen,
        total(cover * cover * cover) AS support
      FROM passage GROUP BY 1) found
    CROSS JOIN body b INDEXED BY body_hash_by_key USING (key)
    CROSS JOIN search_entry_row r ON r.body_hash = b.hash`;
  const columns = {
    passage_id: 'id',
    passage_cover: 'cover',
    passage_mask: 'mask',
    passage_pairs: pairsIn('mask', plan),
    passage_typed: typedIn('mask'),
    passage_support: 'support',
    text_mask: 'seen',
  };
  return { table, columns, from, params };
}
