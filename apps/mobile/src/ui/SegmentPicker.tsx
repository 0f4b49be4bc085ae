import { Pressable, View } from 'react-native';

import { AppText } from './AppText';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentPicker<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row overflow-hidden rounded-xl border border-line bg-surface"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 shrink grow items-center justify-center rounded-xl border px-2 active:opacity-70 ${chosen ? 'border-accentFill bg-accentSoft' : 'border-transparent bg-transparent'}`}
          >
            <AppText kind="smallStrong" tone={chosen ? 'accent' : 'muted'} className="text-center">
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
