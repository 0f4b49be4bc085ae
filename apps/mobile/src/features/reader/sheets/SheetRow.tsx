import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { AppIcon } from '../../../ui/AppIcon';

interface Props extends Pick<PressableProps, 'onPress' | 'onLayout'> {
  label: string;
  /** Marks where the reader stands. */
  isCurrent?: boolean;
  children: ReactNode;
}

/** A place to go to, in a sheet's list. */
export function SheetRow({ label, isCurrent, children, ...handlers }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={isCurrent ? `${label}, you are here` : label}
      className={`-mx-2 min-h-11 flex-row items-center gap-2 rounded-xl p-2 active:bg-raised ${isCurrent ? 'bg-accentSoft' : 'bg-transparent'}`}
      {...handlers}
    >
      <View className="flex-1">{children}</View>
      {isCurrent && <AppIcon name="location" size={16} tone="accent" />}
    </Pressable>
  );
}
