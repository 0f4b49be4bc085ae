export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export const LONGEST_NOTE = 500;

export interface HighlightStyle {
  color: HighlightColor;
  note: string;
}
