import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { AppIcon, type AppIconName } from './AppIcon';
import { SOFT_FILLS } from './Tag';

interface Props {
  tone: Exclude<keyof typeof SOFT_FILLS, 'muted'>;
  icon: AppIconName;
  text: string;
  /** Quieter lines under `text`. */
  details?: string[];
  action?: ReactNode;
}

export function Callout({ tone, icon, text, details, action }: Props) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row items-center gap-2 rounded-xl px-3 py-2 ${SOFT_FILLS[tone]}`}
    >
      <AppIcon name={icon} size={18} tone={tone} />
      <View className="flex-1">
        <AppText kind="smallStrong" tone={tone}>
          {text}
        </AppText>
        {details?.map((detail) => (
          <AppText key={detail} kind="small" tone={tone}>
            {detail}
          </AppText>
        ))}
      </View>
      {action}
    </View>
  );
}
