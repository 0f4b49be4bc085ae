import { Pressable } from 'react-native';

import { AppIcon, type AppIconName } from './AppIcon';

interface Props {
  icon: AppIconName;
  label: string;
  onPress(): void;
  active?: boolean;
  disabled?: boolean;
}

export function ToolButton({ icon, label, onPress, active, disabled }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-xl active:bg-raised ${disabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <AppIcon name={icon} size={22} tone={active ? 'accent' : 'ink'} />
    </Pressable>
  );
}
