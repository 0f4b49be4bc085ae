import type { HighlightColor } from '../../db/savedRepository';
import { usePalette } from '../../theme/palette';
import { AppText } from '../../ui/AppText';

interface Props {
  text: string;
  color: HighlightColor;
  lines?: number;
}

export function Quote({ text, color, lines }: Props) {
  return (
    <AppText numberOfLines={lines}>
      <AppText style={{ backgroundColor: usePalette()[color] }}>{text}</AppText>
    </AppText>
  );
}
