import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { installStore, openDevice } from '../../../../../apps/backend/src/device';
import {
  publishDrafts,
  regulations,
  rule,
  scratchFolders,
} from '../../../../../tests/support/drafts';
import { search } from '../../search';

const newFolder = scratchFolders();

/**
 * A device's database as a released version left it, after one update of an invented book. Never
 * make one of these files again: add a migration, and a file for the new version.
 */
function openFrozen(version) {
  const file = path.join(newFolder(), 'device.db');
  writeFileSync(file, gunzipSync(readFileSync(path.join(__dirname, `version-${version}.db.gz`))));
  return openDevice(file);
}

const schemaOf = (db) => db.all('SELECT type, name, sql FROM sqlite_schema ORDER BY type, name');

async function expectUserData(db) {
  expect(
    await db.all(
      `SELECT b.id, b.created_at, coalesce(s.heading, a.heading) AS heading, c.old_html
       FROM bookmark b LEFT JOIN section s ON s.id = b.section_id
       LEFT JOIN absent_section a ON a.id = b.section_id
       LEFT JOIN change_record c ON c.id = a.change_id ORDER BY b.id`,
    ),
  ).toEqual([
    { id: 'b1', created_at: 1700000001000, heading: 'Kites', old_html: null },
    { id: 'b2', created_at: 1700000002000, heading: 'Darts', old_html: '<p>Fold darts twice.</p>' },
  ]);
  expect(
    await db.all(
      `SELECT quote, color, note, iif(orphaned, NULL,
         substr(plain, start_offset + 1, end_offset - start_offset)) AS painted
       FROM highlight h JOIN section s ON s.id = h.section_id JOIN body ON hash = body_hash
       ORDER BY h.id`,
    ),
  ).toEqual([
    {
      quote: 'steady wind',
      color: 'green',
      note: 'Ask about gusts: “10–15 kt” ✈',
      painted: 'steady wind',
    },
    { quote: 'must be red', color: 'pink', note: 'Why red?', painted: null },
  ]);
  expect(await db.all('SELECT track_id, section_id FROM study_progress ORDER BY 1')).toEqual([
    { track_id: 'CFI', section_id: '14CFR-901.2' },
    { track_id: 'PRIVATE', section_id: '14CFR-901.1' },
  ]);
  expect(await db.all('SELECT section_id FROM reading_place')).toEqual([
    { section_id: '14CFR-901.1' },
  ]);
  expect(await db.all('SELECT query FROM recent_search')).toEqual([{ query: 'kite tail' }]);
}

describe.each([1])('a database of version %i', (version) => {
  it('is brought to exactly the schema of a new install', async () => {
    const [old, fresh] = [await openFrozen(version), await openDevice(':memory:')];
    expect(await schemaOf(old)).toEqual(await schemaOf(fresh));
    await Promise.all([old.close(), fresh.close()]);
  });

  it('opens with every kind of user data, and keeps it through an update', async () => {
    const db = await openFrozen(version);
    await expectUserData(db);
    expect((await search(db, 'steady wind')).results[0].id).toBe('14CFR-901.1');

    const store = newFolder();
    await publishDrafts(store, [
      regulations('2025-01-01', [
        rule('901.1', 'Kites', '(a) A kite needs a long tail.', '(b) Fly it in a steady wind.'),
        rule('901.2', 'Balloons', 'A balloon may be any colour.'),
      ]),
    ]);
    await installStore(db, store);
    expect((await search(db, '"long tail"')).results).toHaveLength(1);
    await expectUserData(db);
    await db.close();
  });
});

it('refuses a database from a newer app, and leaves it as it is', async () => {
  const file = path.join(newFolder(), 'device.db');
  const db = await openDevice(file);
  await db.exec('PRAGMA user_version = 999');
  await db.close();
  const before = readFileSync(file);
  await expect(openDevice(file)).rejects.toThrow(/newer version of the app/);
  expect(readFileSync(file).equals(before)).toBe(true);
});
