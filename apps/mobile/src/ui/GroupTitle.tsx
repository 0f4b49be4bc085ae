import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function GroupTitle({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View className={`flex-row items-center justify-between px-1 ${action ? '' : 'pb-1 pt-4'}`}>
      <AppText role="heading" kind="overline" tone="muted" className="shrink">
        {title}
      </AppText>
      {action}
    </View>
  );
}
