import { diffSection, mainChanges } from '@avregs/edition/changes';
import { useQuery } from '@tanstack/react-query';

import { findChange } from '../../db/changesRepository';
import type { Section } from '../../db/sectionRepository';
import { useRecentChange } from './changes';

export type ChangeMark = 'changed' | 'follows removal';

/** Compares with the text on screen, since our markup may have changed since the record was made. */
async function findMarks(changeId: number, { bodyHtml, book }: Section) {
  const entries = diffSection((await findChange(changeId))?.oldHtml ?? '', bodyHtml, book);
  const main = new Set(mainChanges(entries));
  return entries.flatMap((entry, at): { start: number; mark: ChangeMark } | [] => {
    const [above, start] = [entries[at - 1], entry.start];
    if (start === undefined) return [];
    if (main.has(entry)) return { start, mark: 'changed' };
    const followsRemoval = above && above.start === undefined && main.has(above);
    return followsRemoval ? { start, mark: 'follows removal' } : [];
  });
}

/** Where the change behind the section's chip lies in its `plainText`. */
export function useChangeMarks(section: Section) {
  const changeId = useRecentChange(section.id)?.id;
  return useQuery({
    queryKey: ['changeMarks', section.id, changeId],
    queryFn: () => findMarks(changeId ?? 0, section),
    enabled: changeId !== undefined,
  }).data;
}

export function markWithin(
  marks: ReturnType<typeof useChangeMarks> = [],
  { start, end }: { start: number; end: number },
): ChangeMark | undefined {
  const within = marks.filter((each) => start <= each.start && each.start <= end);
  return (within.find(({ mark }) => mark === 'changed') ?? within[0])?.mark;
}
