import { describeSection, pairSections } from '../changes/pairSections';
import { absentId } from '../changes/recordChanges';
import { BOOK_TRAITS } from '../format';
import { extendInventory, matchInventories, readInventory } from '../install/inventory';
import type { Sql } from '../sql';
import type { SavedEdition, SavedSection } from './savedFile';

type Wording = Pick<SavedSection, 'id' | 'heading' | 'text'>;

const describe = ({ id, heading, text }: Wording) => describeSection(id, heading, text);

/** Maps the file's ids to those of the active edition, as an update between the two would. */
export async function findSections(sql: Sql, { book, sections, inventory }: SavedEdition) {
  const active = await sql.get<{ id: string }>(
    `SELECT id FROM edition WHERE book = ? AND status = 'active'`,
    [book],
  );
  const present = await readInventory(sql, active?.id ?? '');
  const matches = matchInventories(book, inventory, present);

  // A section that was already gone at the export has no text left to go by.
  const headings = new Map(present.map(({ id, heading }) => [id, heading]));
  for (const { id, heading, text } of sections) {
    if (!text && !matches.has(id) && headings.get(id) === heading) matches.set(id, id);
  }

  const sought = sections.filter(({ id, text }) => text && !matches.has(id));
  if (sought.length === 0) return matches;
  const taken = new Set(matches.values());
  const names = new Set(sought.flatMap(({ id, heading }) => [id, heading]));
  const free = present.filter(
    ({ id, heading }) =>
      !taken.has(id) && (!BOOK_TRAITS[book].isCode || names.has(id) || names.has(heading)),
  );
  const candidates = await sql.all<Wording>(
    `SELECT s.id, s.heading, b.plain AS text
     FROM json_each(?) free CROSS JOIN section s ON s.id = free.value
     JOIN body b ON b.hash = s.body_hash WHERE NOT s.reserved`,
    [JSON.stringify(free.map(({ id }) => id))],
  );
  return new Map([
    ...matches,
    ...pairSections(book, sought.map(describe), candidates.map(describe)),
  ]);
}

/** Gives ids to sections that the active edition lacks. An update that has them takes them back. */
export async function keepAsAbsent(sql: Sql, edition: SavedEdition, sections: SavedSection[]) {
  const ids = new Map<string, string>();
  for (const { id, citation, heading } of sections) {
    const known = await sql.get<{ id: string }>(
      'SELECT id FROM absent_section WHERE section_id = ? AND heading = ?',
      [id, heading],
    );
    const keptId = known?.id ?? absentId(id, edition.id);
    await sql.run('INSERT OR IGNORE INTO absent_section VALUES (?, ?, ?, ?, ?, ?, NULL)', [
      keptId,
      edition.book,
      id,
      edition.id,
      citation,
      heading,
    ]);
    ids.set(id, keptId);
  }
  if (ids.size > 0) await extendInventory(sql, edition, edition.inventory);
  return ids;
}
