import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePane } from './Pane';

/** The ground of every screen, clear of the status bar and of a notch in landscape. */
export function Page({ children }: { children?: ReactNode }) {
  const { top, left, right } = usePane().insets;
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
