import type { SavedItem } from '../../db/savedRepository';
import { useOpen } from '../../navigation/routes';

/** Gives the way to an item's section or to the record of its removal, where there is one. */
export function useOpenSaved() {
  const open = useOpen();
  return ({ sectionId, present, changeId }: SavedItem, offset?: number) => {
    if (present)
      return () => open('Reader', offset ? { id: sectionId, offset } : { id: sectionId });
    return changeId === null ? undefined : () => open('Diff', { changeId });
  };
}
