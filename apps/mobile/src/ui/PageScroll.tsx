import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { KEYBOARD_DISMISS_MODE } from '../device/keyboardDismissMode';
import { usePageColumn } from './pageColumn';

export function PageScroll({ children }: { children: ReactNode }) {
  const { margin, bottomPadding } = usePageColumn();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 8,
        paddingHorizontal: margin,
        paddingBottom: bottomPadding,
      }}
    >
      {children}
    </ScrollView>
  );
}
