import { ChangesEntry } from '../features/changes/ChangesEntry';
import { BookShelf } from '../features/library/BookShelf';
import { CommonParts } from '../features/library/CommonParts';
import { RecentlyRead, WhereToContinue } from '../features/library/RecentlyRead';
import { LibraryNotice } from '../features/updates/LibraryNotice';
import { UpdateBanner } from '../features/updates/UpdateBanner';
import { Page } from '../ui/Page';
import { PageScroll } from '../ui/PageScroll';
import { TabTitle } from '../ui/TabTitle';

export function LibraryScreen() {
  return (
    <Page>
      <TabTitle title="Library" />
      <PageScroll>
        <LibraryNotice />
        <WhereToContinue />
        <UpdateBanner />
        <BookShelf />
        <ChangesEntry />
        <CommonParts />
        <RecentlyRead />
      </PageScroll>
    </Page>
  );
}
