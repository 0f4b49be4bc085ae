import type { TrackId } from '@avregs/edition/format';
import { readBlocks } from '@avregs/edition/markup';
import { useQuery } from '@tanstack/react-query';

import { listAncestors } from '../../db/contentsRepository';
import { findSection, listCited, listCiting } from '../../db/sectionRepository';
import { neighboursOf } from '../study/neighbours';
import { isManual } from './sectionLinks';

async function loadSection(id: string, track?: TrackId) {
  const section = await findSection(id);
  if (!section) return null;
  const [ancestors, citing, cited, neighbours] = await Promise.all([
    listAncestors(section.parentId),
    listCiting(id),
    // Only the manual shows these, and the table has no index for them.
    isManual(id) ? listCited(id) : [],
    neighboursOf(section, track),
  ]);
  return {
    ...section,
    blocks: readBlocks(section.bodyHtml),
    ancestors,
    citing,
    cited,
    track,
    ...neighbours,
  };
}

export type OpenSection = NonNullable<Awaited<ReturnType<typeof loadSection>>>;

/** Undefined while it loads, and null when the active edition has no such section. */
export const useSection = (id: string, track?: TrackId) =>
  useQuery({ queryKey: ['section', id, track], queryFn: () => loadSection(id, track), gcTime: 0 })
    .data;
