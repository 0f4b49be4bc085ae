import { BOOK_TRAITS, BOOKS, type Book } from '@avregs/edition/format';
import { useState } from 'react';
import { View } from 'react-native';

import { ChangeList } from '../features/changes/ChangeList';
import { usePairs } from '../features/changes/changes';
import { ProOnly } from '../features/pro/ProOnly';
import { CenteredMessage } from '../ui/CenteredMessage';
import { Page } from '../ui/Page';
import { usePageColumn } from '../ui/pageColumn';
import { SegmentPicker } from '../ui/SegmentPicker';
import { TopBar } from '../ui/TopBar';

function ChangesByBook() {
  const pairs = usePairs();
  const { margin } = usePageColumn();
  const [chosen, setChosen] = useState<Book>();
  const books = BOOKS.filter((each) => pairs?.some((pair) => pair.book === each));
  const book = chosen ?? books[0];

  return (
    <Page>
      <TopBar title="What changed" />
      {pairs?.length === 0 && (
        <CenteredMessage
          icon="git-compare"
          title="No changes yet"
          detail="After an update, each section that was added, amended or removed is listed here."
        />
      )}
      {pairs && book && (
        <>
          <View className="pb-1 pt-3" style={{ paddingHorizontal: margin }}>
            <SegmentPicker
              label="Book"
              options={books.map((value) => ({ value, label: BOOK_TRAITS[value].name }))}
              value={book}
              onChange={setChosen}
            />
          </View>
          <ChangeList key={book} book={book} pairs={pairs} />
        </>
      )}
    </Page>
  );
}

export function ChangesScreen() {
  return (
    <ProOnly feature="changes">
      <ChangesByBook />
    </ProOnly>
  );
}
