import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { allows, type ProFeature } from './access';
import { useEntitlement } from './entitlement';

/** Returns a check that opens the paywall, and gives false, when the feature is not unlocked. */
export function useProGate(): (feature: ProFeature, used?: number) => boolean {
  const navigation = useNavigation();
  return useCallback(
    (feature, used = 0) => {
      if (allows(useEntitlement.getState().entitlement, Date.now(), feature, used)) return true;
      // Not a push, so that a double tap opens one paywall.
      navigation.dispatch(CommonActions.navigate('Paywall', { feature }));
      return false;
    },
    [navigation],
  );
}
