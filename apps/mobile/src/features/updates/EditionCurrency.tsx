import type { Book } from '@avregs/edition/format';

import { AppText } from '../../ui/AppText';
import { formatDay } from '../../ui/formatDay';
import { useBookStatus } from './bookStatus';

export function EditionCurrency({ book }: { book: Book }) {
  const status = useBookStatus(book);
  if (!status) return null;
  return (
    <>
      <AppText kind="small" tone="muted">
        {`Effective ${formatDay(status.edition.effectiveDate)}`}
      </AppText>
      <AppText kind="small" tone={status.state === 'current' ? 'muted' : 'warning'}>
        {status.text}
      </AppText>
    </>
  );
}
