import { View } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';

export function GlyphTile({ name, large }: { name: GlyphName; large?: boolean }) {
  const size = large ? 'h-14 w-14 rounded-2xl' : 'h-11 w-11 rounded-xl';
  return (
    <View className={`items-center justify-center bg-accentSoft ${size}`}>
      <Glyph name={name} size={large ? 28 : 22} tone="accent" />
    </View>
  );
}
