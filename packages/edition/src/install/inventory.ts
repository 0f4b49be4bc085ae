import { normalise } from '../changes/normalise';
import { BOOK_TRAITS, type Book } from '../format';
import type { Sql } from '../sql';
import type { Edition } from './editions';

type StoredEntry = [id: string, citation: string, heading: string, group: string, hash: string];

export interface InventoryEntry {
  id: string;
  citation: string;
  heading: string;
  /** In the manual, the title of the section that holds the paragraph. */
  group: string;
  hash: string;
}

/** Notes down the edition that has just become active. */
export async function saveInventory(sql: Sql, { id, book }: Edition): Promise<void> {
  await sql.run('UPDATE edition_outline SET is_latest = 0 WHERE book = ?', [book]);
  await sql.run(
    `INSERT OR REPLACE INTO edition_outline
     SELECT ?, ?, 1, json_group_array(json_array(s.id, s.citation, s.heading,
       iif(?, coalesce((SELECT title FROM toc WHERE id = s.parent_id), ''), ''),
       substr(s.body_hash, 1, 16)))
     FROM section s WHERE +s.book = ?`,
    [id, book, Number(BOOK_TRAITS[book].reusesNumbers), book],
  );
}

export async function readInventory(sql: Sql, editionId: string): Promise<InventoryEntry[]> {
  const row = await sql.get<{ sections: string }>(
    'SELECT sections FROM edition_outline WHERE edition_id = ?',
    [editionId],
  );
  const entries = JSON.parse(row?.sections ?? '[]') as StoredEntry[];
  return entries.map(([id, citation, heading, group, hash]) => ({
    id,
    citation,
    heading,
    group,
    hash,
  }));
}

/** Adds to what is noted of an edition that another device had. */
export async function extendInventory(
  sql: Sql,
  { id, book }: Pick<Edition, 'id' | 'book'>,
  entries: InventoryEntry[],
): Promise<void> {
  const byId = new Map<string, StoredEntry>();
  for (const entry of [...entries, ...(await readInventory(sql, id))]) {
    byId.set(entry.id, [entry.id, entry.citation, entry.heading, entry.group, entry.hash]);
  }
  await sql.run(
    `INSERT INTO edition_outline VALUES (?, ?, 0, ?)
     ON CONFLICT DO UPDATE SET sections = excluded.sections WHERE NOT is_latest`,
    [id, book, JSON.stringify([...byId.values()])],
  );
}

type Field = keyof InventoryEntry;

/** Strongest first. Without the old text there is no weighing, so a match must be unique. */
const MATCH_ON: Field[][] = [
  ['id', 'heading', 'hash'],
  ['heading', 'hash'],
  ['id', 'heading', 'group'],
];
const MANUAL_MATCH_ON: Field[][] = [...MATCH_ON, ['heading', 'group'], ['heading']];

function uniqueIds(inventory: InventoryEntry[], fields: Field[]): Map<string, string | undefined> {
  const ids = new Map<string, string | undefined>();
  for (const entry of inventory) {
    const key = fields.map((field) => normalise(entry[field]).toLowerCase()).join('\n');
    ids.set(key, ids.has(key) ? undefined : entry.id);
  }
  return ids;
}

/** Maps old ids to new ones where the two are surely the same section. */
export function matchInventories(book: Book, before: InventoryEntry[], after: InventoryEntry[]) {
  const matches = new Map<string, string>();
  const taken = new Set<string>();
  for (const fields of BOOK_TRAITS[book].reusesNumbers ? MANUAL_MATCH_ON : MATCH_ON) {
    if (matches.size === before.length) break;
    const newIds = uniqueIds(after, fields);
    for (const [key, from] of uniqueIds(before, fields)) {
      const to = newIds.get(key);
      if (!from || !to || matches.has(from) || taken.has(to)) continue;
      matches.set(from, to);
      taken.add(to);
    }
  }
  return matches;
}
