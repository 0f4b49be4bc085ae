import { BOOK_TRAITS } from '@avregs/edition/format';

import type { ChangeSummary, EditionPair } from '../../db/changesRepository';
import { formatDay } from '../../ui/formatDay';

export function describeDates({ fromDate, toDate }: Pick<EditionPair, 'fromDate' | 'toDate'>) {
  return fromDate === toDate
    ? `Revision of ${formatDay(toDate)}`
    : `${formatDay(fromDate)} to ${formatDay(toDate)}`;
}

export function tagOf({ kind, extent }: ChangeSummary) {
  if (kind === 'added') return { text: 'Added', tone: 'success' } as const;
  if (kind === 'removed') return { text: 'Removed', tone: 'danger' } as const;
  if (extent === 'style') return { text: 'Style only', tone: 'muted' } as const;
  if (extent === 'notes') return { text: 'Source notes only', tone: 'muted' } as const;
  if (extent === 'number') return { text: 'Renumbered', tone: 'muted' } as const;
  return { text: 'Amended', tone: 'accent' } as const;
}

export const nameOf = ({ book, citation, heading }: ChangeSummary) =>
  BOOK_TRAITS[book].isAlphabetical ? heading : citation;
