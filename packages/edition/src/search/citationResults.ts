import { closestPath, type Citation, type Reading } from '../citations';
import type { Book } from '../format';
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

/** The section quoted at the cited paragraph, figure or table, or as near to it as there is one. */
async function quoted(sql: Sql, row: SectionRow, { labels = [], exhibit }: Reading) {
  const body = await sql.get<{ html: string }>(
    'SELECT html FROM section JOIN body ON hash = body_hash WHERE id = ?',
    [row.id],
  );
  const blocks = readBlocks(body?.html ?? '');
  const paths = blocks.flatMap((block) => block.path ?? []);
  const { path = exhibit, isExact } = closestPath(paths, labels);
  const block = path && blocks.find((one) => one.path === path);
  const { snippet } = quoteAt(exhibit && block ? [block] : blocks, block ? block.start : 0);
  return {
    named: { ...toResult(row), snippet, ...(block && { path, offset: block.start }) },
    isExact,
  };
}

/** The range such as `91.27-91.99` that holds the section `id`. */
async function rangeHolding(sql: Sql, scope: SearchScope, id: string) {
  const [, part, number] = /^(.*\.)(\d+)$/.exec(id) ?? [];
  if (!part) return undefined;
  const ranges = await sectionsWhere(sql, scope, `id BETWEEN ? AND ? AND id GLOB '*.*-*'`, [
    ...startingWith(part),
  ]);
  return ranges.find((range) => {
    const [, first, last] = /\.(\d+)-(?:\d+\.)?(\d+)$/.exec(range.id) ?? [];
    return Number(first) <= Number(number) && Number(number) <= Number(last);
  });
}

async function tocResult(sql: Sql, scope: SearchScope, id: string): Promise<SearchResult[]> {
  const rows = await sql.all<Omit<SectionRow, 'opening'> & { within: string }>(
    `SELECT t.id, t.book, t.label AS citation, t.title AS heading,
       ifnull((SELECT trim(label || ' ' || title) FROM toc WHERE id = t.parent_id), '') AS within
     FROM toc t WHERE t.id = ? AND ${inScope('t', { filter: scope.filter })}`,
    [id],
  );
  return rows.map(({ within, ...node }) => ({
    kind: 'toc',
    ...node,
    snippet: { text: within, bold: [] },
  }));
}

const startsLike = (pattern: string) => [...startingWith(pattern.replace(/\*.*/, '')), pattern];
const STARTS_LIKE = 'id BETWEEN ? AND ? AND id GLOB ?';

async function sectionOf(sql: Sql, scope: SearchScope, { sectionId, exhibit, idPrefix }: Reading) {
  if (exhibit) {
    const holdsIt = `${STARTS_LIKE} AND instr((SELECT html FROM body WHERE hash = s.body_hash), ?)`;
    const params = [...startsLike(`${idPrefix}*`), `data-path="${exhibit}"`];
    return (await sectionsWhere(sql, scope, holdsIt, params))[0];
  }
  if (!sectionId) return undefined;
  // An SFAR is printed in one part, and other parts hold a stub that points there.
  const fullest = `id = (SELECT id FROM section JOIN body ON hash = body_hash WHERE ${STARTS_LIKE}
    ORDER BY octet_length(plain) DESC LIMIT 1)`;
  return (await sectionsWhere(sql, scope, fullest, startsLike(sectionId)))[0];
}

export interface Resolved extends Citation {
  /** What the likeliest of its readings that exists names. */
  named?: SearchResult;
  /** False when it names nothing, or a paragraph that its section lacks. */
  isExact: boolean;
}

export async function resolve(sql: Sql, citation: Citation, scope: SearchScope): Promise<Resolved> {
  for (const reading of citation.readings) {
    const read = { ...citation, readings: [reading] };
    const row = await sectionOf(sql, scope, reading);
    if (row) return { ...read, ...(await quoted(sql, row, reading)) };
    const [named] = reading.tocId ? await tocResult(sql, scope, reading.tocId) : [];
    if (named) return { ...read, named, isExact: true };
  }
  return { ...citation, isExact: false };
}

/** The sections that a citation may be the start of, or the reserved range that it is part of. */
export async function sectionsNear(sql: Sql, { readings }: Citation, scope: SearchScope) {
  for (const { sectionId = '', idPrefix, exhibit } of readings) {
    const range = await rangeHolding(sql, scope, sectionId);
    const completions =
      idPrefix && !exhibit
        ? await sectionsWhere(sql, scope, STARTS_LIKE, startsLike(`${idPrefix}*`))
        : [];
    if (range || completions.length > 0)
      return [...(range ? [range] : []), ...completions].map(toResult);
  }
  return [];
}
