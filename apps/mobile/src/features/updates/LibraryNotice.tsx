import { BOOK_TRAITS, BOOKS } from '@avregs/edition/format';

import { Callout } from '../../ui/Callout';
import { formatDay } from '../../ui/formatDay';
import { useIsTestContent } from '../library/editions';
import { TEST_CONTENT } from '../library/TestContentNotice';
import { useBookStatuses, type BookStatus } from './bookStatus';

const nameOf = ({ edition }: BookStatus) => BOOK_TRAITS[edition.book].name;

function outdatedLine(statuses: BookStatus[]): string[] {
  if (statuses.length < 2) return statuses.map((status) => `${nameOf(status)} · ${status.text}`);
  return [`Out of date: a newer edition exists (${statuses.map(nameOf).join(', ')})`];
}

/** One line for all the books that nobody has confirmed lately, with the oldest of their dates. */
function unconfirmedLine(statuses: BookStatus[]): string[] {
  const [oldest] = statuses.map(({ edition }) => edition.currentThrough).sort();
  if (!oldest) return [];
  const subject =
    statuses.length === BOOKS.length ? 'May' : `${statuses.map(nameOf).join(' and ')} may`;
  return [`${subject} be out of date: last confirmed ${formatDay(oldest)}`];
}

/** Every reason not to trust the books, in one box. */
export function LibraryNotice() {
  const statuses = useBookStatuses();
  const inState = (wanted: BookStatus['state']) => statuses.filter(({ state }) => state === wanted);
  const [first, ...rest] = [
    ...(useIsTestContent() ? [TEST_CONTENT] : []),
    ...outdatedLine(inState('outdated')),
    ...unconfirmedLine(inState('unconfirmed')),
  ];
  return first ? <Callout tone="warning" icon="warning" text={first} details={rest} /> : null;
}
