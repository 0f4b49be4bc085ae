import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { usePageColumn } from './pageColumn';

/** The top of a tab. `children` stay in place under the title while the page scrolls. */
export function TabTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="gap-2 pb-3 pt-4" style={{ paddingHorizontal: usePageColumn().margin }}>
      <AppText role="heading" kind="title">
        {title}
      </AppText>
      {children}
    </View>
  );
}
