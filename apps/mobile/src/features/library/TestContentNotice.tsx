import { Callout } from '../../ui/Callout';
import { useIsTestContent } from './editions';

export const TEST_CONTENT = 'Test content, not for flight';

export function TestContentNotice() {
  if (!useIsTestContent()) return null;
  return <Callout tone="warning" icon="warning" text={TEST_CONTENT} />;
}
