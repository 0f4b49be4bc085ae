import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { readingType } from '../../../theme/readingType';
import { useTextScale } from '../../settings/preferences';

/** The space that text has, in points. */
export interface Measure {
  width: number;
  /** The reading font's size, with the system's own text size applied. */
  em: number;
  /** The indent of each level. */
  step: number;
  /** Whether labels hang in a margin. On a narrow line they run into the text instead. */
  hangs: boolean;
  /** Whether tables are set as cards even where a grid would fit. */
  onlyCards?: boolean;
}

export const DEEPEST_INDENT = 6;
export const BOX_PADDING = 12;

export function measureOf(width: number, em: number): Measure {
  const ems = width / em;
  if (ems >= 28) return { width, em, step: Math.round(em * 1.6), hangs: true };
  return ems >= 16 ? { width, em, step: 16, hangs: true } : { width, em, step: 8, hangs: false };
}

export function useMeasure(width: number): Measure {
  const em = readingType(useTextScale()).fontSize * useWindowDimensions().fontScale;
  return useMemo(() => measureOf(width, em), [width, em]);
}
