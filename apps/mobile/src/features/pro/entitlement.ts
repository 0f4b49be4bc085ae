import { useEffect } from 'react';
import { AppState } from 'react-native';
import * as z from 'zod/mini';

import { createStoredState } from '../../db/storedState';
import { hasPro } from './access';
import { entitlementSchema, NO_ENTITLEMENT } from './billing';
import { billing } from './localBilling';

/** What the store last said, which is trusted for as long as `standingOf` allows. */
export const { useStored: useEntitlement, useLoaded: useEntitlementLoaded } = createStoredState(
  'entitlement',
  z.object({ entitlement: z.catch(entitlementSchema, NO_ENTITLEMENT) }),
);

export const useIsPro = () => useEntitlement(({ entitlement }) => hasPro(entitlement, Date.now()));

async function verifyEntitlement() {
  const before = useEntitlement.getState().entitlement;
  const answer = await billing.currentEntitlement().catch(() => before);
  // A purchase made meanwhile is newer. The state is always set, since time alone can end Pro.
  useEntitlement.setState(({ entitlement }) => ({
    entitlement: entitlement === before ? answer : entitlement,
  }));
}

/** Asks the store at launch and on each return to the foreground. */
export function useEntitlementChecks(): void {
  const loaded = useEntitlementLoaded();
  useEffect(() => {
    if (!loaded) return;
    void verifyEntitlement();
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void verifyEntitlement();
    });
    return () => listener.remove();
  }, [loaded]);
}
