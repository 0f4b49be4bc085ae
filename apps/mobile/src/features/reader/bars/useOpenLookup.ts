import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Opens Search over the reader. An earlier search leaves the stack with what led to and from it, or
 * after a lesson's questions the tabs would be dozens of Backs away. Recent places still has them.
 */
export function useOpenLookup() {
  const navigation = useNavigation();
  const reader = useRoute();
  return () =>
    navigation.dispatch((state) => {
      if (!state.routes.some(({ name }) => name === 'Lookup')) return StackActions.push('Lookup');
      const kept = state.routes.filter(({ key }, index) => index === 0 || key === reader.key);
      // With a key of its own it mounts anew, and so takes the focus.
      const routes = [...kept, { name: 'Lookup', key: `Lookup-${Date.now()}` }];
      return CommonActions.reset({ ...state, index: kept.length, routes });
    });
}
