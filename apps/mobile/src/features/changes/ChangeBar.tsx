import { View } from 'react-native';

/** Lies in the margin beside its parent, as in print. A `stub` marks where text was taken out. */
export function ChangeBar({ stub }: { stub?: boolean }) {
  return (
    <View
      testID={stub ? 'removal-mark' : 'change-bar'}
      className={`absolute bg-accentFill ${stub ? '-left-3 top-1 h-[3px] w-2' : '-left-2.5 bottom-0 top-0 w-[3px]'}`}
    />
  );
}
