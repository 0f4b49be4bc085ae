import type { Book } from '@avregs/edition/format';

import { sha256OfBytes } from '../device/sha256';
import { readBody } from './bodyRepository';
import { assertIntact } from './damage';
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

export async function findSection(id: string): Promise<Section | undefined> {
  const row = await database.get<Omit<Section, 'bodyHtml' | 'plainText'> & { bodyHash: string }>(
    `SELECT id, book, parent_id AS parentId, citation, heading, reserved, order_key AS orderKey,
       body_hash AS bodyHash
     FROM section WHERE id = ?`,
    [id],
  );
  return row && { ...row, ...(await readBody(row.bodyHash)) };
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

/** The sections that this one cites, in their books' order. */
export function listCited(id: string): Promise<SectionName[]> {
  return database.all<SectionName>(
    `SELECT s.id, s.citation, s.heading FROM reference r CROSS JOIN section s ON s.id = r.to_id
     WHERE r.from_id = ? ORDER BY s.order_key`,
    [id],
  );
}

export async function findFigure(hash: string) {
  const figure = await database.get<{ mime: string; bytes: Uint8Array<ArrayBuffer> }>(
    'SELECT mime, bytes FROM figure WHERE hash = ?',
    [hash],
  );
  if (figure) assertIntact((await sha256OfBytes(figure.bytes)) === hash);
  return figure;
}
