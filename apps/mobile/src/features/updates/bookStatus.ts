import { BOOKS, type Book } from '@avregs/edition/format';
import { currencyOf, TRUSTED_DAYS, type Currency } from '@avregs/edition/install';

import { formatDay } from '../../ui/formatDay';
import { useEditions } from '../library/editions';
import { useToday } from './clock';

export type BookStatus = Currency & { text: string };

function describe(currency: Currency): string {
  const { effectiveDate, currentThrough } = currency.edition;
  switch (currency.state) {
    case 'current':
      return `Confirmed current ${formatDay(currentThrough)}`;
    case 'unconfirmed':
      return `May be out of date: last confirmed ${formatDay(currentThrough)}, over ${TRUSTED_DAYS} days ago`;
    case 'outdated': {
      const newerDate = currency.newer.effectiveDate;
      const dated = newerDate > effectiveDate ? ` (${formatDay(newerDate)})` : '';
      return `Out of date: a newer edition exists${dated}`;
    }
  }
}

/** The one source of what any screen says about how current a book is. */
export function useBookStatuses(): BookStatus[] {
  const [editions, today] = [useEditions(), useToday()];
  return BOOKS.flatMap((book) => {
    const currency = currencyOf(editions, book, today);
    return currency ? { ...currency, text: describe(currency) } : [];
  });
}

export const useBookStatus = (book: Book) =>
  useBookStatuses().find(({ edition }) => edition.book === book);
