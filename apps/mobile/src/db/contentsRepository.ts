import { database } from './database';

export interface TocNode {
  id: string;
  parentId: string;
  label: string;
  title: string;
}

export interface TocEntry extends TocNode {
  kind: 'group' | 'section';
  /** A reserved section, or a group that holds nothing. */
  empty: number;
  /** The citations of a group's first and last section. */
  first: string | null;
  last: string | null;
}

/** The node itself and those above it, the book's root first. Only the node has its notes. */
export function listAncestors(id: string) {
  return database.all<TocNode & { notesHtml: string }>(
    `WITH RECURSIVE chain AS (
       SELECT id, parent_id, label, title, notes_html, 0 AS height FROM toc WHERE id = ?
       UNION ALL
       SELECT toc.id, toc.parent_id, toc.label, toc.title, '', height + 1
       FROM chain JOIN toc ON toc.id = chain.parent_id
     )
     SELECT id, parent_id AS parentId, label, title, notes_html AS notesHtml
     FROM chain ORDER BY height DESC`,
    [id],
  );
}

const edgeCitation = (direction: 'ASC' | 'DESC') =>
  `(SELECT citation FROM section
    WHERE parent_id IN (SELECT t.id UNION ALL SELECT id FROM toc WHERE parent_id = t.id)
      AND NOT reserved
    ORDER BY order_key ${direction} LIMIT 1)`;

/** What stands directly under each of the nodes, in reading order within its parent. */
export function listEntries(parentIds: string[]): Promise<TocEntry[]> {
  const ids = JSON.stringify(parentIds);
  return database.all<TocEntry>(
    `SELECT 'group' AS kind, t.id, t.parent_id AS parentId, t.label, t.title, t.position,
       NOT EXISTS (SELECT 1 FROM toc WHERE parent_id = t.id)
         AND NOT EXISTS (SELECT 1 FROM section WHERE parent_id = t.id) AS empty,
       ${edgeCitation('ASC')} AS first, ${edgeCitation('DESC')} AS last
     FROM toc t WHERE t.parent_id IN (SELECT value FROM json_each(?))
     UNION ALL
     SELECT 'section', id, parent_id, citation, heading, position, reserved, NULL, NULL
     FROM section WHERE parent_id IN (SELECT value FROM json_each(?))
     ORDER BY position`,
    [ids, ids],
  );
}

export async function existingTocIds(ids: string[]): Promise<string[]> {
  const rows = await database.all<{ id: string }>(
    'SELECT id FROM toc WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return rows.map(({ id }) => id);
}
