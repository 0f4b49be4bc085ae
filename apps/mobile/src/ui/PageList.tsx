import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

import { usePageColumn } from './pageColumn';

const Gap = () => <View className="h-2" />;

/** A virtualised list of rows in the page's column. */
export function PageList<Item>(props: FlashListProps<Item>) {
  const { margin, bottomPadding } = usePageColumn();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: bottomPadding }}
      {...props}
    />
  );
}
