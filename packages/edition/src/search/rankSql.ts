import { PHRASE_CODE, type Book } from '../format';
import type { Sql } from '../sql';
import { entrySql, perTerm, textSql } from './matchSql';
import type { Plan } from './plan';
import { inFilter, MAX_RESULTS, type SearchFilter } from './results';
import { PASSAGE_BITS, passageText } from './schema';
import { TUNING, WEIGHTS } from './weights';

export interface RankedRow {
  id: string;
  book: Book;
  citation: string;
  heading: string;
  /** 1 when the query is just one of the section's own phrases. */
  exact: number;
  /** JSON: the `Passage` to show, and the `PhrasePlace` in it that the matching phrase names. */
  passage: string | null;
  place: string | null;
  text: string | null;
}

/** From three words, finding the query word for word is less and less likely to be chance. */
const sentenceStrength = ({ sentence: [form = ''] }: Plan) =>
  Math.min(1.5, Math.max(0, (form.split(' ').length - 2) / 5));

const orZero = (column: string) => `ifnull(${column}, 0)`;
const saturated = (value: string, half: number) =>
  `${orZero(value)} / (${orZero(value)} + ${half})`;

/** Each is about 0 to 1. `s` is the section's entry; `e` and `x` are its phrase and text matches. */
export function signalsOf(plan: Plan): Record<keyof typeof WEIGHTS, string> {
  const { share } = perTerm(plan.terms);
  // A word of the part's title or audience counts as if every phrase and passage held it.
  const coverBy = (...columns: string[]) =>
    share((i) => `min(1, max(${['e.c', ...columns].map((c) => orZero(c + i)).join(', ')}))`);
  const isGlossary = `(s.book = 'GLOSSARY')`;
  const { wantsDefinition, book = '' } = plan.intent;
  return {
    phraseFit: orZero('e.fit'),
    phraseCover: `(e.fit NOTNULL) * ${coverBy('e.b')}`,
    headingFit: `min(1, ${orZero('e.heading_fit')})`,
    headingTyped: `min(1, ${orZero(plan.sentence.length > 0 ? 'e.heading_typed' : 'e.heading_tight')})`,
    phraseTyped: `min(1, ${orZero('e.typed')})`,
    phrasePairs: orZero('e.pair'),
    support: saturated('e.support', 1),
    about: share((i) => saturated(`e.n${i}`, TUNING.halfAbout)),
    entryCover: coverBy('e.n'),
    anyCover: coverBy('e.n', 'x.m'),
    passageCover: `(x.fit NOTNULL) * ${coverBy('x.p')}`,
    passagePairs: orZero('x.pair'),
    passageSupport: saturated('x.support', 2),
    sentence: `${sentenceStrength(plan)} * ${orZero('x.typed')}`,
    use: 's.use / 3',
    indexed: 'min(1, s.use)',
    niche: `s.niche * (NOT ${orZero('e.audience')}) * (s.division_id NOT IN steered)`,
    audience: `min(1, ${orZero('e.audience')})`,
    manual: `(s.book = 'AIM')`,
    glossary: isGlossary,
    glossaryTerm: `${isGlossary} * min(1, ${orZero('e.heading_tight')})`,
    defined: wantsDefinition
      ? `min(1, ${orZero(`${isGlossary} * e.heading_tight + 0.7 * e.defines`)})`
      : '0',
    steered: `(s.division_id IN steered OR s.book = '${book}')`,
    cited: '(s.section_id IN steered)',
  };
}

/** Every matching section of the active editions, as `SELECT columns`. */
export function candidatesSql(plan: Plan, filter: SearchFilter, columns: string) {
  const [entry, text] = [entrySql(plan), textSql(plan)];
  const required = plan.terms.flatMap((term, i) =>
    term.required ? `AND (x.m${i} OR (e.b${i} AND e.heading_fit))` : [],
  );
  const { divisionIds, sectionIds } = plan.intent;
  return {
    tables: `${entry.tables}, ${text.tables},
      steered AS (SELECT value FROM json_each(?)),
      found (row_key) AS (
        SELECT row_key FROM entry WHERE ${entry.worthRanking}
        UNION SELECT r.row_key FROM (SELECT key FROM text WHERE ${text.worthRanking})
          CROSS JOIN body b INDEXED BY body_hash_by_key USING (key)
          CROSS JOIN search_entry_row r ON r.body_hash = b.hash
        UNION SELECT row_key FROM search_entry_row WHERE section_id IN steered)`,
    select: `SELECT ${columns} FROM found CROSS JOIN search_entry s USING (row_key)
      CROSS JOIN body b ON b.hash = s.body_hash
      LEFT JOIN entry e ON e.row_key = s.row_key LEFT JOIN text x ON x.key = b.key
      WHERE ${inFilter('s', filter)} ${required.join(' ')}`,
    params: [...entry.params, ...text.params, JSON.stringify([...divisionIds, ...sectionIds])],
  };
}

/** Scores, picks and cuts out the passages in one statement, so a phone makes one round trip. */
export function rankSections(sql: Sql, plan: Plan, filter: SearchFilter): Promise<RankedRow[]> {
  const signals = Object.entries(signalsOf(plan)) as [keyof typeof WEIGHTS, string][];
  const score = signals.map(([name, signal]) => `${WEIGHTS[name]} * (${signal})`).join(' + ');
  const { tables, select, params } = candidatesSql(
    plan,
    filter,
    `${score} AS score, s.section_id, s.row_key, b.key, e.phrase_id, x.passage_id,
     ${orZero('e.fit')} > 0.9 AS exact,
     e.cover + 0.2 >= ${orZero(`x.cover + x.typed * ${sentenceStrength(plan)}`)} AS by_phrase`,
  );
  const slot = `(phrase_id & ${2 ** PHRASE_CODE.bits - 1}) >> ${PHRASE_CODE.slotShift}`;
  const index = `& ${2 ** PASSAGE_BITS - 1}`;
  return sql.all<RankedRow>(
    `WITH ${tables},
     best AS MATERIALIZED (${select} ORDER BY score DESC, s.section_id LIMIT ${MAX_RESULTS}),
     placed AS MATERIALIZED (
       SELECT best.*, iif(by_phrase, r.phrases -> (${slot}) -> 2, NULL) AS place
       FROM best CROSS JOIN search_entry_row r USING (row_key)),
     near AS MATERIALIZED (SELECT key, id, fit FROM passage WHERE key IN (SELECT key FROM best)),
     chosen AS MATERIALIZED (
       SELECT placed.*, b.passages -> iif(place ISNULL, ifnull(passage_id, 0) ${index}, ifnull((
         SELECT id ${index} FROM near WHERE near.key = placed.key
           AND id ${index} BETWEEN place ->> 2 AND place ->> 3 ORDER BY fit DESC, id
       ), place ->> 2)) AS passage
       FROM placed CROSS JOIN body b USING (key))
     SELECT s.id, s.book, s.citation, s.heading, exact, passage, place,
       ${passageText('b.plain', 'passage')} AS text
     FROM chosen CROSS JOIN section s ON s.id = section_id CROSS JOIN body b USING (key)
     ORDER BY score DESC, s.id`,
    params,
  );
}
