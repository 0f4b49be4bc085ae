import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { anchorAt } from '@avregs/edition/anchors';
import { columnNames, LISTING_TABLES } from '@avregs/edition/format';
import { installEdition } from '@avregs/edition/install';

import { installStore, openDevice } from '../../apps/backend/src/device';
import { publishDrafts } from './drafts';

/** Everything that the active editions show, in a form that two devices can compare. */
export async function activeContent(db) {
  const content = {
    text: await db.all(
      'SELECT id, html FROM section LEFT JOIN body ON hash = body_hash ORDER BY id',
    ),
  };
  for (const listing of LISTING_TABLES) {
    const columns = columnNames(listing).join(', ');
    content[listing.name] = await db.all(
      `SELECT ${columns} FROM ${listing.name} ORDER BY ${columns}`,
    );
  }
  return content;
}

export async function userData(db) {
  const data = {};
  for (const table of ['bookmark', 'highlight', 'study_progress', 'reading_place']) {
    data[table] = await db.all(`SELECT * FROM ${table} ORDER BY 1, 2`);
  }
  return data;
}

async function plainText(db, id) {
  const row = await db.get('SELECT plain FROM section JOIN body ON hash = body_hash WHERE id = ?', [
    id,
  ]);
  return row?.plain;
}

/** Highlights the quote's nth place, counting from 0, and returns the highlight's id. */
export async function highlight(db, sectionId, quote, nth = 0) {
  const text = await plainText(db, sectionId);
  const start = text.split(quote, nth + 1).join(quote).length;
  const end = start + quote.length;
  const { textBefore, textAfter } = anchorAt(text, start, end);
  const id = randomUUID();
  await db.run(
    `INSERT INTO highlight VALUES (?, ?, ?, ?, ?, ?, ?, 'yellow', 'My note', 1, 0, NULL)`,
    [id, sectionId, start, end, quote, textBefore, textAfter],
  );
  return id;
}

/** Makes one user row of each kind, bar a highlight. The bookmark's id is the section's id now. */
export async function saveSection(db, id) {
  await db.run('INSERT INTO bookmark VALUES (?, ?, 1)', [id, id]);
  await db.run(`INSERT INTO study_progress VALUES ('PRIVATE', ?, 1)`, [id]);
  await db.run('INSERT INTO reading_place VALUES (?, 0, 1)', [id]);
}

/** A store, and a device that follows it. */
export async function storeAndDevice(newFolder) {
  const storeDir = newFolder();
  const dbPath = path.join(newFolder(), 'device.db');
  const db = await openDevice(dbPath);
  const publish = async (draft, options) => (await publishDrafts(storeDir, [draft], options))[0];
  return {
    storeDir,
    dbPath,
    db,
    publish,
    /** Leaves the edition ready. `file` may be one of its deltas. */
    stage: (entry, file = entry) => installEdition(db, entry, path.join(storeDir, file.url)),
    async update(draft, options) {
      const entry = await publish(draft, options);
      await installStore(db, storeDir);
      return entry;
    },
    /** The last applied update, a line a change. */
    async changes() {
      const rows = await db.all(
        `SELECT kind || ' ' || section_id || coalesce(' from ' || moved_from, '')
           || iif(extent = 'text', '', ' (' || extent || ')') AS line
         FROM change_record WHERE pair_id = (SELECT max(id) FROM edition_pair WHERE applied_at)
         ORDER BY line`,
      );
      return rows.map(({ line }) => line);
    },
    /** Each bookmark, by its id, with what it now opens. */
    async bookmarks() {
      const rows = await db.all(
        `SELECT b.id, coalesce(s.id || ' ' || s.heading,
           iif(a.change_id, 'removed: ', 'absent: ') || a.citation || ' ' || a.heading) AS opens
         FROM bookmark b LEFT JOIN section s ON s.id = b.section_id
         LEFT JOIN absent_section a ON a.id = b.section_id`,
      );
      return Object.fromEntries(rows.map(({ id, opens }) => [id, opens]));
    },
    /** The highlighted line with the highlight in brackets, or its quote if it is orphaned. */
    async shown(id) {
      const row = await db.get('SELECT * FROM highlight WHERE id = ?', [id]);
      if (row.orphaned) return `orphaned: ${row.quote}`;
      const text = await plainText(db, row.section_id);
      expect(text.slice(row.start_offset, row.end_offset)).toBe(row.quote);
      const [before, after] = [text.slice(0, row.start_offset), text.slice(row.end_offset)];
      return `${before.split('\n').at(-1)}[${row.quote}]${after.split('\n')[0]}`;
    },
  };
}
