import { closestPath, type Citation } from '../citations';
import { sectionIds, type Book, type Passage } from '../format';
import type { Sql, SqlValue } from '../sql';
import { inFilter, MAX_RESULTS, type SearchFilter, type SearchResult } from './results';
import { openingSnippet } from './snippet';
import { startingWith } from './vocabulary';

interface SectionRow {
  id: string;
  book: Book;
  citation: string;
  heading: string;
  opening: string;
}

const EXCERPT = 300;

function sectionsWhere(sql: Sql, filter: SearchFilter, condition: string, params: SqlValue[]) {
  return sql.all<SectionRow>(
    `SELECT id, book, citation, heading, substr(plain, 1, ${EXCERPT}) AS opening
     FROM (SELECT * FROM section s WHERE ${condition} AND ${inFilter('s', filter)}
           ORDER BY order_key LIMIT ${MAX_RESULTS}) JOIN body ON hash = body_hash
     ORDER BY order_key`,
    params,
  );
}

function toResult({ opening, ...section }: SectionRow): SearchResult {
  return { kind: 'section', ...section, snippet: openingSnippet(opening) };
}

async function atParagraph(sql: Sql, row: SectionRow, labels: string[]): Promise<SearchResult> {
  if (labels.length === 0) return toResult(row);
  const body = await sql.get<{ passages: string; plain: string }>(
    'SELECT passages, plain FROM section JOIN body ON hash = body_hash WHERE id = ?',
    [row.id],
  );
  const paragraphs = (JSON.parse(body?.passages ?? '[]') as Passage[]).flatMap(([, , start, all]) =>
    all.map(([offset, path]) => ({ offset: start + offset, path })),
  );
  const path = closestPath(
    paragraphs.map((paragraph) => paragraph.path),
    labels,
  );
  const found = paragraphs.find((paragraph) => paragraph.path === path);
  if (!body || !found) return toResult(row);
  const opening = body.plain.slice(found.offset, found.offset + EXCERPT);
  return { ...toResult({ ...row, opening }), ...found };
}

/** The range such as `91.27-91.99` that holds the section `id`. */
async function rangeHolding(sql: Sql, filter: SearchFilter, id: string) {
  const [, part, number] = /^14CFR-(\d+)\.(\d+)$/.exec(id) ?? [];
  if (!part) return undefined;
  const ranges = await sectionsWhere(sql, filter, `id BETWEEN ? AND ? AND id GLOB '*.*-*'`, [
    ...startingWith(sectionIds.rule(`${part}.`)),
  ]);
  return ranges.find((range) => {
    const [, first, last] = /\.(\d+)-(?:\d+\.)?(\d+)$/.exec(range.id) ?? [];
    return Number(first) <= Number(number) && Number(number) <= Number(last);
  });
}

async function tocResult(sql: Sql, filter: SearchFilter, id: string): Promise<SearchResult[]> {
  const rows = await sql.all<Omit<SectionRow, 'opening'> & { within: string }>(
    `SELECT t.id, t.book, t.label AS citation, t.title AS heading,
       (SELECT trim(label || ' ' || title) FROM toc WHERE id = t.parent_id) AS within
     FROM toc t WHERE t.id = ? AND ${inFilter('t', filter)}`,
    [id],
  );
  return rows.map(({ within, ...node }) => ({
    kind: 'toc',
    ...node,
    snippet: { text: within, bold: [] },
  }));
}

async function namedBy(sql: Sql, filter: SearchFilter, { sections, tocId }: Citation) {
  for (const { id, labels } of sections) {
    const [row] = await sectionsWhere(sql, filter, 'id = ?', [id]);
    if (row) return [await atParagraph(sql, row, labels)];
  }
  return tocId ? tocResult(sql, filter, tocId) : [];
}

async function nearTo(sql: Sql, filter: SearchFilter, { sections, idPrefix }: Citation) {
  const range = await rangeHolding(sql, filter, sections.at(-1)?.id ?? '');
  const [start = ''] = idPrefix?.split('*') ?? [];
  const completions = idPrefix
    ? await sectionsWhere(sql, filter, 'id BETWEEN ? AND ? AND id GLOB ?', [
        ...startingWith(start),
        `${idPrefix}*`,
      ])
    : [];
  return [...(range ? [range] : []), ...completions].map(toResult);
}

/** What the likeliest reading of a citation names, and what it may be the start or a part of. */
export async function citationResults(sql: Sql, readings: Citation[], filter: SearchFilter) {
  let near: SearchResult[] = [];
  for (const citation of readings) {
    const named = await namedBy(sql, filter, citation);
    if (named.length > 0) return { named, near: await nearTo(sql, filter, citation) };
    if (near.length === 0) near = await nearTo(sql, filter, citation);
  }
  return { named: [], near };
}
