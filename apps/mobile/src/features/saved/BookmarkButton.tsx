import { shortCitation } from '@avregs/edition/citations';
import { messageOf } from '@avregs/edition/errors';

import { addBookmark, listSectionBookmarks } from '../../db/savedRepository';
import type { Section } from '../../db/sectionRepository';
import { ToolButton } from '../../ui/ToolButton';
import { showToast } from '../../ui/toast';
import { FREE_LIMITS } from '../pro/access';
import { mayUse, useProGate } from '../pro/useProGate';
import { deleteWithUndo, finishDeletions } from './deletions';
import { refreshSaved } from './savedCache';
import { useSavedRows } from './useSavedRows';

export function BookmarkButton({ section }: { section: Section }) {
  const withPro = useProGate();
  const read = () => listSectionBookmarks(section.id);
  const bookmark = useSavedRows(['bookmark', section.id], read)?.[0];

  async function add() {
    try {
      const [justDeleted] = await read();
      // Any other deleted bookmark frees its place, and an Undo after that would pass the limit.
      await finishDeletions(justDeleted?.id);
      const isSaved = await addBookmark(section.id, (count) => mayUse('bookmarks', count));
      if (isSaved) await refreshSaved();
      else withPro('bookmarks', add, FREE_LIMITS.bookmarks);
    } catch (error) {
      showToast({ text: `The bookmark could not be saved. ${messageOf(error)}` });
    }
  }

  return (
    <ToolButton
      icon={bookmark ? 'bookmark' : 'bookmark-outline'}
      label={bookmark ? 'Remove bookmark' : 'Bookmark'}
      active={!!bookmark}
      onPress={
        bookmark ? () => deleteWithUndo(bookmark.id, 'Bookmark', shortCitation(section)) : add
      }
    />
  );
}
