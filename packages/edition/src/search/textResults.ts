import { BOOK_TRAITS, type Book, type Passage } from '../format';
import type { Sql } from '../sql';
import { quoteBest } from './quoteBest';
import { hitMarker, withForms } from './hitMarker';
import type { Plan } from './plan';
import { mergeRanges } from './ranges';
import { sharesOf, type Ranked } from './rank';
import type { Division, Quotation, SearchOptions, SearchResult } from './results';
import { OPENING_PASSAGE, passageText } from './schema';
import { excerptOf, pathAt, type Hit } from './snippet';

interface ResultRow extends Division {
  place: number;
  book: Book;
  citation: string;
  heading: string;
  /** The `Passage` to show, as JSON, and its text. */
  passage: string | null;
  text: string | null;
  /** The whole body, of the first result alone. */
  html: string;
  passages: string;
}

const RESULT_ROWS = `
  WITH shown AS MATERIALIZED (
    SELECT picked.key AS place, s.book, citation, heading, division_id, b.key,
      ifnull(passages -> (picked.value ->> 1), (SELECT value ${OPENING_PASSAGE})) AS passage
    FROM json_each(?) picked CROSS JOIN section s ON s.id = picked.value ->> 0
    CROSS JOIN body b ON hash = body_hash)
  SELECT place, shown.book, citation, heading, toc.id, label, title,
    passage, ${passageText('plain', 'passage')} AS text,
    iif(place = 0, html, '') AS html, iif(place = 0, json(passages), '') AS passages
  FROM shown CROSS JOIN body USING (key) LEFT JOIN toc ON toc.id = division_id ORDER BY place`;

function divisionsOf(rows: ResultRow[]): Division[] {
  const numbered = rows.filter(({ id, book }) => id && !BOOK_TRAITS[book].isAlphabetical);
  return [...new Map(numbered.map(({ id, label, title }) => [id, { id, label, title }])).values()];
}

/** Quotes the first section's best passage, and gives an excerpt of each other's. */
export async function textResults(sql: Sql, ranked: Ranked[], plan: Plan, options: SearchOptions) {
  const picks = ranked.map(({ id, isNamed, passages }) => [
    id,
    isNamed ? null : passages[0]?.index,
  ]);
  const rows = await sql.all<ResultRow>(RESULT_ROWS, [JSON.stringify(picks)]);
  const hitsIn = hitMarker(plan);
  const hitQueryOf = withForms(plan.typed);

  const results = rows.map((row): SearchResult => {
    const { place, book, citation, heading } = row;
    const section = ranked[place] as Ranked;
    // A definition seldom repeats its term, so one found by that is shown under it.
    const name = section.isNamed && BOOK_TRAITS[book].isAlphabetical ? `${heading}: ` : '';
    const marked = (text: string, hits = hitsIn(text, heading)) => ({
      snippet: { text, bold: mergeRanges(text, hits) },
      hitQuery: hitQueryOf(hits),
    });
    const excerpt = (passage: Passage, whole: string): Quotation => {
      const hits: Hit[] | undefined = name ? undefined : hitsIn(whole, heading);
      const { text, at } = excerptOf(whole, hits);
      const shown = marked(name + text, text === whole ? hits : undefined);
      return { path: pathAt(passage, at), offset: passage[2] + at, ...shown };
    };
    const quote = () => {
      const { first, second } = quoteBest(section, row, options.within?.path);
      const runnerUp = second && excerpt(second.passage, second.text);
      return { ...first, ...marked(name + first.snippet.text), runnerUp };
    };
    return {
      kind: 'section',
      id: section.id,
      book,
      citation,
      heading,
      ...(place === 0
        ? quote()
        : excerpt(JSON.parse(row.passage ?? '[0,0,0,[]]'), row.text?.trimEnd() ?? '')),
      shares: options.explain ? sharesOf(section) : undefined,
    };
  });
  return { results, divisions: divisionsOf(rows) };
}
