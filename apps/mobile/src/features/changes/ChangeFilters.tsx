import { BOOK_TRAITS, BOOKS } from '@avregs/edition/format';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { ListedChange } from '../../db/changesRepository';
import { AppSheet } from '../../ui/AppSheet';
import { EntryRow } from '../../ui/EntryRow';
import { PillButton } from '../../ui/PillButton';
import { SegmentPicker } from '../../ui/SegmentPicker';
import { countsOf, grouped } from './changeRows';
import { setChangeFilter, useChangeFilter, type ChangeFilter } from './changes';

export function ChangeFilters({ changes }: { changes: ListedChange[] }) {
  const { book, division } = useChangeFilter();
  const [isChoosing, setIsChoosing] = useState(false);
  useEffect(() => () => setChangeFilter({}), []);

  const byBook = grouped(changes, (change) => change.book);
  const books = BOOKS.filter((each) => byBook.has(each));
  const divided = (book ? [book] : books).filter((each) => !BOOK_TRAITS[each].isAlphabetical);
  const divisions = divided.flatMap((each) => [
    ...grouped(byBook.get(each) ?? [], (change) => change.division),
  ]);
  const everyDivision = `All ${divided.map((each) => (BOOK_TRAITS[each].isCode ? 'parts' : 'chapters')).join(' and ')}`;
  const choose = (filter: ChangeFilter) => () => {
    setIsChoosing(false);
    setChangeFilter(filter);
  };

  return (
    <View className="gap-2 pt-3">
      {books.length > 1 && (
        <SegmentPicker
          label="Book"
          options={[
            { value: undefined, label: 'All' },
            ...books.map((value) => ({ value, label: BOOK_TRAITS[value].name })),
          ]}
          value={book}
          onChange={(value) => setChangeFilter({ book: value })}
        />
      )}
      {divisions.length > 1 && (
        <View className="flex-row">
          <PillButton
            icon="funnel-outline"
            label={division || everyDivision}
            active={division !== undefined}
            onPress={() => setIsChoosing(true)}
          />
        </View>
      )}
      {isChoosing && (
        <AppSheet title="Narrow the list" onClose={() => setIsChoosing(false)}>
          <View className="gap-2">
            <EntryRow title={everyDivision} selected={!division} onPress={choose({ book })} />
            {divisions.map(([title, members]) => (
              <EntryRow
                key={title}
                title={title}
                subtitle={countsOf(members)}
                selected={title === division}
                onPress={choose({ book, division: title })}
              />
            ))}
          </View>
        </AppSheet>
      )}
    </View>
  );
}
