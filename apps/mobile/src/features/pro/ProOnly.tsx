import type { ReactNode } from 'react';

import { Page } from '../../ui/Page';
import type { ProFeature } from './access';
import { useEntitlementLoaded, useIsPro } from './entitlement';
import { Paywall } from './Paywall';

interface Props {
  feature: ProFeature;
  /** What the screen shows this time needs no Pro. */
  isFree?: boolean;
  children: ReactNode;
}

/** Wraps a whole screen that a link can open. Without Pro, the paywall stands in its place. */
export function ProOnly({ feature, isFree, children }: Props) {
  const loaded = useEntitlementLoaded();
  const isPro = useIsPro();
  if (!loaded) return <Page />;
  return isPro || isFree ? children : <Paywall feature={feature} />;
}
