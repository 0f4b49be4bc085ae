import type { Notice } from '@avregs/edition/search';

import { Callout } from '../../ui/Callout';
import { absences } from './wording';

export function Absences({ notices }: { notices: Notice[] }) {
  return [...new Set(absences(notices))].map((text) => (
    <Callout key={text} tone="warning" icon="alert-circle-outline" text={text} />
  ));
}
