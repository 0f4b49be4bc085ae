import { useMemo } from 'react';

import { usePalette } from '../../../theme/palette';
import { DENSE_SCALE, readingType } from '../../../theme/readingType';
import { useTextScale } from '../../settings/preferences';

/** Table text is this much smaller than reading text. */
export const CELL_SCALE = 0.85;

export function useTextStyles() {
  const scale = useTextScale();
  const { ink, muted } = usePalette();
  return useMemo(() => {
    const body = { ...readingType(scale), color: ink };
    const cell = { ...readingType(scale * CELL_SCALE), lineHeight: 20 * scale, color: ink };
    const denseCell = { ...cell, fontSize: cell.fontSize * DENSE_SCALE, lineHeight: 18 * scale };
    const bold = { fontWeight: '700' } as const;
    return {
      body,
      strong: { ...body, ...bold },
      boxed: { ...readingType(scale * 0.94), color: ink },
      cell,
      headerCell: { ...cell, ...bold },
      denseCell,
      denseHeaderCell: { ...denseCell, ...bold },
      quiet: { ...readingType(scale * 0.78), color: muted },
    };
  }, [scale, ink, muted]);
}

export type TextKind = keyof ReturnType<typeof useTextStyles>;
