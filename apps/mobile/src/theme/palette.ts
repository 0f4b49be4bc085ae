import { createContext, useContext } from 'react';

import palettes from './palettes.json';

export type Scheme = keyof typeof palettes;
export type Palette = (typeof palettes)[Scheme];
export type ColorRole = keyof Palette;

export const SchemeContext = createContext<Scheme>('dark');

export const useScheme = () => useContext(SchemeContext);

/** For props that take a colour. Views and text use the same roles as classes: `bg-surface`. */
export const usePalette = (): Palette => palettes[useScheme()];
