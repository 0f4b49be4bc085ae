import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useContext } from 'react';

import { useOpen, type ReaderParams } from './routes';

/** Shows a place in the reader that already has its section. Only without one is another opened. */
export function useReturnToReader() {
  const root = useContext(NavigationContainerRefContext);
  const open = useOpen();
  return (params: ReaderParams) => {
    const { routes = [], key: target } = root?.getRootState() ?? {};
    const ids = routes.map((route) => route.name === 'Reader' && (route.params as ReaderParams).id);
    const at = ids.lastIndexOf(params.id);
    if (at < 0) return open('Reader', params);
    const over = routes.length - 1 - at;
    if (over > 0) root?.dispatch({ ...StackActions.pop(over), target });
    root?.dispatch({ ...CommonActions.replaceParams(params), source: routes[at]?.key, target });
  };
}
