import { CommonActions, useNavigation } from '@react-navigation/native';

import { holdTaps } from '../../ui/TapShield';
import { allows, type ProFeature } from './access';
import { useEntitlement } from './entitlement';

let waiting: { feature: ProFeature; action(): unknown } | undefined;

/** Whether a user who has `used` of a feature may have one more now. */
export const mayUse = (feature: ProFeature, used = 0) =>
  allows(useEntitlement.getState().entitlement, Date.now(), feature, used);

/** Returns a function that runs `action` with Pro: at once, or after a purchase on the paywall. */
export function useProGate() {
  const navigation = useNavigation();
  return (feature: ProFeature, action: () => unknown, used = 0): void => {
    if (mayUse(feature, used)) return void action();
    waiting = { feature, action };
    holdTaps();
    // Not a push, so that two quick taps open one paywall.
    navigation.dispatch(CommonActions.navigate('Paywall', { feature }));
  };
}

/** Finishes what opened the paywall for `feature`. */
export function finishWaitingAction(feature: ProFeature | undefined): void {
  const last = waiting;
  waiting = undefined;
  if (last && last.feature === feature) last.action();
}
