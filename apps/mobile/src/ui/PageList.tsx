import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';

import { KEYBOARD_DISMISS_MODE } from '../device/keyboardDismissMode';
import { usePageColumn } from './pageColumn';

const Gap = () => <View className="h-2" />;

/** A virtualised list of rows in the page's column. */
export function PageList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const { margin, bottomPadding } = usePageColumn();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      maintainVisibleContentPosition={{ disabled: true }}
      // The phones' default. The browser's is twice that.
      drawDistance={250}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: bottomPadding }}
      {...props}
    />
  );
}
