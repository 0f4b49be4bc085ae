import { Pressable, View } from 'react-native';

import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import type { ContentsRow } from './contents';

export function LetterGrid({ letters }: { letters: ContentsRow[] }) {
  const open = useOpen();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {letters.map(({ id, label }) => (
        <View key={id} className="w-1/5 p-1">
          <Pressable
            role="button"
            onPress={() => open('Contents', { id })}
            className="min-h-16 items-center justify-center rounded-xl border border-line bg-surface active:bg-raised"
          >
            <AppText kind="heading">{label}</AppText>
          </Pressable>
        </View>
      ))}
    </View>
  );
}
