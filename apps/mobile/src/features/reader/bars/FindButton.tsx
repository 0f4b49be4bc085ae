import { View } from 'react-native';

import { AppIcon } from '../../../ui/AppIcon';
import { ToolButton } from '../../../ui/ToolButton';

/** A lens on a page, since the bare lens searches the books and Ionicons has no such icon. */
export function FindButton({ active, onPress }: { active: boolean; onPress(): void }) {
  return (
    <View>
      <ToolButton
        icon="document-outline"
        label="Find in section"
        active={active}
        onPress={onPress}
      />
      <View className="pointer-events-none absolute inset-0 items-center justify-center pt-1.5">
        <AppIcon name="search" size={11} tone={active ? 'accent' : 'ink'} />
      </View>
    </View>
  );
}
