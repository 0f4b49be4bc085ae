import type { ChangeExtent } from '../changes';
import type { Sql } from '../sql';
import { anchorIn, type Anchor } from './anchorAt';
import { carrier } from './carry';
import { fold, type Span } from './foldedText';
import { follower, recogniser, type FoundQuote } from './relocate';

/** How much text marks a reading place. */
const PLACE_LENGTH = 40;

type StoredHighlight = Anchor & Span & { id: string; orphaned: number };

/** What a swap did to a section. Either body may be lost. */
export interface SectionSwap {
  sectionId: string;
  oldHash?: string;
  newHash?: string;
  editionId: string;
  /** `none` where the government changed no word. Unset where the texts were not compared. */
  extent?: ChangeExtent | 'none';
}

async function readText(sql: Sql, hash: string | undefined): Promise<string | undefined> {
  const body = await sql.get<{ plain: string }>('SELECT plain FROM body WHERE hash = ?', [
    hash ?? null,
  ]);
  return body?.plain;
}

/** Each way of finding is prepared only if a row needs it. */
export function finderOf(from: string | undefined, to: string, extent?: SectionSwap['extent']) {
  let following: ReturnType<typeof follower> | undefined;
  let recognise: ReturnType<typeof recogniser> | undefined;
  let carry: ReturnType<typeof carrier> | undefined;
  return {
    highlight(highlight: StoredHighlight): (Span & Partial<FoundQuote>) | undefined {
      if (from === undefined || highlight.orphaned)
        return (recognise ??= recogniser(to))(highlight);
      const found = (following ??= follower(from, to)).follow(highlight);
      return found ?? (extent === 'none' ? (carry ??= carrier(from, to))(highlight) : undefined);
    },
    place(start: number): number | undefined {
      if (from === undefined) return undefined;
      const { follow, paragraphAt } = (following ??= follower(from, to));
      return follow({ start, end: start + PLACE_LENGTH })?.start ?? paragraphAt(start);
    },
  };
}

type Finder = ReturnType<typeof finderOf>;

async function moveHighlights(sql: Sql, swap: SectionSwap, to: string, find: Finder) {
  const highlights = await sql.all<StoredHighlight>(
    `SELECT id, start_offset AS start, end_offset AS "end", quote, text_before AS textBefore,
       text_after AS textAfter, orphaned FROM highlight WHERE section_id = ?`,
    [swap.sectionId],
  );
  const text = { text: to, folded: fold(to) };
  const mayBeReworded = swap.extent !== 'none' && swap.extent !== 'style';
  const updates = highlights.map((highlight) => {
    const found = find.highlight(highlight);
    const isChanged = found ? found.isReworded && mayBeReworded : !highlight.orphaned;
    return {
      id: highlight.id,
      changedIn: isChanged ? swap.editionId : undefined,
      ...found,
      ...(found && anchorIn(text, found.start, found.end)),
    };
  });
  // An orphan keeps its quote and context, so that it can come back.
  await sql.run(
    `UPDATE highlight SET orphaned = u.value ->> 'start' IS NULL,
       changed_in = coalesce(u.value ->> 'changedIn',
         iif(orphaned AND u.value ->> 'start' IS NOT NULL, NULL, changed_in)),
       start_offset = coalesce(u.value ->> 'start', start_offset),
       end_offset = coalesce(u.value ->> 'end', end_offset),
       quote = coalesce(u.value ->> 'quote', quote),
       text_before = coalesce(u.value ->> 'textBefore', text_before),
       text_after = coalesce(u.value ->> 'textAfter', text_after)
     FROM json_each(?) u WHERE highlight.id = u.value ->> 'id'`,
    [JSON.stringify(updates)],
  );
}

async function moveReadingPlace(sql: Sql, sectionId: string, to: string, find: Finder) {
  const place = await sql.get<{ start: number }>(
    'SELECT text_offset AS start FROM reading_place WHERE section_id = ? AND text_offset > 0',
    [sectionId],
  );
  if (!place) return;
  await sql.run('UPDATE reading_place SET text_offset = ? WHERE section_id = ?', [
    find.place(place.start) ?? to.lastIndexOf('\n', place.start - 1) + 1,
    sectionId,
  ]);
}

/** Moves a section's highlights and reading place from one body to another. */
export async function reanchor(sql: Sql, swap: SectionSwap) {
  const [from, to = ''] = [await readText(sql, swap.oldHash), await readText(sql, swap.newHash)];
  if (from === to) return;
  const find = finderOf(from, to, swap.extent);
  await moveHighlights(sql, swap, to, find);
  if (to) await moveReadingPlace(sql, swap.sectionId, to, find);
}
