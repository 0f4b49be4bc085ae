import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { usePageColumn } from './pageColumn';
import { LabelButton } from './LabelButton';
import { TOAST_MS, useToast } from './toast';

const ABOVE_BOTTOM_BARS = 108;

const hide = () => useToast.setState({ toast: undefined });

export function ToastHost() {
  const toast = useToast((state) => state.toast);
  const { margin } = usePageColumn();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hide, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { text, action } = toast;
  return (
    <View
      role="status"
      className="absolute min-h-12 flex-row items-center rounded-xl border border-line bg-raised pl-4"
      style={{
        left: margin + insets.left,
        right: margin + insets.right,
        bottom: insets.bottom + ABOVE_BOTTOM_BARS,
      }}
    >
      <AppText className="flex-1 py-2 pr-3">{text}</AppText>
      {action && (
        <LabelButton
          look="quiet"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
