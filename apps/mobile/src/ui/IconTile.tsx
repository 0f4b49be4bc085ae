import { View } from 'react-native';

import { AppIcon, type AppIconName } from './AppIcon';

export function IconTile({ name, large }: { name: AppIconName; large?: boolean }) {
  const size = large ? 'h-14 w-14 rounded-2xl' : 'h-11 w-11 rounded-xl';
  return (
    <View className={`items-center justify-center bg-accentSoft ${size}`}>
      <AppIcon name={name} size={large ? 28 : 22} tone="accent" />
    </View>
  );
}
