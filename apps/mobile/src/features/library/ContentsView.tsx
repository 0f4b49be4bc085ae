import { traitsOf } from '@avregs/edition/format';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { CenteredMessage } from '../../ui/CenteredMessage';
import { LabelButton } from '../../ui/LabelButton';
import { Page } from '../../ui/Page';
import { usePageColumn } from '../../ui/pageColumn';
import { PageList } from '../../ui/PageList';
import { SearchField } from '../../ui/SearchField';
import { TopBar } from '../../ui/TopBar';
import { useIsShort } from '../../ui/windowShape';
import { usePreferences } from '../settings/preferences';
import { Breadcrumb, shortName } from './Breadcrumb';
import { useWholeContents, type Contents, type ContentsRow } from './contents';
import { ContentsEntry } from './ContentsEntry';
import { LetterGrid } from './LetterGrid';
import { narrowRows } from './narrowRows';

const renderRow = ({ item }: { item: ContentsRow }) => <ContentsEntry row={item} />;

/** One node of the tree. `notes` follow its rows. */
export function ContentsView({ contents, notes }: { contents: Contents; notes: ReactNode }) {
  const { id, title, ancestors } = contents;
  const isShort = useIsShort();
  const { margin } = usePageColumn();
  const list = useRef<FlashListRef<ContentsRow>>(null);
  const [typed, setTyped] = useState('');
  const listsAllSections = usePreferences((preferences) => preferences.listsAllSections);

  // The notes are rich text, far below the first screen, which need not wait for them.
  const shownNotes = useDeferredValue(notes, null);

  const isBook = ancestors.length === 0;
  const isAlphabet = isBook && traitsOf(id).isAlphabetical;
  const isNarrowed = typed.trim() !== '';
  const listsParts = isBook && traitsOf(id).isCode;
  const unfolds =
    !isAlphabet &&
    !listsParts &&
    contents.rows.some((row) => row.kind === 'group' && !row.isHeading);
  const isWhole = unfolds && (listsAllSections || isNarrowed);
  const whole = useWholeContents(id, isWhole);
  const listed = isWhole ? whole : contents.rows;
  const rows = useMemo(
    () => (listed && isNarrowed ? narrowRows(listed, typed) : listed),
    [listed, isNarrowed, typed],
  );
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [typed, isWhole]);

  const field = !isAlphabet && (
    <SearchField
      label="Narrow this list"
      placeholder={listsParts ? 'Filter the parts' : 'Filter by number or heading'}
      returnKeyType="done"
      value={typed}
      onChangeText={setTyped}
    />
  );
  const head = (
    <View className={isBook ? 'px-2 pb-2 pt-3' : 'px-2 pb-2'}>
      <Breadcrumb nodes={ancestors} />
      {!!title && (
        <AppText role="heading" kind="heading">
          {title}
        </AppText>
      )}
    </View>
  );

  return (
    <Page>
      <TopBar title={shortName(contents)}>
        {isShort && <View className="mr-3 flex-[2]">{field}</View>}
        {unfolds && (
          <LabelButton
            look="quiet"
            icon={listsAllSections ? 'chevron-collapse' : 'chevron-expand'}
            label={listsAllSections ? 'Collapse' : 'List all'}
            onPress={() => usePreferences.setState({ listsAllSections: !listsAllSections })}
          />
        )}
      </TopBar>
      {!isShort && field && (
        <View className="pb-1 pt-2" style={{ paddingHorizontal: margin }}>
          {field}
        </View>
      )}
      <PageList
        ref={list}
        data={isAlphabet ? [] : rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.isHeading ? 'heading' : row.kind)}
        renderItem={renderRow}
        // A screenful at once: by default FlashList draws two rows, measures, and draws two more.
        overrideProps={{ initialDrawBatchSize: 14 }}
        ItemSeparatorComponent={null}
        ListHeaderComponent={isNarrowed ? null : head}
        ListFooterComponent={
          <>
            {isAlphabet && <LetterGrid letters={contents.rows} />}
            {rows && !isNarrowed && shownNotes}
            {isNarrowed && rows?.length === 0 && (
              <CenteredMessage
                icon="search"
                title="No number or heading matches"
                detail="To look through the text itself, use Search."
              />
            )}
          </>
        }
      />
    </Page>
  );
}
