import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadAloudBar } from '../features/speech/ReadAloudBar';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { BottomDock } from '../ui/BottomDock';
import { useWindowShape } from '../ui/windowShape';
import type { TabRoutes } from './routes';

const ICONS = {
  Library: 'library',
  Search: 'search',
  Study: 'school',
  Saved: 'bookmark',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, string>;

const RAIL_WIDTH = 76;

/** How much of the left side the tabs take. In a tall window they lie along the foot instead. */
export function useRailWidth(): number {
  const { left } = useSafeAreaInsets();
  return useWindowShape() === 'tall' ? 0 : left + RAIL_WIDTH;
}

export function TabStrip({ state, navigation, insets }: BottomTabBarProps) {
  const width = useRailWidth();
  const tabs = state.routes.map(({ key, name, state: inner }, index) => {
    const selected = index === state.index;
    const icon = ICONS[name as keyof TabRoutes];
    const tone = selected ? 'accent' : 'muted';
    const onPress = () => {
      if (!selected) navigation.navigate(name);
      else if (inner?.index) navigation.dispatch({ ...StackActions.popToTop(), target: inner.key });
    };
    return (
      <Pressable
        key={key}
        role="tab"
        aria-label={name}
        aria-selected={selected}
        onPress={onPress}
        className={`max-h-16 min-h-12 flex-1 items-center justify-center rounded-xl py-1 active:opacity-70 ${selected ? 'bg-accentSoft' : 'bg-transparent'}`}
      >
        <AppIcon name={selected ? icon : `${icon}-outline`} size={22} tone={tone} />
        <AppText kind="tab" tone={tone} maxFontSizeMultiplier={1.3}>
          {name}
        </AppText>
      </Pressable>
    );
  });

  if (width === 0) {
    return (
      <BottomDock>
        <ReadAloudBar />
        <View role="tablist" className="flex-row gap-1 py-1.5">
          {tabs}
        </View>
      </BottomDock>
    );
  }
  return (
    <View
      className="border-r border-line bg-surface"
      style={{
        width,
        paddingLeft: insets.left,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}
    >
      <View role="tablist" className="flex-1 justify-center gap-1 p-1.5">
        {tabs}
      </View>
    </View>
  );
}
