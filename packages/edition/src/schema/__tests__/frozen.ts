import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

export const FROZEN_VERSIONS = [1, 2];

/**
 * A device's database as a released version left it, after one update of an invented book. Never
 * make one of these files again: add a migration, and a file for the new version.
 */
export const frozenBytes = (version) =>
  gunzipSync(readFileSync(path.join(__dirname, `version-${version}.db.gz`)));

export async function expectUserData(db) {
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
