import { View } from 'react-native';

import { PillButton } from '../../ui/PillButton';

interface Props {
  queries: string[];
  onPick(query: string): void;
}

export function QueryChoices({ queries, onPick }: Props) {
  return (
    <View className="max-w-full flex-row flex-wrap justify-center gap-2">
      {queries.map((query) => (
        <PillButton key={query} label={query} onPress={() => onPick(query)} />
      ))}
    </View>
  );
}
