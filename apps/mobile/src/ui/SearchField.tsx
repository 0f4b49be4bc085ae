import { useRef } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { usePalette, useScheme } from '../theme/palette';
import { AppIcon } from './AppIcon';
import { ToolButton } from './ToolButton';

interface Props extends TextInputProps {
  label: string;
  /** Leaves out the icon and the clear button, to share a row with other controls. */
  compact?: boolean;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, compact, ...input }: Props) {
  const palette = usePalette();
  const field = useRef<TextInput>(null);
  // iOS ignores `selectTextOnFocus` when the focus comes from `autoFocus`.
  const selectAll = () =>
    Platform.OS === 'ios' &&
    input.selectTextOnFocus &&
    field.current?.setSelection(0, input.value.length);
  return (
    <View className="min-h-11 grow flex-row items-center gap-2 rounded-xl border border-line bg-surface pl-3">
      {!compact && <AppIcon name="search" size={18} />}
      <TextInput
        ref={field}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={useScheme()}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accentFill}
        className="min-h-11 w-0 flex-1 text-[16px] text-ink web:outline-none"
        onFocus={selectAll}
        {...input}
      />
      {!compact && input.value !== '' && (
        <ToolButton icon="close" label="Clear text" onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}
