import type { Book } from '@avregs/edition/format';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { EditionPair } from '../../db/changesRepository';
import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { EntryRow } from '../../ui/EntryRow';
import { GroupTitle } from '../../ui/GroupTitle';
import { PageList } from '../../ui/PageList';
import { Tag } from '../../ui/Tag';
import { LabelButton } from '../../ui/LabelButton';
import { changeRows, type ChangeRow } from './changeRows';
import { describeDates, tagOf, useChanges } from './changes';

export function ChangeList({ book, pairs }: { book: Book; pairs: EditionPair[] }) {
  const open = useOpen();
  const changes = useChanges(book);
  const [openFolds, setOpenFolds] = useState<string[]>([]);
  const rows = useMemo(
    () => changeRows(pairs, changes ?? [], openFolds),
    [pairs, changes, openFolds],
  );

  const toggle = (key: string) =>
    setOpenFolds((keys) => (keys.includes(key) ? keys.filter((k) => k !== key) : [...keys, key]));

  function renderRow({ item: row }: { item: ChangeRow }) {
    switch (row.type) {
      case 'pair':
        return (
          <View className="gap-0.5 px-1 pt-5">
            <AppText role="heading" kind="heading">
              {describeDates(row.pair)}
            </AppText>
            <AppText tone="muted">{row.counts}</AppText>
          </View>
        );
      case 'group':
        return <GroupTitle title={row.title} />;
      case 'fold':
        return (
          <LabelButton
            look="secondary"
            icon={row.isOpen ? 'chevron-up' : 'chevron-down'}
            label={row.title}
            onPress={() => toggle(row.key)}
          />
        );
      case 'change': {
        const { id, citation, formerly, heading } = row.change;
        return (
          <EntryRow
            lead={formerly ? `${citation}, was ${formerly}` : citation}
            title={heading}
            onPress={() => open('Diff', { changeId: id })}
          >
            <View className="pt-1">
              <Tag {...tagOf(row.change)} />
            </View>
          </EntryRow>
        );
      }
    }
  }

  return (
    <PageList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
    />
  );
}
