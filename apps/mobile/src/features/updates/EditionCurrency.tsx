import type { Book } from '@avregs/edition/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { AppText } from '../../ui/AppText';
import { formatDay } from '../../ui/formatDay';
import { useActiveEdition } from '../library/editions';

const STALE_AFTER_DAYS = 30;

export function EditionCurrency({ book }: { book: Book }) {
  const edition = useActiveEdition(book);
  if (!edition) return null;
  const confirmed = formatDay(edition.currentThrough);
  const age = differenceInCalendarDays(new Date(), parseISO(edition.currentThrough));
  return (
    <>
      <AppText kind="small" tone="muted">
        {`Effective ${formatDay(edition.effectiveDate)}`}
      </AppText>
      {age > STALE_AFTER_DAYS ? (
        <AppText kind="small" tone="warning">
          {`May be out of date: last confirmed ${confirmed}, over ${STALE_AFTER_DAYS} days ago`}
        </AppText>
      ) : (
        <AppText kind="small" tone="muted">{`Confirmed current ${confirmed}`}</AppText>
      )}
    </>
  );
}
