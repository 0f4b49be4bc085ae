import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../theme/palette';
import { AppText } from './AppText';
import { ToolButton } from './ToolButton';
import { usePageColumn } from './pageColumn';

function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[style, { backgroundColor: usePalette().scrim }]}
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  return (
    <View style={style} className="rounded-t-3xl border-t border-line bg-surface" aria-hidden />
  );
}

const Handle = () => <View className="my-2 h-1 w-9 self-center rounded-full bg-line" />;

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is mounted. Its content is drawn at the app's root, so it
 * sees the theme, the query cache and navigation, but not the screen's own contexts.
 */
export function AppSheet({ title, onClose, children }: Props) {
  const sheet = useRef<BottomSheetModal>(null);
  const { margin, bottomPadding } = usePageColumn();
  const { height } = useWindowDimensions();

  useEffect(() => sheet.current?.present(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClose}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={useSafeAreaInsets().top}
      maxDynamicContentSize={height * 0.8}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3"
          style={{ paddingHorizontal: margin, paddingBottom: bottomPadding }}
        >
          <View className="-mr-2 flex-row items-center">
            <AppText role="heading" kind="heading" className="flex-1">
              {title}
            </AppText>
            <ToolButton icon="close" label="Close" onPress={() => sheet.current?.dismiss()} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
