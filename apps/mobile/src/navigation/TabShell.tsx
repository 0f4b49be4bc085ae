import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlayer } from '../features/speech/player';
import { ReadAloudBar } from '../features/speech/ReadAloudBar';
import { ContentsScreen } from '../screens/ContentsScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { PreferencesScreen } from '../screens/PreferencesScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { StudyScreen } from '../screens/StudyScreen';
import { BottomDock } from '../ui/BottomDock';
import { Pane, usePane } from '../ui/Pane';
import { useTextBeside } from './panes';
import type { LibraryRoutes, TabRoutes } from './routes';
import { TabStrip, useRailWidth } from './TabStrip';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Library = createNativeStackNavigator<LibraryRoutes>();

/** The tree has its own stack, so that the other tabs stay one tap away while browsing. */
function LibraryStack() {
  return (
    <Library.Navigator screenOptions={{ headerShown: false }}>
      <Library.Screen name="Shelf" getComponent={() => LibraryScreen} />
      <Library.Screen name="Contents" getComponent={() => ContentsScreen} />
    </Library.Navigator>
  );
}

/** A rail has no room for the read-aloud bar, which then lies under the tab's screen. */
function BesideRail({ children }: { children: ReactNode }) {
  const railWidth = useRailWidth();
  const isListening = usePlayer(({ section }) => !!section);
  const isInReaderBeside = !!useTextBeside()?.id;
  const { insets } = usePane();
  return (
    <Pane left={railWidth}>
      {children}
      {railWidth > 0 && isListening && !isInReaderBeside && (
        <BottomDock>
          <View style={{ paddingRight: insets.right }}>
            <ReadAloudBar className="" />
          </View>
        </BottomDock>
      )}
    </Pane>
  );
}

export function TabShell() {
  const tabBarPosition = useRailWidth() > 0 ? 'left' : 'bottom';
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={({ children }) => <BesideRail>{children}</BesideRail>}
      tabBar={(bar) => <TabStrip {...bar} />}
    >
      <Tabs.Screen name="Library" component={LibraryStack} />
      <Tabs.Screen name="Search" getComponent={() => SearchScreen} />
      <Tabs.Screen name="Study" getComponent={() => StudyScreen} />
      <Tabs.Screen name="Saved" getComponent={() => SavedScreen} />
      <Tabs.Screen name="Settings" getComponent={() => PreferencesScreen} />
    </Tabs.Navigator>
  );
}
