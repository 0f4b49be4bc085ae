import type { Sql } from '../sql';
import { anchorIn } from './anchorAt';
import { foldText, type FoldedText } from './foldedText';
import { relocate, type Placed } from './relocate';

/** How much text marks a reading place. */
const PLACE_LENGTH = 40;

type StoredHighlight = Placed & { id: string; orphaned: number };

async function readText(sql: Sql, hash: string | undefined): Promise<FoldedText | undefined> {
  const body = await sql.get<{ plain: string }>('SELECT plain FROM body WHERE hash = ?', [
    hash ?? null,
  ]);
  return body && foldText(body.plain);
}

async function moveHighlights(sql: Sql, sectionId: string, from?: FoldedText, to?: FoldedText) {
  const highlights = await sql.all<StoredHighlight>(
    `SELECT id, start_offset AS start, quote, text_before AS textBefore, text_after AS textAfter,
       orphaned FROM highlight WHERE section_id = ?`,
    [sectionId],
  );
  const updates = highlights.map((highlight) => {
    const span = to && relocate(highlight, highlight.orphaned ? undefined : from, to);
    return { id: highlight.id, ...span, ...(span && anchorIn(to, span.start, span.end)) };
  });
  // An orphan keeps its quote and context, so that it can come back.
  await sql.run(
    `UPDATE highlight SET orphaned = u.value ->> 'start' IS NULL,
       start_offset = coalesce(u.value ->> 'start', start_offset),
       end_offset = coalesce(u.value ->> 'end', end_offset),
       quote = coalesce(u.value ->> 'quote', quote),
       text_before = coalesce(u.value ->> 'textBefore', text_before),
       text_after = coalesce(u.value ->> 'textAfter', text_after)
     FROM json_each(?) u WHERE highlight.id = u.value ->> 'id'`,
    [JSON.stringify(updates)],
  );
}

async function moveReadingPlace(sql: Sql, sectionId: string, from?: FoldedText, to?: FoldedText) {
  const place = await sql.get<{ start: number }>(
    'SELECT text_offset AS start FROM reading_place WHERE section_id = ? AND text_offset > 0',
    [sectionId],
  );
  if (!place || !to) return;
  const { start } = place;
  const found =
    from && relocate({ ...anchorIn(from, start, start + PLACE_LENGTH), start }, from, to);
  await sql.run('UPDATE reading_place SET text_offset = ? WHERE section_id = ?', [
    found?.start ?? to.text.lastIndexOf('\n', start - 1) + 1,
    sectionId,
  ]);
}

/** Moves a section's highlights and reading place from one body to another. Either may be lost. */
export async function reanchor(sql: Sql, sectionId: string, oldHash?: string, newHash?: string) {
  const [from, to] = [await readText(sql, oldHash), await readText(sql, newHash)];
  await moveHighlights(sql, sectionId, from, to);
  await moveReadingPlace(sql, sectionId, from, to);
}
