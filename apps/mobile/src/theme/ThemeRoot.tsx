import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { overrideSystemScheme } from '../device/systemScheme';
import { schemeOf, ThemeContext, type Palette, type ThemeName } from './palette';
import palettes from './palettes.json';

const asVariables = (palette: Palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([role, color]) => [`--${role}`, color])));

interface Props {
  choice: ThemeName | 'system';
  /** Below 1, Night lies under a black veil, sheets and figures included. */
  nightBrightness: number;
  children: ReactNode;
}

export function ThemeRoot({ choice, nightBrightness, children }: Props) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = choice === 'system' ? systemScheme : choice;
  const barContent = theme === 'light' ? 'dark' : 'light';
  const variables = useMemo(() => asVariables(palettes[theme]), [theme]);

  useLayoutEffect(
    () => overrideSystemScheme(choice === 'system' ? undefined : schemeOf(choice)),
    [choice],
  );
  // The window behind the screens shows during transitions and rotation.
  useEffect(() => void setBackgroundColorAsync(palettes[theme].ground), [theme]);

  return (
    <ThemeContext value={theme}>
      <View style={variables} className="flex-1">
        <View className="flex-1 bg-ground">{children}</View>
        {theme === 'night' && nightBrightness < 1 && (
          <View
            className="pointer-events-none absolute inset-0 bg-scrim"
            style={{ opacity: 1 - nightBrightness }}
          />
        )}
        {/* The system draws it in full white, which no veil of ours can reach. */}
        <StatusBar style={barContent} hidden={theme === 'night'} />
        <NavigationBar style={barContent} />
      </View>
    </ThemeContext>
  );
}
