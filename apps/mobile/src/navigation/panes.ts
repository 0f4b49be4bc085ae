import { useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';

import { useWindowShape } from '../ui/windowShape';
import { paneOf } from './paneRouter';
import type { AppRoutes } from './routes';

export const TextBesideContext = createContext<
  Partial<AppRoutes['Reader'] & AppRoutes['Diff']> | undefined
>(undefined);

/** The params of what is open beside the list, for the list to mark its row. Unset in one pane. */
export const useTextBeside = () => useContext(TextBesideContext);

/** Whether at least `count` screens lie over this one in its pane. */
export function useIsUnder(count: number): boolean {
  const own = useRoute();
  const isSplit = useWindowShape() === 'wide';
  return useNavigationState(({ routes }) => {
    const inPane = routes.filter((route) => !isSplit || paneOf(route) === paneOf(own));
    return inPane.slice(0, -count).some((route) => route.key === own.key);
  });
}

const keptByRoute = new WeakMap<object, Record<string, unknown>>();

/**
 * `useState` for a screen of the text pane, which a tablet's rotation mounts anew in another native
 * stack. The value lasts for as long as the route keeps its params.
 */
export function useRouteState<Value>(name: string, initial: () => Value) {
  const route = useRoute();
  const [value, setValue] = useState(() => {
    const kept = keptByRoute.get(route);
    return kept && name in kept ? (kept[name] as Value) : initial();
  });
  useEffect(() => {
    keptByRoute.set(route, { ...keptByRoute.get(route), [name]: value });
  }, [route, name, value]);
  return [value, setValue] as const;
}
