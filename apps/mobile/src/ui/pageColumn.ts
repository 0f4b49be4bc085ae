import { usePane } from './Pane';

export const GUTTER = 16;
const PAGE_WIDTH = 720;

export function columnWithin(available: number, maxWidth: number) {
  const margin = Math.max(GUTTER, Math.round((available - maxWidth) / 2));
  return { width: available - 2 * margin, margin };
}

/** Centres content at a readable width, while the whole pane still scrolls. */
export function usePageColumn(maxWidth = PAGE_WIDTH) {
  const { width, insets } = usePane();
  return { ...columnWithin(width, maxWidth), bottomPadding: insets.bottom + 24 };
}
