import { closestPath, type Citation } from '../citations';
import { sectionIds, type Book } from '../format';
import { readBlocks } from '../markup';
import type { Sql, SqlValue } from '../sql';
import { quoteAt } from './quote';
import { inScope, MAX_RESULTS, type SearchResult, type SearchScope } from './results';
import { OPENING_PASSAGE, passageText } from './schema';
import { excerptOf } from './snippet';
import { startingWith } from './vocabulary';

interface SectionRow {
  id: string;
  book: Book;
  citation: string;
  heading: string;
  opening: string;
}

function sectionsWhere(sql: Sql, scope: SearchScope, condition: string, params: SqlValue[]) {
  return sql.all<SectionRow>(
    `SELECT id, book, citation, heading, 
       ifnull((SELECT ${passageText('plain', 'value')} ${OPENING_PASSAGE}), '') AS opening
     FROM (SELECT * FROM section s WHERE ${condition} AND ${inScope('s', scope)}
           ORDER BY order_key LIMIT ${MAX_RESULTS}) JOIN body ON hash = body_hash
     ORDER BY order_key`,
    params,
  );
}

function toResult({ opening, ...section }: SectionRow): SearchResult {
  return {
    kind: 'section',
    ...section,
    snippet: { text: excerptOf(opening.trimEnd()).text, bold: [] },
  };
}

async function atParagraph(sql: Sql, row: SectionRow, labels: string[]): Promise<SearchResult> {
  const body = await sql.get<{ html: string }>(
    'SELECT html FROM section JOIN body ON hash = body_hash WHERE id = ?',
    [row.id],
  );
  const blocks = readBlocks(body?.html ?? '');
  const path = closestPath(
    blocks.flatMap((block) => block.path ?? []),
    labels,
  );
  const block = path && blocks.find((one) => one.path === path);
  const { snippet, ...place } = quoteAt(blocks, block ? block.start : 0);
  return { ...toResult(row), snippet, ...(block && place) };
}

/** The range such as `91.27-91.99` that holds the section `id`. */
async function rangeHolding(sql: Sql, scope: SearchScope, id: string) {
  const [, part, number] = /^14CFR-(\d+)\.(\d+)$/.exec(id) ?? [];
  if (!part) return undefined;
  const ranges = await sectionsWhere(sql, scope, `id BETWEEN ? AND ? AND id GLOB '*.*-*'`, [
    ...startingWith(sectionIds.rule(`${part}.`)),
  ]);
  return ranges.find((range) => {
    const [, first, last] = /\.(\d+)-(?:\d+\.)?(\d+)$/.exec(range.id) ?? [];
    return Number(first) <= Number(number) && Number(number) <= Number(last);
  });
}

async function tocResult(sql: Sql, scope: SearchScope, id: string): Promise<SearchResult[]> {
  const rows = await sql.all<Omit<SectionRow, 'opening'> & { within: string }>(
    `SELECT t.id, t.book, t.label AS citation, t.title AS heading,
       (SELECT trim(label || ' ' || title) FROM toc WHERE id = t.parent_id) AS within
     FROM toc t WHERE t.id = ? AND ${inScope('t', { filter: scope.filter })}`,
    [id],
  );
  return rows.map(({ within, ...node }) => ({
    kind: 'toc',
    ...node,
    snippet: { text: within, bold: [] },
  }));
}

async function namedBy(sql: Sql, scope: SearchScope, { sections, tocId }: Citation) {
  for (const { id, labels } of sections) {
    const [row] = await sectionsWhere(sql, scope, 'id = ?', [id]);
    if (row) return [await atParagraph(sql, row, labels)];
  }
  return tocId ? tocResult(sql, scope, tocId) : [];
}

async function nearTo(sql: Sql, scope: SearchScope, { sections, idPrefix }: Citation) {
  const range = await rangeHolding(sql, scope, sections.at(-1)?.id ?? '');
  const [start = ''] = idPrefix?.split('*') ?? [];
  const completions = idPrefix
    ? await sectionsWhere(sql, scope, 'id BETWEEN ? AND ? AND id GLOB ?', [
        ...startingWith(start),
        `${idPrefix}*`,
      ])
    : [];
  return [...(range ? [range] : []), ...completions].map(toResult);
}

/** What the likeliest reading of a citation names, and what it may be the start or a part of. */
export async function citationResults(sql: Sql, readings: Citation[], scope: SearchScope) {
  let near: SearchResult[] = [];
  for (const citation of readings) {
    const named = await namedBy(sql, scope, citation);
    if (named.length > 0) return { named, near: await nearTo(sql, scope, citation) };
    if (near.length === 0) near = await nearTo(sql, scope, citation);
  }
  return { named: [], near };
}
