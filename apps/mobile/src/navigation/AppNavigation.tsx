import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { stop } from '../features/speech/player';
import { ChangesScreen } from '../screens/ChangesScreen';
import { ContentsScreen } from '../screens/ContentsScreen';
import { DiffScreen } from '../screens/DiffScreen';
import { FigureScreen } from '../screens/FigureScreen';
import { LookupScreen } from '../screens/LookupScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { usePalette, useScheme, useThemeName } from '../theme/palette';
import { ToastHost } from '../ui/ToastHost';
import { createPaneStack } from './createPaneStack';
import { linking } from './linking';
import type { AppRoutes } from './routes';
import { TabShell } from './TabShell';

const Screens = createPaneStack<AppRoutes>();

/** With Metro's inline requires, `getComponent` loads a screen's code when it is first opened. */
export function AppNavigation() {
  const palette = usePalette();
  const dark = useScheme() === 'dark';
  const autoHideHomeIndicator = useThemeName() === 'night';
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
  // On the recovery screen, or once Android has destroyed the activity, nothing could stop speech.
  useEffect(() => stop, []);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <Screens.Navigator screenOptions={{ headerShown: false, autoHideHomeIndicator }}>
          <Screens.Screen name="Tabs" component={TabShell} />
          <Screens.Screen name="Contents" getComponent={() => ContentsScreen} />
          <Screens.Screen name="Reader" getComponent={() => ReaderScreen} />
          <Screens.Screen
            name="Lookup"
            getComponent={() => LookupScreen}
            options={{ animation: 'fade' }}
          />
          <Screens.Screen
            name="Figure"
            getComponent={() => FigureScreen}
            options={{ animation: 'fade' }}
          />
          <Screens.Screen name="Changes" getComponent={() => ChangesScreen} />
          <Screens.Screen name="Diff" getComponent={() => DiffScreen} />
          <Screens.Screen name="Paywall" getComponent={() => PaywallScreen} />
        </Screens.Navigator>
        <ToastHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
