import type { Book } from '@avregs/edition/format';

import { database } from './database';

export interface SectionName {
  id: string;
  citation: string;
  heading: string;
}

export interface Section extends SectionName {
  book: Book;
  parentId: string;
  reserved: number;
  orderKey: number;
  bodyHtml: string;
  plainText: string;
}

export function findSection(id: string) {
  return database.get<Section>(
    `SELECT s.id, s.book, s.parent_id AS parentId, s.citation, s.heading, s.reserved,
       s.order_key AS orderKey, b.html AS bodyHtml, b.plain AS plainText
     FROM section s JOIN body b ON b.hash = s.body_hash WHERE s.id = ?`,
    [id],
  );
}

/** The section before or after this one in its book. Reserved numbers are passed over. */
export function findNeighbour(
  { book, orderKey }: Pick<Section, 'book' | 'orderKey'>,
  side: 'previous' | 'next',
) {
  const [comparison, direction] = side === 'next' ? ['>', 'ASC'] : ['<', 'DESC'];
  return database.get<SectionName>(
    `SELECT id, citation, heading FROM section
     WHERE book = ? AND order_key ${comparison} ? AND NOT reserved
     ORDER BY order_key ${direction} LIMIT 1`,
    [book, orderKey],
  );
}

/** The sections that cite this one: regulations first, then the manual, then the glossary. */
export function listCiting(id: string): Promise<SectionName[]> {
  return database.all<SectionName>(
    `SELECT s.id, s.citation, s.heading FROM reference r JOIN section s ON s.id = r.from_id
     WHERE r.to_id = ? ORDER BY s.book <> 'REG', s.book, s.order_key`,
    [id],
  );
}

export function findFigure(hash: string) {
  return database.get<{ mime: string; bytes: Uint8Array }>(
    'SELECT mime, bytes FROM figure WHERE hash = ?',
    [hash],
  );
}
