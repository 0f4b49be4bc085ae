import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  label: string;
  onPress(): void;
  icon?: GlyphName;
  active?: boolean;
}

export function PillAction({ label, onPress, icon, active }: Props) {
  const tone = active ? 'accent' : 'ink';
  const fill = active ? 'border-transparent bg-accentSoft' : 'border-line bg-surface';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-xl border px-3 active:opacity-70 ${fill}`}
    >
      {icon && <Glyph name={icon} size={16} tone={tone} />}
      <AppText kind="smallStrong" tone={tone} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
