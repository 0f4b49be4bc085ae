import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { overrideSystemScheme } from '../device/systemScheme';
import { SchemeContext, type Palette, type Scheme } from './palette';
import palettes from './palettes.json';

const asVariables = (palette: Palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([role, color]) => [`--${role}`, color])));

const VARIABLES = { light: asVariables(palettes.light), dark: asVariables(palettes.dark) };

interface Props {
  choice: Scheme | 'system';
  children: ReactNode;
}

export function ThemeRoot({ choice, children }: Props) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = choice === 'system' ? systemScheme : choice;
  const barContent = scheme === 'dark' ? 'light' : 'dark';

  useLayoutEffect(() => overrideSystemScheme(choice === 'system' ? undefined : choice), [choice]);
  // The window behind the screens shows during transitions and rotation.
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].ground), [scheme]);

  return (
    <SchemeContext value={scheme}>
      <View style={VARIABLES[scheme]} className="flex-1">
        <View className="flex-1 bg-ground">{children}</View>
        <StatusBar style={barContent} />
        <NavigationBar style={barContent} />
      </View>
    </SchemeContext>
  );
}
