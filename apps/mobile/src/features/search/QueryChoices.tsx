import { View } from 'react-native';

import { PillAction } from '../../ui/PillAction';

interface Props {
  queries: string[];
  onPick(query: string): void;
}

export function QueryChoices({ queries, onPick }: Props) {
  return (
    <View className="max-w-full flex-row flex-wrap justify-center gap-2">
      {queries.map((query) => (
        <PillAction key={query} label={query} onPress={() => onPick(query)} />
      ))}
    </View>
  );
}
