import type { ProFeature } from '../features/pro/access';
import { Paywall } from '../features/pro/Paywall';
import type { RouteProps } from '../navigation/routes';

export function PaywallScreen({ route, navigation }: RouteProps<'Paywall'>) {
  const { feature } = (route.params ?? {}) as { feature?: ProFeature };
  return <Paywall feature={feature} onUnlocked={navigation.goBack} />;
}
