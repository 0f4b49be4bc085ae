import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DockedToast } from './ToastHost';

/** Bars at the foot of a screen, above the home indicator. */
export function BottomDock({ children }: { children: ReactNode }) {
  return (
    <>
      <DockedToast />
      <View
        className="items-center border-t border-line bg-surface px-2"
        style={{ paddingBottom: useSafeAreaInsets().bottom }}
      >
        <View className="w-full max-w-2xl">{children}</View>
      </View>
    </>
  );
}
