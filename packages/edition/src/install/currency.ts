import type { Book } from '../format';
import { findEdition, type Edition } from './editions';
import { replaces } from './wantsEdition';

export const TRUSTED_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

/** What is known of whether a book's active `edition` is the newest. */
export type Currency = { edition: Edition } & (
  { state: 'current' | 'unconfirmed' } | { state: 'outdated'; newer: Edition }
);

/** `today` is a `YYYY-MM-DD` date. Undefined until the book is installed. */
export function currencyOf(
  editions: readonly Edition[],
  book: Book,
  today: string,
): Currency | undefined {
  const edition = findEdition(editions, book, 'active');
  if (!edition) return undefined;
  const newer = editions.find(
    (other) => other.book === book && other.status !== 'superseded' && replaces(other, edition),
  );
  if (newer) return { edition, state: 'outdated', newer };
  const days = (Date.parse(today) - Date.parse(edition.currentThrough)) / DAY_MS;
  return { edition, state: days > TRUSTED_DAYS ? 'unconfirmed' : 'current' };
}
