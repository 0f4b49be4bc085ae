import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { usePalette } from '../theme/palette';
import { AppText } from './AppText';
import { ToolButton } from './ToolButton';

interface Props {
  label: string;
  /** The labels of the buttons at its ends. */
  less: string;
  more: string;
  /** In all of these, 1 is 100%. */
  range: { min: number; max: number; step: number };
  value: number;
  onChange(value: number): void;
}

export function PercentSlider({ label, less, more, range, value, onChange }: Props) {
  const { min, max, step } = range;
  const palette = usePalette();
  const percent = Math.round(value * 100);
  const change = (next: number) => onChange(Math.round(next * 100) / 100);
  return (
    <View>
      <View className="flex-row justify-between">
        <AppText kind="strong">{label}</AppText>
        <AppText kind="strong" tone="muted">{`${percent}%`}</AppText>
      </View>
      <View className="-mx-2 flex-row items-center">
        <ToolButton
          icon="remove"
          label={less}
          disabled={value <= min}
          onPress={() => change(value - step)}
        />
        <Slider
          aria-label={label}
          aria-valuemin={min * 100}
          aria-valuemax={max * 100}
          aria-valuenow={percent}
          style={{ flex: 1, height: 44 }}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          onValueChange={change}
          minimumTrackTintColor={palette.accentFill}
          maximumTrackTintColor={palette.line}
          thumbTintColor={palette.accentFill}
        />
        <ToolButton
          icon="add"
          label={more}
          disabled={value >= max}
          onPress={() => change(value + step)}
        />
      </View>
    </View>
  );
}
