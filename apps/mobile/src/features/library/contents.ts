import { tocIds } from '@avregs/edition/format';
import { useQuery } from '@tanstack/react-query';

import {
  findTocNode,
  listAncestors,
  listEntries,
  type TocEntry,
} from '../../db/contentsRepository';

export type ContentsRow = TocEntry & { isHeading: boolean };

/** Title 49, chapters, subchapters and subject groups head a list; nobody wants to tap through them. */
export const isHeadingGroup = ({ id, label }: { id: string; label: string }) =>
  label === '' || id === tocIds.title(49) || id.startsWith(tocIds.ruleChapter(''));

async function rowsUnder(parentIds: string[]): Promise<Map<string, ContentsRow[]>> {
  const rows = new Map<string, ContentsRow[]>(parentIds.map((id) => [id, []]));
  if (parentIds.length === 0) return rows;
  // In print a part's SFARs come first, where they would push its subparts off the screen.
  const isSfar = ({ id }: TocEntry) => Number(id.includes('-SFAR'));
  const entries = (await listEntries(parentIds)).sort((a, b) => isSfar(a) - isSfar(b));
  const headings = entries.filter((entry) => entry.kind === 'group' && isHeadingGroup(entry));
  const nested = await rowsUnder(headings.map(({ id }) => id));
  for (const entry of entries) {
    const beneath = nested.get(entry.id);
    rows.get(entry.parentId)?.push({ ...entry, isHeading: !!beneath }, ...(beneath ?? []));
  }
  return rows;
}

async function loadContents(id: string) {
  const node = await findTocNode(id);
  if (!node) return null;
  const [ancestors, rows] = await Promise.all([listAncestors(node.parentId), rowsUnder([id])]);
  return { ...node, ancestors, rows: rows.get(id) ?? [] };
}

export type Contents = NonNullable<Awaited<ReturnType<typeof loadContents>>>;

export const useContents = (id: string) =>
  useQuery({ queryKey: ['contents', id], queryFn: () => loadContents(id) }).data;
