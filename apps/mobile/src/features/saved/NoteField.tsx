import { LONGEST_NOTE } from '@avregs/edition/saved';
import { useState } from 'react';
import { View } from 'react-native';

import { SheetTextInput } from '../../device/SheetTextInput';
import { usePalette, useScheme } from '../../theme/palette';
import { AppText } from '../../ui/AppText';

export function NoteField({ note, onChange }: { note: string; onChange(note: string): void }) {
  const palette = usePalette();
  // Phones apply a changed `defaultValue` too, and a late one would undo what was just typed.
  const [opening] = useState(note);
  return (
    <View className="gap-1">
      <View className="flex-row justify-between">
        <AppText kind="smallStrong">Note (optional)</AppText>
        <AppText kind="small" tone={note.length < LONGEST_NOTE ? 'muted' : 'warning'}>
          {note.length}/{LONGEST_NOTE}
        </AppText>
      </View>
      <SheetTextInput
        aria-label="Note"
        multiline
        maxLength={LONGEST_NOTE}
        // Uncontrolled: a sheet gets its props a render late, which would move the caret.
        defaultValue={opening}
        onChangeText={onChange}
        keyboardAppearance={useScheme()}
        selectionColor={palette.accentFill}
        textAlignVertical="top"
        style={{
          height: 84,
          padding: 12,
          fontSize: 16,
          color: palette.ink,
          backgroundColor: palette.ground,
          borderColor: palette.grid,
          borderRadius: 12,
          borderWidth: 1,
        }}
      />
    </View>
  );
}
