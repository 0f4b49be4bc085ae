import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { AppIconName } from './AppIcon';
import { IconTile } from './IconTile';

interface Props {
  icon: AppIconName;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function CenteredMessage({ icon, title, detail, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-10">
      <IconTile name={icon} large />
      <AppText kind="strong" className="text-center">
        {title}
      </AppText>
      {!!detail && (
        <AppText tone="muted" className="max-w-sm text-center">
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}
