import type { HighlightColor } from '@avregs/edition/saved';

import { usePalette } from '../../theme/palette';
import { AppText } from '../../ui/AppText';

interface Props {
  text: string;
  color: HighlightColor;
  lines?: number;
}

export function Quote({ text, color, lines }: Props) {
  return (
    <AppText
      numberOfLines={lines}
      className="overflow-hidden rounded-md px-1.5"
      style={{ backgroundColor: usePalette()[color] }}
    >
      {text}
    </AppText>
  );
}
