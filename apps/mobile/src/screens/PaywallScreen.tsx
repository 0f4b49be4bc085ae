import { Paywall } from '../features/pro/Paywall';
import { finishWaitingAction } from '../features/pro/useProGate';
import type { RouteProps } from '../navigation/routes';

export function PaywallScreen({ route, navigation }: RouteProps<'Paywall'>) {
  const feature = route.params?.feature;
  function onUnlocked() {
    navigation.goBack();
    finishWaitingAction(feature);
  }
  return <Paywall feature={feature} onUnlocked={onUnlocked} />;
}
