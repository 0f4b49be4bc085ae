import { readBlocks } from '@avregs/edition/markup';
import { useQuery } from '@tanstack/react-query';

import { listAncestors } from '../../db/contentsRepository';
import { findNeighbour, findSection, listCited, listCiting } from '../../db/sectionRepository';
import { isManual } from './sectionLinks';

async function loadSection(id: string) {
  const section = await findSection(id);
  if (!section) return null;
  const [ancestors, citing, cited, previous, next] = await Promise.all([
    listAncestors(section.parentId),
    listCiting(id),
    // Only the manual shows these, and the table has no index for them.
    isManual(id) ? listCited(id) : [],
    findNeighbour(section, 'previous'),
    findNeighbour(section, 'next'),
  ]);
  return {
    ...section,
    blocks: readBlocks(section.bodyHtml),
    ancestors,
    citing,
    cited,
    previous,
    next,
  };
}

export type OpenSection = NonNullable<Awaited<ReturnType<typeof loadSection>>>;

/** Undefined while it loads, and null when the active edition has no such section. */
export const useSection = (id: string) =>
  useQuery({ queryKey: ['section', id], queryFn: () => loadSection(id), gcTime: 0 }).data;
