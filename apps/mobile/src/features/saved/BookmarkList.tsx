import { listBookmarks } from '../../db/savedRepository';
import { AppText } from '../../ui/AppText';
import { PageList } from '../../ui/PageList';
import { FREE_LIMITS } from '../pro/access';
import { useIsPro } from '../pro/entitlement';
import { NothingSaved } from './NothingSaved';
import { SavedRow } from './SavedRow';
import { useOpenSaved } from './useOpenSaved';
import { useSavedRows } from './useSavedRows';

export function BookmarkList() {
  const bookmarks = useSavedRows(['bookmarks'], listBookmarks);
  const openerFor = useOpenSaved();
  const isPro = useIsPro();

  if (!bookmarks) return null;
  if (bookmarks.length === 0) return <NothingSaved />;
  return (
    <PageList
      data={bookmarks}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SavedRow item={item} noun="Bookmark" onPress={openerFor(item)} />}
      ListFooterComponent={
        isPro ? null : (
          <AppText kind="small" tone="muted" className="pt-4 text-center">
            {bookmarks.length} saved. The free plan keeps {FREE_LIMITS.bookmarks}.
          </AppText>
        )
      }
    />
  );
}
