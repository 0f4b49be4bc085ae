import type { ReactNode } from 'react';

import { Page } from '../../ui/Page';
import type { ProFeature } from './access';
import { useEntitlementLoaded, useIsPro } from './entitlement';
import { Paywall } from './Paywall';

/** Wraps a whole screen that a link can open. Without Pro, the paywall stands in its place. */
export function ProOnly({ feature, children }: { feature: ProFeature; children: ReactNode }) {
  const loaded = useEntitlementLoaded();
  const isPro = useIsPro();
  if (!loaded) return <Page />;
  return isPro ? children : <Paywall feature={feature} />;
}
