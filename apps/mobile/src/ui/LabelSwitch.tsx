import { Platform, Pressable, Switch, View } from 'react-native';

import { usePalette, useThemeName } from '../theme/palette';
import { AppText } from './AppText';

interface Props {
  label: string;
  detail: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function LabelSwitch({ label, detail, value, onChange }: Props) {
  const { accentFill, grid, ink, surface } = usePalette();
  const thumbColor = useThemeName() === 'light' ? surface : ink;
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-1 justify-center"
      >
        <AppText kind="strong">{label}</AppText>
        <AppText kind="small" tone="muted">
          {detail}
        </AppText>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: grid, true: accentFill }}
        thumbColor={thumbColor}
        {...Platform.select({ web: { activeThumbColor: thumbColor } })}
      />
    </View>
  );
}
