import { useState } from 'react';

import { BookmarkList } from '../features/saved/BookmarkList';
import { HighlightList } from '../features/saved/HighlightList';
import { Page } from '../ui/Page';
import { SegmentPicker } from '../ui/SegmentPicker';
import { TabTitle } from '../ui/TabTitle';

const KINDS = [
  { value: 'bookmarks', label: 'Bookmarks' },
  { value: 'highlights', label: 'Highlights' },
] as const;

export function SavedScreen() {
  const [kind, setKind] = useState<(typeof KINDS)[number]['value']>('bookmarks');
  return (
    <Page>
      <TabTitle title="Saved">
        <SegmentPicker label="Show" options={KINDS} value={kind} onChange={setKind} />
      </TabTitle>
      {kind === 'bookmarks' ? <BookmarkList /> : <HighlightList />}
    </Page>
  );
}
