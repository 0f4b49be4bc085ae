import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetModalProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';

import { usePalette } from '../theme/palette';
import { AppText } from './AppText';
import { ToolButton } from './ToolButton';
import { GUTTER, usePageColumn } from './pageColumn';
import { Pane, usePane } from './Pane';
import { useIsShort } from './windowShape';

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
    <View
      style={style}
      className="-mx-px rounded-t-3xl border border-b-0 border-line bg-surface"
      aria-hidden
    />
  );
}

const Handle = () => <View className="my-2 h-1 w-9 self-center rounded-full bg-line" />;

const LONG_TITLE = 30;

/** Without a direction the sheet takes any drag, and on Android that cancels a slider's. */
const ONLY_UP_OR_DOWN = {
  activeOffsetY: [-10, 10],
  failOffsetX: [-20, 20],
} satisfies Partial<BottomSheetModalProps>;

interface Props {
  title: string;
  onClose(): void;
  /** Returns to what the sheet showed before. */
  onBack?(): void;
  /** Stays under the title while `children` scroll. */
  pinned?: ReactNode;
  /** How far down `children` to scroll, once open and whenever this is another object. */
  spot?: { y: number };
  children: ReactNode;
}

/**
 * A bottom sheet over its pane, open for as long as it is mounted. Its content is drawn at the app's
 * root, so it sees the theme, the query cache and navigation, but not the screen's own contexts.
 */
export function AppSheet({ title, onClose, onBack, pinned, spot, children }: Props) {
  const sheet = useRef<BottomSheetModal>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [headHeight, setHeadHeight] = useState(0);
  const { margin, bottomPadding } = usePageColumn();
  const { height } = useWindowDimensions();
  const { beside, insets } = usePane();
  const marginAt = (side: 'left' | 'right') => beside[side] + insets[side] + margin - GUTTER;

  useEffect(() => sheet.current?.present(), []);
  // The library holds the content at its top until the sheet is up.
  useEffect(() => {
    if (isOpen && spot) scroller.current?.scrollTo({ y: spot.y, animated: false });
  }, [isOpen, spot]);

  const goBack = useEffectEvent(() => (onBack ? onBack() : sheet.current?.dismiss()));
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      onChange={(index) => setIsOpen(index >= 0)}
      onDismiss={onClose}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      {...ONLY_UP_OR_DOWN}
      style={{ marginLeft: marginAt('left'), marginRight: marginAt('right') }}
      topInset={insets.top}
      maxDynamicContentSize={useIsShort() ? height - insets.top - 28 : height * 0.8}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <Pane {...beside}>
        <View role="dialog" aria-modal aria-label={title} className="flex-1">
          {/* Over the list and not above it, since the sheet takes its height from the list alone. */}
          <View
            className="absolute inset-x-0 -top-0.5 z-10 bg-surface pb-2"
            style={{ paddingHorizontal: GUTTER }}
            onLayout={({ nativeEvent }) => setHeadHeight(nativeEvent.layout.height)}
          >
            <View className={`-mr-2 flex-row items-center ${onBack ? '-ml-3' : 'ml-0'}`}>
              {onBack && (
                <ToolButton icon="chevron-back" label="Back to the one before" onPress={onBack} />
              )}
              <AppText
                role="heading"
                kind={title.length > LONG_TITLE ? 'strong' : 'heading'}
                numberOfLines={3}
                className="flex-1"
              >
                {title}
              </AppText>
              <ToolButton icon="close" label="Close" onPress={() => sheet.current?.dismiss()} />
            </View>
            {pinned}
          </View>
          <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled" tabIndex={0}>
            <View
              className="gap-3"
              style={{
                paddingTop: headHeight,
                paddingHorizontal: GUTTER,
                paddingBottom: bottomPadding,
              }}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </View>
      </Pane>
    </BottomSheetModal>
  );
}
