import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { AppIcon, type AppIconName } from './AppIcon';

const LOOKS = {
  primary: { frame: 'border-accentFill bg-buttonFill', tone: 'onAccent' },
  secondary: { frame: 'border-line bg-raised', tone: 'ink' },
  quiet: { frame: 'border-transparent bg-transparent', tone: 'accent' },
  danger: { frame: 'border-transparent bg-dangerSoft', tone: 'danger' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: AppIconName;
  disabled?: boolean;
  className?: string;
}

export function LabelButton({
  label,
  onPress,
  look = 'primary',
  icon,
  disabled,
  className,
}: Props) {
  const { frame, tone } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-xl border px-4 py-2 active:opacity-70 ${frame} ${disabled ? 'opacity-50' : ''} ${className ?? ''}`}
    >
      {icon && <AppIcon name={icon} size={18} tone={tone} />}
      <AppText kind="strong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
