import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { usePageColumn } from './pageColumn';
import { useIsShort } from './windowShape';

/**
 * The top of a tab. `children` stay in place while the page scrolls: under the title, or on its
 * line in a short window, where two of them take its place.
 */
export function TabTitle({ title, children }: { title: string; children?: ReactNode }) {
  const isShort = useIsShort();
  const controls = Children.toArray(children);
  return (
    <View
      className={isShort ? 'min-h-12 flex-row items-center gap-3 py-0.5' : 'gap-2 pb-3 pt-4'}
      style={{ paddingHorizontal: usePageColumn().margin }}
    >
      {!(isShort && controls.length > 1) && (
        <AppText role="heading" kind={isShort ? 'heading' : 'title'} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
      )}
      {controls.map((control, index) => (
        <View key={index} className={isShort && index === 0 ? 'grow' : 'shrink'}>
          {control}
        </View>
      ))}
    </View>
  );
}
