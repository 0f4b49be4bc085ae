import { shortCitation } from '@avregs/edition/citations';
import { bookOf } from '@avregs/edition/format';
import { owningPaths, readBlocks } from '@avregs/edition/markup';
import { useQuery } from '@tanstack/react-query';

import type { Highlight, SavedItem } from '../../db/savedRepository';
import { findSection } from '../../db/sectionRepository';

/** Last first. */
async function readParagraphStarts(sectionId: string) {
  const blocks = readBlocks((await findSection(sectionId))?.bodyHtml ?? '');
  const paths = owningPaths(blocks);
  return blocks.map(({ start }, index) => ({ start, path: paths[index] })).reverse();
}

/** The item's citation, down to the paragraph in which a highlight starts, or its glossary term. */
export function useSavedName(item: SavedItem | Highlight): string {
  const { sectionId } = item;
  const offset = 'start' in item && !item.orphaned ? item.start : -1;
  const { data: starts } = useQuery({
    queryKey: ['paragraphStarts', sectionId],
    queryFn: () => readParagraphStarts(sectionId),
    enabled: offset >= 0,
  });
  const path = starts?.find(({ start }) => start <= offset)?.path;
  return shortCitation({ ...item, book: bookOf(sectionId) }, path);
}
