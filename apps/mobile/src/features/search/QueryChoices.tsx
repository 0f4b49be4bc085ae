import { View } from 'react-native';

import { TextAction } from '../../ui/TextAction';

interface Props {
  queries: string[];
  onPick(query: string): void;
}

export function QueryChoices({ queries, onPick }: Props) {
  return (
    <View className="max-w-full flex-row flex-wrap justify-center gap-2">
      {queries.map((query) => (
        <TextAction
          key={query}
          look="secondary"
          label={query}
          className="max-w-full"
          onPress={() => onPick(query)}
        />
      ))}
    </View>
  );
}
