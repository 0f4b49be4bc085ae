import { createContext, useContext } from 'react';

import palettes from './palettes.json';

export type ThemeName = keyof typeof palettes;
export type Palette = (typeof palettes)[ThemeName];
export type ColorRole = keyof Palette;

export const ThemeContext = createContext<ThemeName>('dark');

export const useThemeName = () => useContext(ThemeContext);

/** The nearer of the system's two looks, for what the system draws, such as the keyboard. */
export const schemeOf = (theme: ThemeName) => (theme === 'light' ? 'light' : 'dark');

export const useScheme = () => schemeOf(useThemeName());

/** For props that take a colour. Views and text use the same roles as classes: `bg-surface`. */
export const usePalette = (): Palette => palettes[useThemeName()];
