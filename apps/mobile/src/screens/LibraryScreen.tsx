import { ChangesEntry } from '../features/changes/ChangesEntry';
import { BookShelf } from '../features/library/BookShelf';
import { CommonParts } from '../features/library/CommonParts';
import { RecentlyRead } from '../features/library/RecentlyRead';
import { TestContentNotice } from '../features/library/TestContentNotice';
import { UpdateBanner } from '../features/updates/UpdateBanner';
import { Page } from '../ui/Page';
import { PageScroll } from '../ui/PageScroll';
import { TabTitle } from '../ui/TabTitle';

export function LibraryScreen() {
  return (
    <Page>
      <TabTitle title="Library" />
      <PageScroll>
        <TestContentNotice />
        <UpdateBanner />
        <BookShelf />
        <ChangesEntry />
        <CommonParts />
        <RecentlyRead />
      </PageScroll>
    </Page>
  );
}
