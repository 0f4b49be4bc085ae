import type { Book, ManifestEntry } from '@avregs/edition/format';
import * as install from '@avregs/edition/install';

import { database } from './database';

export const markAttempt = (entry: ManifestEntry, status: 'downloading' | 'failed') =>
  install.markAttempt(database, entry, status);

export const confirmCurrent = (entry: ManifestEntry) => install.confirmCurrent(database, entry);

export const markLaterFormat = (book: Book, format: number) =>
  install.markLaterFormat(database, book, format);

/** The books whose text changed in a swap that the user has not been told of. */
export const listNews = () =>
  database.all<{ book: Book; effectiveDate: string }>(
    `SELECT book, max(to_date) AS effectiveDate FROM edition_pair WHERE is_news
     GROUP BY book ORDER BY min(id)`,
  );

export const markNewsTold = () => database.run('UPDATE edition_pair SET is_news = 0 WHERE is_news');
