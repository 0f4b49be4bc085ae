import type { Book } from '@avregs/edition/format';

import { Callout } from '../../ui/Callout';
import { useIsTestContent } from './editions';

export function TestContentNotice({ book }: { book?: Book }) {
  if (!useIsTestContent(book)) return null;
  return <Callout tone="warning" icon="warning" text="Test content, not for flight" />;
}
