import { anchorIn } from '../anchors/anchorAt';
import { fold } from '../anchors/foldedText';
import { finderOf } from '../anchors/reanchor';
import type { Sql } from '../sql';
import { LONGEST_NOTE } from './highlightStyle';
import type { SavedHighlight, SavedSection } from './savedFile';

/** Takes each highlight to its place in `text`, or makes an orphan of it. */
function placeIn(text: string, saved: SavedSection): SavedHighlight[] {
  const stood = ({ state, quote, start }: SavedHighlight) =>
    state !== 'orphaned' && saved.text.startsWith(quote, start);
  if (text === saved.text && saved.highlights.every(stood)) return saved.highlights;
  const find = finderOf(saved.text || undefined, text);
  const folded = fold(text);
  return saved.highlights.map((highlight) => {
    const { start, quote, state } = highlight;
    const orphaned = Number(!stood(highlight));
    const found = find.highlight({ ...highlight, end: start + quote.length, orphaned });
    if (!found) return { ...highlight, state: 'orphaned' };
    return {
      ...highlight,
      ...anchorIn({ text, folded }, found.start, found.end),
      start: found.start,
      state: found.isReworded || state === 'reworded' ? 'reworded' : 'intact',
    };
  });
}

/** Returns whether the highlight brought anything new. No word of either note is lost. */
async function merge(sql: Sql, sectionId: string, editionId: string, highlight: SavedHighlight) {
  const { id, start, quote, textBefore, textAfter, color, note, createdAt, state } = highlight;
  const twins = await sql.all<{ id: string; note: string }>(
    `SELECT id, note FROM highlight WHERE id = ?
       OR section_id = ? AND quote = ? AND iif(orphaned, text_before = ?, start_offset = ?)`,
    [id, sectionId, quote, textBefore, start],
  );
  if (twins.some((twin) => twin.note.includes(note))) return false;

  const [twin] = twins;
  const both = !twin || note.includes(twin.note) ? note : `${twin.note}\n${note}`;
  if (twin && both.length <= LONGEST_NOTE) {
    await sql.run('UPDATE highlight SET note = ? WHERE id = ?', [both, twin.id]);
    return true;
  }
  await sql.run(
    `INSERT INTO highlight (id, section_id, start_offset, end_offset, quote, text_before,
       text_after, color, note, created_at, orphaned, changed_in)
     VALUES (coalesce(?, lower(hex(randomblob(16)))), ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      ...[twin ? null : id, sectionId, start, start + quote.length],
      ...[quote, textBefore, textAfter, color, note, createdAt],
      Number(state === 'orphaned'),
      state === 'reworded' ? editionId : null,
    ],
  );
  return true;
}

/** `saved` has the device's id. Returns how many of its highlights were new or had a new note. */
export async function mergeHighlights(sql: Sql, saved: SavedSection): Promise<number> {
  if (saved.highlights.length === 0) return 0;
  const section = await sql.get<{ text: string; editionId: string }>(
    `SELECT b.plain AS text, e.id AS editionId FROM section s JOIN body b ON b.hash = s.body_hash
     JOIN edition e ON e.book = s.book AND e.status = 'active' WHERE s.id = ?`,
    [saved.id],
  );
  let added = 0;
  for (const highlight of placeIn(section?.text ?? '', saved)) {
    if (await merge(sql, saved.id, section?.editionId ?? '', highlight)) added += 1;
  }
  return added;
}
