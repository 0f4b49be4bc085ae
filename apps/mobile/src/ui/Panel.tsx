import { View, type ViewProps } from 'react-native';

export function Panel({ className = '', ...rest }: ViewProps) {
  return (
    <View
      className={`gap-3 rounded-2xl border border-line bg-surface p-4 ${className}`}
      {...rest}
    />
  );
}
