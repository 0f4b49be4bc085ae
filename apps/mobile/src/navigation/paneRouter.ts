import {
  StackRouter,
  type ParamListBase,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';

import type { AppRoutes } from './routes';

export type StackState = StackNavigationState<ParamListBase>;

const LISTS: string[] = ['Tabs', 'Contents', 'Lookup', 'Changes'] satisfies (keyof AppRoutes)[];

/** In a wide window lists stay on the left, and what they open goes on the right. */
export const paneOf = ({ name }: { name: string }) => (LISTS.includes(name) ? 'list' : 'text');

const withRoutes = (state: StackState, routes: StackState['routes']): StackState => ({
  ...state,
  routes,
  index: routes.length - 1,
});

export const stateOfPane = (state: StackState, pane: ReturnType<typeof paneOf>) =>
  withRoutes(
    state,
    state.routes.filter((route) => paneOf(route) === pane),
  );

/**
 * A stack in which the top of each pane can act. Where only the top screen is in reach, as on a
 * phone, it behaves as a plain stack, so it need not know the window's width.
 */
export function paneRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const stack = StackRouter(options);
  return {
    ...stack,
    // Changing the tab leaves the text open.
    getStateForRouteFocus: (state) => state,

    getStateForAction(state, action, config) {
      const { routes, key } = state;
      const sender = routes.findIndex((route) => route.key === action.source);
      if (sender > 0 && (action.type === 'POP' || action.type === 'GO_BACK')) {
        return stack.getStateForAction(state, { ...action, target: key }, config);
      }

      const next = stack.getStateForAction(state, action, config);
      // A sender that is not in this stack is a screen within the tabs.
      const upToSender = routes.slice(0, Math.max(sender, 0) + 1);
      const isFromList = paneOf(upToSender.at(-1)!) === 'list';
      if (action.type !== 'PUSH' || !action.source || !isFromList || next?.stale !== false) {
        return next;
      }

      const opened = next.routes.at(-1)!;
      const stillOpen = paneOf(opened) === 'list' ? routes.slice(upToSender.length) : [];
      return withRoutes(next, [...upToSender, opened, ...stillOpen]);
    },
  };
}
