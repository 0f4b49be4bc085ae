import './global.css';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryCache } from './src/db/queryCache';
import { reviveSpeechEngine } from './src/device/speechEngine';
import { HtmlProvider } from './src/features/reader/html/HtmlProvider';
import { usePreferences, usePreferencesLoaded } from './src/features/settings/preferences';
import { loadAhead } from './src/features/startup/loadAhead';
import { StartupGate } from './src/features/startup/StartupGate';
import { AppNavigation } from './src/navigation/AppNavigation';
import { ThemeRoot } from './src/theme/ThemeRoot';
import { TapShield } from './src/ui/TapShield';

// The splash stays up until the stored theme is known, so that no frame is drawn in the wrong one.
void SplashScreen.preventAutoHideAsync();

export default function App() {
  const loaded = usePreferencesLoaded();
  const theme = usePreferences((preferences) => preferences.theme);
  const nightBrightness = usePreferences((preferences) => preferences.nightBrightness);

  useEffect(reviveSpeechEngine, []);
  useEffect(() => {
    if (!loaded) return;
    SplashScreen.hide();
    loadAhead([
      () => HtmlProvider,
      () => BottomSheetModalProvider,
      () => AppNavigation,
      () => FlashList,
    ]);
  }, [loaded]);

  if (!loaded) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryCache}>
          <ThemeRoot choice={theme} nightBrightness={nightBrightness}>
            <StartupGate>
              <HtmlProvider>
                <AppNavigation />
              </HtmlProvider>
              <TapShield />
            </StartupGate>
          </ThemeRoot>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
