import { MAX_QUERY_LENGTH } from '@avregs/edition/search';
import { View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { ToolButton } from '../../../ui/ToolButton';
import { SearchField } from '../../../ui/SearchField';
import type { Find } from './useFind';

export function FindBar({ find, onType }: { find: Find; onType(text: string): void }) {
  const { text, hits, index, step } = find;
  const none = hits.length === 0;
  return (
    <View className="flex-row items-center border-b border-line py-1 pl-3 pr-1">
      <SearchField
        label="Find in section"
        placeholder="Find in section"
        compact
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={!find.fromSearch}
        onChangeText={onType}
        onSubmitEditing={() => step(1)}
      />
      {text !== '' && (
        <AppText role="status" kind="small" tone="muted" className="pl-2">
          {none ? 'None' : `${index + 1} of ${hits.length}`}
        </AppText>
      )}
      <ToolButton icon="chevron-up" label="Previous hit" disabled={none} onPress={() => step(-1)} />
      <ToolButton icon="chevron-down" label="Next hit" disabled={none} onPress={() => step(1)} />
      <ToolButton icon="close" label="Close find" onPress={find.close} />
    </View>
  );
}
