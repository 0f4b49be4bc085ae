/** Type for the reader and the glossary at a text size setting, where 1 is 100%. */
export const readingType = (scale: number) => ({
  fontSize: 17 * scale,
  lineHeight: Math.round(26 * scale),
});

/** About 70 characters a line at 100%. Larger text may use more of a tablet. */
export const readingWidth = (scale: number) => 680 * Math.max(1, scale);

/** Table text is this much smaller than usual where that keeps a table a grid. */
export const DENSE_SCALE = 0.88;
