import { PHRASE_CODE, PHRASE_KINDS } from '../format';
import type { Plan, Term } from './plan';
import { PASSAGE_BITS } from './schema';
import { TUNING } from './weights';
import type { Form } from './words';

/** Common words are looked for only in the passages that hold a rarer one, up to about this many. */
const SEED_PASSAGES = 1500;
/** Below this share of the query, a match is an accident. */
const LEAST_COVER = 0.3;

/** Forms hold letters, digits and spaces only, and are quoted, so none is ever FTS5 syntax. */
const anyOf = (forms: Form[]) => `(${forms.map((form) => `"${form}"`).join(' OR ')})`;
const formsOf = (term: Term) => [...term.exact, ...term.loose];

/** Builds SQL with a piece for each term. Columns are named by a letter and the term's index. */
export function perTerm(terms: Term[]) {
  const total = terms.reduce((sum, term) => sum + term.weight, 0);
  const list = (piece: (index: number) => string) => terms.map((_, i) => piece(i)).join(', ');
  const sum = (value: (index: number) => string, factor: (term: Term) => number) =>
    `(${terms.map((term, i) => `${factor(term).toFixed(4)} * ${value(i)}`).join(' + ')})`;
  return {
    list,
    /** The share of the query that is covered, given how well each term is, from 0 to 1. */
    share: (value: (index: number) => string) => sum(value, (term) => term.weight / total),
    mass: (value: (index: number) => string) => sum(value, (term) => term.rarity),
  };
}

/** A row for each indexed row that matches: how well each term does, and pairs and the sentence. */
function matches(index: string, plan: Plan, narrow: (term?: Term) => string | undefined) {
  const { terms, pairs, sentence } = plan;
  const columns = [...terms.map((_, i) => `t${i}`), 'typed'];
  const params: string[] = [];
  const select = (forms: Form[], column: string, value: number, term?: Term) => {
    const condition = narrow(term);
    if (forms.length === 0 || condition === undefined) return [];
    params.push(anyOf(forms) + condition);
    const values = [...columns, 'pair'].map((name) => `${name === column ? value : 0} AS ${name}`);
    return `SELECT rowid AS id, ${values.join(', ')} FROM ${index} WHERE ${index} MATCH ?`;
  };
  const selects = [
    ...terms.flatMap((term, i) => [
      select(term.exact, `t${i}`, 1, term),
      select(term.loose, `t${i}`, TUNING.looseMatch, term),
    ]),
    ...pairs.map((pair) => select([pair], 'pair', 1 / pairs.length)),
    select(sentence, 'typed', 1),
  ].flat();
  const best = columns.map((name) => `max(${name}) AS ${name}`).join(', ');
  const sql = `SELECT id, ${best}, sum(pair) AS pair FROM (${selects.join(' UNION ALL ')}) GROUP BY id`;
  return { sql, params };
}

/** Matches short phrases, and sums them up for each entry as the table `entry`. */
export function entrySql(plan: Plan) {
  const { list, share, mass } = perTerm(plan.terms);
  const { sql, params } = matches('phrase_index', plan, () => '');
  const { heading, definedTerm, audience } = PHRASE_KINDS;
  const { kindShift, maxMass, bits } = PHRASE_CODE;
  // With one max() in a query, SQLite takes the bare columns from the row that has it.
  const tables = `
    phrase AS MATERIALIZED (
      SELECT *, (id >> ${kindShift}) & 7 AS kind, ${share((i) => `t${i}`)} AS cover,
        min(1, ${mass((i) => `t${i}`)} / (id & ${maxMass})) AS filled
      FROM (${sql})),
    fitted AS (
      SELECT *, kind < ${audience} AS own, cover * cover * filled * filled AS tight,
        cover * cover * (${TUNING.loosePhrase} + ${1 - TUNING.loosePhrase} * filled) AS fit
      FROM phrase),
    entry AS MATERIALIZED (
      SELECT id >> ${bits} AS row_key, max(own * fit) AS fit, id AS phrase_id, cover, filled, pair,
        ${list((i) => `t${i} AS b${i}, total(t${i}) FILTER (WHERE own) AS n${i}`)},
        ${list((i) => `total(t${i}) FILTER (WHERE NOT own) AS c${i}`)},
        total(fit * fit) FILTER (WHERE own) AS support,
        total(typed * tight) FILTER (WHERE own) AS typed,
        total(fit) FILTER (WHERE kind = ${heading}) AS heading_fit,
        total(tight * tight) FILTER (WHERE kind = ${heading}) AS heading_tight,
        total(typed * tight * tight) FILTER (WHERE kind = ${heading}) AS heading_typed,
        total(tight * tight) FILTER (WHERE kind = ${definedTerm}) AS defines,
        count(*) FILTER (WHERE kind = ${audience}) AS audience
      FROM fitted GROUP BY 1 HAVING fit > 0)`;
  return { tables, params, worthRanking: `${share((i) => `min(1, n${i})`)} >= ${LEAST_COVER}` };
}

/** The rarest terms, as many as can be afforded. Quoted phrases must be there, so they suffice. */
function seedsOf(terms: Term[]): Term[] {
  if (terms.some((term) => term.required)) return terms.filter((term) => term.required);
  let passages = 0;
  return terms
    .filter((term) => term.inText)
    .sort((a, b) => a.passages - b.passages)
    .filter((term, index) => (passages += term.passages) <= SEED_PASSAGES || index === 0);
}

/** Matches passages as the table `passage`, and sums them up for each body as `text`. */
export function textSql(plan: Plan) {
  const { list, share } = perTerm(plan.terms);
  const seeds = seedsOf(plan.terms);
  const amongSeeds = ` AND ${anyOf(seeds.flatMap(formsOf))}`;
  const { sql, params } = matches('passage_index', plan, (term) => {
    if (term && !term.inText) return undefined;
    return term && seeds.includes(term) ? '' : amongSeeds;
  });
  const tables = `
    passage AS MATERIALIZED (
      SELECT *, cover + 0.2 * pair + 0.2 * typed AS fit
      FROM (SELECT *, id >> ${PASSAGE_BITS} AS key, ${share((i) => `t${i}`)} AS cover FROM (${sql}))),
    text AS MATERIALIZED (
      SELECT key, max(fit) AS fit, id AS passage_id, cover, pair, typed,
        ${list((i) => `t${i} AS p${i}, total(t${i}) AS m${i}`)},
        total(cover * cover * cover) AS support
      FROM passage GROUP BY key)`;
  return { tables, params, worthRanking: `cover >= ${LEAST_COVER}` };
}
