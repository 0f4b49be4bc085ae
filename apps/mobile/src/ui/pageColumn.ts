import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUTTER = 16;
const PAGE_WIDTH = 720;

export function columnWithin(available: number, maxWidth: number) {
  const margin = Math.max(GUTTER, Math.round((available - maxWidth) / 2));
  return { width: available - 2 * margin, margin };
}

/** Centres content at a readable width, while the whole screen still scrolls. */
export function usePageColumn(maxWidth = PAGE_WIDTH) {
  const { left, right, bottom } = useSafeAreaInsets();
  const available = useWindowDimensions().width - left - right;
  return { ...columnWithin(available, maxWidth), bottomPadding: bottom + 24 };
}
