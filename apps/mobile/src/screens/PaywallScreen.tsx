import { Paywall } from '../features/pro/Paywall';
import type { RouteProps } from '../navigation/routes';

export function PaywallScreen({ route, navigation }: RouteProps<'Paywall'>) {
  return <Paywall feature={route.params?.feature} onUnlocked={navigation.goBack} />;
}
