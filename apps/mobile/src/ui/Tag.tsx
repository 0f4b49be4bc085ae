import { View } from 'react-native';

import { AppText } from './AppText';

export const SOFT_FILLS = {
  muted: 'bg-raised',
  accent: 'bg-accentSoft',
  warning: 'bg-warningSoft',
  danger: 'bg-dangerSoft',
  success: 'bg-successSoft',
};

export function Tag({ text, tone = 'muted' }: { text: string; tone?: keyof typeof SOFT_FILLS }) {
  return (
    <View className={`self-start rounded-lg px-2 py-0.5 ${SOFT_FILLS[tone]}`}>
      <AppText kind="smallStrong" tone={tone}>
        {text}
      </AppText>
    </View>
  );
}
