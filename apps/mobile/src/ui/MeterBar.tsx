import { View } from 'react-native';

export function MeterBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full bg-accentFill" style={{ width: `${percent}%` }} />
    </View>
  );
}
