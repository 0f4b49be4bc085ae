import { HIGHLIGHT_COLORS, type HighlightColor } from '@avregs/edition/saved';
import { Pressable, View } from 'react-native';

import { usePalette } from '../../theme/palette';
import { AppText } from '../../ui/AppText';
import { AppIcon } from '../../ui/AppIcon';

const COLOR_NAMES: Record<HighlightColor, string> = {
  yellow: 'Yellow',
  green: 'Green',
  blue: 'Blue',
  pink: 'Pink',
};

interface Props {
  value: HighlightColor;
  onChange(color: HighlightColor): void;
}

export function ColorChoice({ value, onChange }: Props) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Color" className="flex-row flex-wrap gap-2">
      {HIGHLIGHT_COLORS.map((color) => (
        <Pressable
          key={color}
          role="radio"
          aria-label={COLOR_NAMES[color]}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          className={`min-h-14 grow items-center justify-center rounded-xl border-2 p-1 active:opacity-70 ${color === value ? 'border-ink' : 'border-transparent'}`}
          style={{ backgroundColor: palette[color] }}
        >
          <AppIcon name={color === value ? 'checkmark-circle' : 'ellipse-outline'} tone="ink" />
          <AppText kind="smallStrong">{COLOR_NAMES[color]}</AppText>
        </Pressable>
      ))}
    </View>
  );
}
