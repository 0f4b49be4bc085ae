import { PercentSlider } from '../../ui/PercentSlider';
import { SegmentPicker } from '../../ui/SegmentPicker';
import { NIGHT_BRIGHTNESS, usePreferences } from './preferences';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'night', label: 'Night' },
] as const;

export function ThemeSetting() {
  const preferences = usePreferences();
  return (
    <>
      <SegmentPicker
        label="Theme"
        options={THEMES}
        value={preferences.theme}
        onChange={(theme) => usePreferences.setState({ theme })}
      />
      {preferences.theme === 'night' && (
        <PercentSlider
          label="Night brightness"
          less="Dimmer"
          more="Brighter"
          range={NIGHT_BRIGHTNESS}
          value={preferences.nightBrightness}
          onChange={(nightBrightness) => usePreferences.setState({ nightBrightness })}
        />
      )}
    </>
  );
}
