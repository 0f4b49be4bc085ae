import { tocIds } from '@avregs/edition/format';
import { useQuery } from '@tanstack/react-query';

import { listAncestors, listEntries, type TocEntry } from '../../db/contentsRepository';

export type ContentsRow = TocEntry & { isHeading: boolean };

/** Title 49, chapters, subchapters and subject groups head a list; nobody wants to tap through them. */
export const isHeadingGroup = ({ id, label }: { id: string; label: string }) =>
  label === '' || id === tocIds.title(49) || id.startsWith(tocIds.ruleChapter(''));

async function rowsUnder(parentIds: string[], isWhole: boolean) {
  const rows = new Map<string, ContentsRow[]>(parentIds.map((id) => [id, []]));
  if (parentIds.length === 0) return rows;
  // In print a part's SFARs come first, where they would push its subparts off the screen.
  const isSfar = ({ id }: TocEntry) => Number(id.includes('-SFAR'));
  const entries = (await listEntries(parentIds)).sort((a, b) => isSfar(a) - isSfar(b));
  const headingIds = entries
    .filter(
      (entry) => entry.kind === 'group' && (isHeadingGroup(entry) || (isWhole && !entry.empty)),
    )
    .map(({ id }) => id);
  const nested = await rowsUnder(headingIds, isWhole);
  for (const entry of entries) {
    const beneath = nested.get(entry.id);
    rows.get(entry.parentId)?.push({ ...entry, isHeading: !!beneath }, ...(beneath ?? []));
  }
  return rows;
}

const listRows = async (id: string, isWhole: boolean) =>
  (await rowsUnder([id], isWhole)).get(id) ?? [];

async function loadContents(id: string) {
  const [chain, rows] = await Promise.all([listAncestors(id), listRows(id, false)]);
  const node = chain.at(-1);
  return node ? { ...node, ancestors: chain.slice(0, -1), rows } : null;
}

export type Contents = NonNullable<Awaited<ReturnType<typeof loadContents>>>;

export const useContents = (id: string) =>
  useQuery({ queryKey: ['contents', id], queryFn: () => loadContents(id) }).data;

/** Every section under a node, with its groups as headings. */
export function useWholeContents(id: string, enabled: boolean) {
  const queryFn = () => listRows(id, true);
  const { data } = useQuery({ queryKey: ['contents', id, 'whole'], queryFn, enabled });
  return enabled ? data : undefined;
}
