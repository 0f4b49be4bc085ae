import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ContentsScreen } from '../screens/ContentsScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { PreferencesScreen } from '../screens/PreferencesScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { StudyScreen } from '../screens/StudyScreen';
import type { LibraryRoutes, TabRoutes } from './routes';
import { TabStrip } from './TabStrip';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Library = createNativeStackNavigator<LibraryRoutes>();

/** The tree has its own stack, so that the other tabs stay one tap away while browsing. */
function LibraryStack() {
  return (
    <Library.Navigator screenOptions={{ headerShown: false }}>
      <Library.Screen name="Shelf" component={LibraryScreen} />
      <Library.Screen name="Contents" component={ContentsScreen} />
    </Library.Navigator>
  );
}

export function TabShell() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabStrip {...bar} />}>
      <Tabs.Screen name="Library" component={LibraryStack} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Study" component={StudyScreen} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
      <Tabs.Screen name="Settings" component={PreferencesScreen} />
    </Tabs.Navigator>
  );
}
