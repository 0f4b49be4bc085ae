import { useRef } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '../../../ui/AppText';

interface Props<Place> {
  letters: [string, Place][];
  /** The letter where the reader stands. */
  current?: string;
  onPick(place: Place): void;
}

/** In a lower window the whole alphabet would leave the list no room, so it is one line that scrolls. */
const LOWEST_FOR_ALL_LETTERS = 700;
const LETTER_WIDTH = 44;

export function LetterIndex<Place>({ letters, current, onPick }: Props<Place>) {
  const { height } = useWindowDimensions();
  const line = useRef<ScrollView>(null);
  const showCurrent = () => {
    const x = (letters.findIndex(([letter]) => letter === current) - 2.5) * LETTER_WIDTH;
    line.current?.scrollTo({ x: Math.max(0, x), animated: false });
  };
  const buttons = letters.map(([letter, place]) => (
    <Pressable
      key={letter}
      role="button"
      onPress={() => onPick(place)}
      className="h-11 w-11 items-center justify-center rounded-xl active:bg-accentSoft"
    >
      <AppText kind="strong" tone="accent" maxFontSizeMultiplier={1.5}>
        {letter}
      </AppText>
    </Pressable>
  ));
  return (
    <View className="flex-row flex-wrap justify-center overflow-hidden rounded-xl bg-raised">
      {height < LOWEST_FOR_ALL_LETTERS ? (
        <ScrollView ref={line} horizontal onContentSizeChange={showCurrent}>
          {buttons}
        </ScrollView>
      ) : (
        buttons
      )}
    </View>
  );
}
