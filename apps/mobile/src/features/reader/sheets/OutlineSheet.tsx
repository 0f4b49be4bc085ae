import { Pressable, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { AppSheet } from '../../../ui/AppSheet';
import type { OutlineEntry } from './outline';

interface Props {
  entries: OutlineEntry[];
  onPick(offset: number): void;
  onClose(): void;
}

export function OutlineSheet({ entries, onPick, onClose }: Props) {
  return (
    <AppSheet title="Outline" onClose={onClose}>
      <View>
        {entries.map(({ text, offset, depth }) => (
          <Pressable
            key={offset}
            role="button"
            onPress={() => onPick(offset)}
            className={`min-h-11 justify-center border-t border-line py-2 active:bg-raised ${depth > 0 ? 'pl-4' : ''}`}
          >
            <AppText numberOfLines={2}>{text}</AppText>
          </Pressable>
        ))}
      </View>
    </AppSheet>
  );
}
