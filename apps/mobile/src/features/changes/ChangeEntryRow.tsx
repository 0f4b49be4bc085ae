import { View } from 'react-native';

import type { ListedChange } from '../../db/changesRepository';
import { useTextBeside } from '../../navigation/panes';
import { useOpen } from '../../navigation/routes';
import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { EntryRow } from '../../ui/EntryRow';
import { Tag } from '../../ui/Tag';
import { MarkedText } from './MarkedText';
import { tagOf } from './wording';

const GIST_TYPE = { fontSize: 14, lineHeight: 20 };

export function ChangeEntryRow({ change }: { change: ListedChange }) {
  const open = useOpen();
  const { id, kind, citation, formerly, heading, gist, seen } = change;
  return (
    <EntryRow
      lead={formerly ? `${citation}, was ${formerly}` : citation}
      title={heading}
      dimmed={!!seen}
      selected={useTextBeside()?.changeId === id}
      onPress={() => open('Diff', { changeId: id })}
    >
      {gist.length > 0 &&
        (kind === 'amended' ? (
          <MarkedText runs={gist} side="both" style={GIST_TYPE} />
        ) : (
          <AppText tone="muted" style={GIST_TYPE} numberOfLines={2}>
            {gist.map(({ before, after }) => after || before)}
          </AppText>
        ))}
      <View className="flex-row flex-wrap items-center gap-x-2 pt-1">
        <Tag {...tagOf(change)} />
        {!!seen && (
          <View className="flex-row items-center gap-0.5">
            <AppIcon name="checkmark" size={16} />
            <AppText kind="small" tone="muted">
              Seen
            </AppText>
          </View>
        )}
      </View>
    </EntryRow>
  );
}
