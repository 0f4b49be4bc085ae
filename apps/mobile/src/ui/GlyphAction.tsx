import { Pressable } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  label: string;
  onPress(): void;
  active?: boolean;
  disabled?: boolean;
}

export function GlyphAction({ icon, label, onPress, active, disabled }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-xl active:bg-raised ${disabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <Glyph name={icon} size={22} tone={active ? 'accent' : 'ink'} />
    </Pressable>
  );
}
