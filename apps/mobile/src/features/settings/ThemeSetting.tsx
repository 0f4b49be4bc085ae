import { SegmentPicker } from '../../ui/SegmentPicker';
import { usePreferences } from './preferences';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSetting() {
  return (
    <SegmentPicker
      label="Theme"
      options={THEMES}
      value={usePreferences((preferences) => preferences.theme)}
      onChange={(theme) => usePreferences.setState({ theme })}
    />
  );
}
