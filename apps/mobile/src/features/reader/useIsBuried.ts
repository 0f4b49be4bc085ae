import { useNavigationState, useRoute } from '@react-navigation/native';
import { Platform } from 'react-native';

/** A swipe back uncovers the screen below. A browser hides it, and it then measures nothing. */
const KEPT_BELOW_THE_TOP = Platform.OS === 'web' ? 0 : 1;

/** Whether this screen lies too deep in its stack to be seen. */
export function useIsBuried(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) =>
    routes.some((route, depth) => route.key === key && depth < index - KEPT_BELOW_THE_TOP),
  );
}
