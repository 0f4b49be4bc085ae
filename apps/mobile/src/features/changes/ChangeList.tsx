import { BOOK_TRAITS } from '@avregs/edition/format';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { EditionPair, ListedChange } from '../../db/changesRepository';
import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { EntryRow } from '../../ui/EntryRow';
import { GroupTitle } from '../../ui/GroupTitle';
import { PageList } from '../../ui/PageList';
import { ChangeEntryRow } from './ChangeEntryRow';
import { ChangeFilters } from './ChangeFilters';
import { changeRows, type ChangeRow } from './changeRows';
import { useChangeFilter } from './changes';
import { describeDates } from './wording';

export function ChangeList({ pairs, changes }: { pairs: EditionPair[]; changes: ListedChange[] }) {
  const filter = useChangeFilter();
  const [openFolds, setOpenFolds] = useState<string[]>([]);
  const rows = useMemo(
    () => changeRows(pairs, changes, filter, (key) => openFolds.includes(key)),
    [pairs, changes, filter, openFolds],
  );

  const toggle = (key: string) =>
    setOpenFolds((keys) => (keys.includes(key) ? keys.filter((k) => k !== key) : [...keys, key]));

  function renderRow({ item: row }: { item: ChangeRow }) {
    switch (row.type) {
      case 'update':
        return (
          <View className="gap-0.5 px-1 pt-4">
            <AppText role="heading" kind="strong">
              {row.counts}
            </AppText>
            {row.pairs.map((pair) => (
              <AppText key={pair.book} kind="small" tone="muted">
                {`${BOOK_TRAITS[pair.book].name}: ${describeDates(pair)}`}
              </AppText>
            ))}
          </View>
        );
      case 'group':
        return <GroupTitle title={row.title} />;
      case 'fold':
        return (
          <View className="pt-2">
            <EntryRow
              title={row.title}
              subtitle={row.detail}
              trailing={<AppIcon name={row.isOpen ? 'chevron-up' : 'chevron-down'} size={18} />}
              onPress={() => toggle(row.key)}
            />
          </View>
        );
      case 'change':
        return <ChangeEntryRow change={row.change} />;
    }
  }

  return (
    <PageList
      testID="change-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={<ChangeFilters changes={changes} />}
    />
  );
}
