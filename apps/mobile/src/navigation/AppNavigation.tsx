import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { ChangesScreen } from '../screens/ChangesScreen';
import { ContentsScreen } from '../screens/ContentsScreen';
import { DiffScreen } from '../screens/DiffScreen';
import { FigureScreen } from '../screens/FigureScreen';
import { LookupScreen } from '../screens/LookupScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { usePalette, useScheme } from '../theme/palette';
import { linking } from './linking';
import type { AppRoutes } from './routes';
import { TabShell } from './TabShell';

const Screens = createNativeStackNavigator<AppRoutes>();

export function AppNavigation() {
  const palette = usePalette();
  const dark = useScheme() === 'dark';
  const theme = useMemo(
    () => ({
      dark,
      fonts: DarkTheme.fonts,
      colors: {
        primary: palette.accent,
        background: palette.ground,
        card: palette.surface,
        text: palette.ink,
        border: palette.line,
        notification: palette.accentFill,
      },
    }),
    [dark, palette],
  );

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <Screens.Navigator screenOptions={{ headerShown: false }}>
          <Screens.Screen name="Tabs" component={TabShell} />
          <Screens.Screen name="Contents" component={ContentsScreen} />
          <Screens.Screen name="Reader" component={ReaderScreen} />
          <Screens.Screen name="Lookup" component={LookupScreen} options={{ animation: 'fade' }} />
          <Screens.Screen name="Figure" component={FigureScreen} options={{ animation: 'fade' }} />
          <Screens.Screen name="Changes" component={ChangesScreen} />
          <Screens.Screen name="Diff" component={DiffScreen} />
          <Screens.Screen name="Paywall" component={PaywallScreen} />
        </Screens.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
