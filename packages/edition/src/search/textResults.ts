import { BOOK_TRAITS, type Book, type Passage } from '../format';
import { readBlocks } from '../markup';
import type { Sql } from '../sql';
import { hitMarker, withForms } from './hitMarker';
import type { Plan } from './plan';
import { quoteAt } from './quote';
import { mergeRanges } from './ranges';
import type { Ranked } from './rank';
import type { Division, Quotation, SearchOptions, SearchResult } from './results';
import { OPENING_PASSAGE, passageText } from './schema';
import { excerptOf, pathAt } from './snippet';
import { WEIGHTS } from './weights';

interface ResultRow {
  book: Book;
  citation: string;
  heading: string;
  /** JSON: the section's `Division`, and the `Passage` to show. */
  division: string;
  passage: string | null;
  text: string | null;
  /** The whole body, of the first result alone. */
  html: string | null;
  passages: string | null;
}

/** A passage that scores within this of the best is at least a fifth as likely to be the answer. */
const CLOSE_SECOND = Math.log(5);

const RESULT_ROWS = `
  WITH shown AS MATERIALIZED (
    SELECT picked.key AS place, s.book, citation, heading, division_id, b.key,
      ifnull(passages -> (picked.value ->> 1), (SELECT value ${OPENING_PASSAGE})) AS passage
    FROM json_each(?) picked CROSS JOIN section s ON s.id = picked.value ->> 0
    CROSS JOIN body b ON hash = body_hash)
  SELECT book, citation, heading, passage, ${passageText('plain', 'passage')} AS text,
    (SELECT json_object('id', id, 'label', label, 'title', title) FROM toc WHERE id = division_id) AS division,
    iif(place = 0, html, NULL) AS html, iif(place = 0, json(passages), NULL) AS passages
  FROM shown CROSS JOIN body USING (key) ORDER BY place`;

/** A definition seldom repeats its term, so one found by its name is shown from its start. */
const isNamed = ({ signals }: Ranked) => signals.glossary === 1 && (signals.headingFit ?? 0) > 0.5;

function sharesOf({ signals }: Ranked) {
  const shares = Object.entries(WEIGHTS).map(([name, weight]) => {
    return [name, Number((weight * (signals[name] ?? 0)).toFixed(2))] as const;
  });
  return Object.fromEntries(shares.filter(([, share]) => share !== 0));
}

/** The best passage of a section, and a close second that the first does not show. */
function quotationsOf(section: Ranked, row: ResultRow): [Quotation, Quotation?] {
  const blocks = readBlocks(row.html ?? '');
  const passages = JSON.parse(row.passages ?? '[]') as Passage[];
  const startOf = ({ index }: { index: number }) => passages[index]?.[2] ?? 0;
  const [best, ...others] = isNamed(section) ? [] : section.passages;
  const first = quoteAt(blocks, best ? startOf(best) : 0);
  const isShown = (start: number) => {
    const block = blocks.find((one) => start <= one.start + one.text.length);
    return first.snippet.text.includes(block?.text.slice(start - block.start).slice(0, 30) ?? '');
  };
  const second = others.find(
    (other) => other.score > (best?.score ?? 0) - CLOSE_SECOND && !isShown(startOf(other)),
  );
  return [first, second && quoteAt(blocks, startOf(second))];
}

export async function textResults(sql: Sql, ranked: Ranked[], plan: Plan, options: SearchOptions) {
  const picks = ranked.map((one) => [one.id, isNamed(one) ? null : one.passages[0]?.index]);
  const rows = await sql.all<ResultRow>(RESULT_ROWS, [JSON.stringify(picks)]);
  const hitsIn = hitMarker(plan);

  function excerpt(row: ResultRow, fromStart: boolean): Quotation {
    const whole = (row.text ?? '').trimEnd();
    const passage = JSON.parse(row.passage ?? '[0,0,0,[]]') as Passage;
    const { text, at } = excerptOf(whole, fromStart ? [] : hitsIn(whole, row.heading));
    return { path: pathAt(passage, at), offset: passage[2] + at, snippet: { text, bold: [] } };
  }

  const results = rows.map((row, place): SearchResult => {
    const section = ranked[place] as Ranked;
    const { book, citation, heading } = row;
    const [first, second] =
      place === 0 ? quotationsOf(section, row) : [excerpt(row, isNamed(section))];
    const marked = (quotation: Quotation, name = '') => {
      const text = name + quotation.snippet.text;
      const hits = hitsIn(text, heading);
      const snippet = { text, bold: mergeRanges(text, hits) };
      return { ...quotation, snippet, hitQuery: withForms(plan.typed, hits) };
    };
    return {
      ...{ kind: 'section', id: section.id, book, citation, heading },
      ...marked(first, isNamed(section) && BOOK_TRAITS[book].isAlphabetical ? `${heading}: ` : ''),
      runnerUp: second && marked(second),
      shares: options.explain ? sharesOf(section) : undefined,
    };
  });
  const divisions = [
    ...new Set(
      rows.filter(({ book }) => !BOOK_TRAITS[book].isAlphabetical).map(({ division }) => division),
    ),
  ];
  return { results, divisions: divisions.map((one) => JSON.parse(one) as Division) };
}
