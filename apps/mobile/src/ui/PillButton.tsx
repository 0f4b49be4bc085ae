import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { AppIcon, type AppIconName } from './AppIcon';

interface Props {
  label: string;
  onPress(): void;
  icon?: AppIconName;
  active?: boolean;
}

export function PillButton({ label, onPress, icon, active }: Props) {
  const tone = active ? 'accent' : 'ink';
  const fill = active ? 'border-transparent bg-accentSoft' : 'border-line bg-surface';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-xl border px-3 active:opacity-70 ${fill}`}
    >
      {icon && <AppIcon name={icon} size={16} tone={tone} />}
      <AppText kind="smallStrong" tone={tone} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
