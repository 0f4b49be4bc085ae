import { PercentSlider } from '../../ui/PercentSlider';
import { TEXT_SCALE, usePreferences, useTextScale } from './preferences';

export function TextSizeSetting() {
  return (
    <PercentSlider
      label="Text size"
      less="Smaller text"
      more="Larger text"
      range={TEXT_SCALE}
      value={useTextScale()}
      onChange={(textScale) => usePreferences.setState({ textScale })}
    />
  );
}
