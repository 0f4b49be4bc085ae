import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { ReadAloudBar } from '../features/speech/ReadAloudBar';
import { AppText } from '../ui/AppText';
import { BottomDock } from '../ui/BottomDock';
import { AppIcon } from '../ui/AppIcon';
import type { TabRoutes } from './routes';

const ICONS = {
  Library: 'library',
  Search: 'search',
  Study: 'school',
  Saved: 'bookmark',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, string>;

export function TabStrip({ state, navigation }: BottomTabBarProps) {
  return (
    <BottomDock>
      <ReadAloudBar />
      <View role="tablist" className="flex-row gap-1 py-1.5">
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const icon = ICONS[name as keyof TabRoutes];
          const tone = selected ? 'accent' : 'muted';
          const onPress = () => {
            // The Library's stack listens for this, and returns to its top on a second press.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          };
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={onPress}
              className={`min-h-12 flex-1 items-center justify-center rounded-xl py-1 active:opacity-70 ${selected ? 'bg-accentSoft' : 'bg-transparent'}`}
            >
              <AppIcon name={selected ? icon : `${icon}-outline`} size={22} tone={tone} />
              <AppText kind="tab" tone={tone} maxFontSizeMultiplier={1.3}>
                {name}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </BottomDock>
  );
}
