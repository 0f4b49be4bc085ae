import { listSectionHighlights, type SectionHighlight } from '../../db/savedRepository';
import { useSavedRows } from './useSavedRows';

const NONE: SectionHighlight[] = [];

/** The highlights to paint in a section, longest first so that none hides a shorter one. */
export function useSectionHighlights(sectionId: string): SectionHighlight[] {
  const rows = useSavedRows(['painted', sectionId], () => listSectionHighlights(sectionId));
  // One empty list, so that a section with no highlights isn't drawn a second time.
  return rows?.length ? rows : NONE;
}
