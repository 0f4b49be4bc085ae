import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The ground of every screen, clear of the status bar and of a notch in landscape. */
export function Page({ children }: { children?: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      testID="page"
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}
