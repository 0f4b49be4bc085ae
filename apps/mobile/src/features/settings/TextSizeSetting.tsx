import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { usePalette } from '../../theme/palette';
import { AppText } from '../../ui/AppText';
import { ToolButton } from '../../ui/ToolButton';
import { TEXT_SCALE, usePreferences, useTextScale } from './preferences';

const { min, max, step } = TEXT_SCALE;

const setTextScale = (scale: number) =>
  usePreferences.setState({ textScale: Math.round(scale * 10) / 10 });

export function TextSizeSetting() {
  const scale = useTextScale();
  const palette = usePalette();
  const percent = Math.round(scale * 100);
  return (
    <View>
      <View className="flex-row justify-between">
        <AppText kind="strong">Text size</AppText>
        <AppText kind="strong" tone="muted">{`${percent}%`}</AppText>
      </View>
      <View className="-mx-2 flex-row items-center">
        <ToolButton
          icon="remove"
          label="Smaller text"
          disabled={scale <= min}
          onPress={() => setTextScale(scale - step)}
        />
        <Slider
          aria-label="Text size"
          aria-valuemin={min * 100}
          aria-valuemax={max * 100}
          aria-valuenow={percent}
          style={{ flex: 1, height: 44 }}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={scale}
          onValueChange={setTextScale}
          minimumTrackTintColor={palette.accentFill}
          maximumTrackTintColor={palette.line}
          thumbTintColor={palette.accentFill}
        />
        <ToolButton
          icon="add"
          label="Larger text"
          disabled={scale >= max}
          onPress={() => setTextScale(scale + step)}
        />
      </View>
    </View>
  );
}
