import {
  createNavigatorFactory,
  getFocusedRouteNameFromRoute,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackRouterOptions,
} from '@react-navigation/native';
import {
  NativeStackView,
  type createNativeStackNavigator,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { useDeferredValue } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CenteredMessage } from '../ui/CenteredMessage';
import { Pane } from '../ui/Pane';
import { useWindowShape } from '../ui/windowShape';
import { paneOf, paneRouter, stateOfPane, type StackState } from './paneRouter';
import { TextBesideContext } from './panes';

const LIST_PANE = { share: 0.38, minWidth: 400, maxWidth: 480 };

/** These are neither a list nor a text: while one is in front, it has the window to itself. */
const FILL_THE_WINDOW = ['Settings', 'Figure'];

/** One stack of routes, which a wide window draws as two native stacks side by side. */
function PaneStack({ children, screenOptions }: NativeStackNavigatorProps) {
  const { state, render, describe, descriptors, navigation } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(paneRouter, { children, screenOptions });
  const view = { describe, descriptors, navigation };

  const { width } = useWindowDimensions();
  const front = state.routes[state.index]!;
  const isFilled = FILL_THE_WINDOW.includes(getFocusedRouteNameFromRoute(front) ?? front.name);
  const isSplit = useWindowShape() === 'wide' && !(isFilled && paneOf(front) === 'list');
  const isCovered = isSplit && isFilled;
  const { share, minWidth, maxWidth } = LIST_PANE;
  const listWidth = Math.min(maxWidth, Math.max(minWidth, Math.round(width * share)));
  const textStart = isCovered ? 0 : listWidth;
  const texts = stateOfPane(state, 'text');

  // React does a deferred render a few milliseconds at a time, so the first screens block nothing.
  const isDue = useDeferredValue(true, false);
  if (!isDue) return render(null);
  return render(
    <View className="flex-1">
      <View
        testID="list-pane"
        aria-hidden={isCovered}
        className={isSplit ? 'flex-1 border-r border-line' : 'flex-1 border-r-0 border-line'}
        style={{ width: isSplit ? listWidth : '100%' }}
      >
        <TextBesideContext value={isSplit ? texts.routes.at(-1)?.params : undefined}>
          <Pane right={isSplit ? width - listWidth : 0}>
            <NativeStackView {...view} state={isSplit ? stateOfPane(state, 'list') : state} />
          </Pane>
        </TextBesideContext>
      </View>
      {isSplit && (
        <View testID="text-pane" className="absolute inset-y-0 right-0" style={{ left: textStart }}>
          {texts.routes.length > 0 ? (
            <Pane left={textStart}>
              {/* With its own key, a text chosen from the list appears without sliding in. */}
              <NativeStackView {...view} key={texts.routes[0]?.key} state={texts} />
            </Pane>
          ) : (
            <CenteredMessage
              icon="book"
              title="Nothing open yet"
              detail="Choose a section on the left, and read it here."
            />
          )}
        </View>
      )}
    </View>,
  );
}

export const createPaneStack: typeof createNativeStackNavigator = createNavigatorFactory(PaneStack);
