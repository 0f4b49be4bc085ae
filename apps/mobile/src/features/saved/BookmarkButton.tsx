import { messageOf } from '@avregs/edition/errors';

import { listSectionBookmarks, toggleBookmark } from '../../db/savedRepository';
import { ToolButton } from '../../ui/ToolButton';
import { showToast } from '../../ui/toast';
import { useProGate } from '../pro/useProGate';
import { finishDeletions } from './deletions';
import { refreshSaved } from './savedCache';
import { useSavedRows } from './useSavedRows';

export function BookmarkButton({ sectionId }: { sectionId: string }) {
  const passesGate = useProGate();
  const bookmarks = useSavedRows(['bookmark', sectionId], () => listSectionBookmarks(sectionId));
  const isSaved = !!bookmarks?.length;

  async function toggle() {
    // A deleted bookmark frees its place, and an Undo after that would pass the limit.
    await finishDeletions();
    try {
      await toggleBookmark(sectionId, (count) => passesGate('bookmarks', count));
      await refreshSaved();
    } catch (error) {
      showToast({ text: `The bookmark could not be changed. ${messageOf(error)}` });
    }
  }

  return (
    <ToolButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? 'Remove bookmark' : 'Bookmark'}
      active={isSaved}
      onPress={toggle}
    />
  );
}
