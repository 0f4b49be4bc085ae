import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { AppText } from './AppText';
import { LabelButton } from './LabelButton';
import { holdTaps } from './TapShield';
import { hideToast, TOAST_MS, useToast } from './toast';
import { useWindowShape } from './windowShape';

const SPENT_MS = 1200;

const useDocksInFront = create(() => 0);

function ToastBar() {
  const { toast, spent } = useToast();
  const [height, setHeight] = useState(0);
  if (!toast) return spent ? <View collapsable={false} style={{ height }} /> : null;
  const { text, action } = toast;
  return (
    <View
      key="shown"
      className="w-full max-w-2xl self-center px-2 py-1"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View
        role="status"
        className="min-h-12 flex-row items-center rounded-xl border border-line bg-raised pl-4"
      >
        <AppText className="flex-1 py-2 pr-3">{text}</AppText>
        {action && (
          <LabelButton
            look="quiet"
            label={action.label}
            onPress={() => {
              holdTaps();
              hideToast(toast);
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

/** Takes room of its own above the bars of the screen in front, so that it covers nothing. */
export function DockedToast() {
  const isInFront = useIsFocused();
  useLayoutEffect(() => {
    if (!isInFront) return;
    useDocksInFront.setState((count) => count + 1);
    return () => useDocksInFront.setState((count) => count - 1);
  }, [isInFront]);
  return isInFront ? <ToastBar /> : null;
}

/** Times every toast, and shows it on a screen that has no bars at its foot. */
export function ToastHost() {
  const { toast, spent } = useToast();
  const floats = useDocksInFront((count) => count === 0 && !!(toast ?? spent));
  const { bottom } = useSafeAreaInsets();
  const side = useWindowShape() === 'wide' ? 'self-end' : 'self-center';

  useEffect(() => {
    if (!toast && !spent) return;
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = toast
      ? setTimeout(() => hideToast(toast), TOAST_MS)
      : setTimeout(() => useToast.setState({ spent: undefined }), SPENT_MS);
    return () => clearTimeout(timer);
  }, [toast, spent]);

  if (!floats) return null;
  return (
    <View className={`absolute w-full max-w-md ${side}`} style={{ bottom }}>
      <ToastBar />
    </View>
  );
}
