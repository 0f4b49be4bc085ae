import { useWindowDimensions } from 'react-native';

/** `short` is a phone on its side, where bars stand at the sides. `wide` has room for two panes. */
export type WindowShape = 'tall' | 'short' | 'wide';

const SHORT_BELOW = 500;
const WIDE_FROM = 900;

export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  if (height < SHORT_BELOW && width > SHORT_BELOW) return 'short';
  return width >= WIDE_FROM ? 'wide' : 'tall';
}

export const useIsShort = () => useWindowShape() === 'short';
