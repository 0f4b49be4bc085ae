import { createHash } from 'node:crypto';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { StorageError } from '@avregs/edition/errors';
import { listEditions } from '@avregs/edition/install';
import {
  libraryConnection,
  refreshSpareCopy,
  repairDatabase,
  restoreFromSpare,
} from '@avregs/edition/repair';
import { CONTENT_SCHEMA, HISTORY_TABLES, upgradeSchema, USER_TABLES } from '@avregs/edition/schema';
import { search } from '@avregs/edition/search';
import { queuedDatabase } from '@avregs/edition/sql';

import { installEntries, installStore } from '../../apps/backend/src/device';
import { openNodeConnection } from '../../apps/backend/src/sqlite/nodeConnection';
import {
  expectUserData,
  FROZEN_VERSIONS,
  frozenBytes,
} from '../../packages/edition/src/schema/__tests__/frozen';
import { manualOf } from '../support/inventedManual';
import { overwriteFirstPageOf, overwritePage, pagesOf } from '../support/damage';
import { activeContent, highlight, saveSection } from '../support/device';
import {
  glossary,
  publishDrafts,
  regulations,
  rule,
  scratchFolders,
  term,
} from '../support/drafts';

const newFolder = scratchFolders();
const KEPT = [...USER_TABLES, ...HISTORY_TABLES].map(({ name }) => name);
const RULES = Array.from({ length: 150 }, (_, index) => `901.${index + 1}`);

function phoneAt(root) {
  const folder = path.join(root, 'SQLite');
  mkdirSync(folder, { recursive: true });
  const files = {
    folder,
    sparePath: path.join(root, 'spare.db'),
    list: async () => readdirSync(folder),
    async open(file) {
      const connection = openNodeConnection(file);
      await connection.exec('PRAGMA synchronous = OFF').catch(() => undefined);
      return connection;
    },
    remove: async (file) => rmSync(file),
  };
  const db = queuedDatabase(libraryConnection(files));
  return { root, files, db, file: path.join(folder, 'avregs.db') };
}

async function keptRows(db) {
  const kept = {};
  for (const table of KEPT) kept[table] = await db.all(`SELECT * FROM ${table} ORDER BY 1, 2`);
  return kept;
}

/** Enough rows for inner pages, and a few texts long enough to overflow. */
const rules = (date, wind) =>
  regulations(
    date,
    RULES.map((number, index) =>
      rule(
        number,
        `Kite ${index}`,
        `Fly kite ${index} in ${wind} wind. `.repeat(index % 50 ? 1 : 400).trim(),
      ),
    ),
  );

let store, bundled, original, content, saved;

/** The user's rows were made in second editions, which amended, renumbered, added and removed. */
beforeAll(async () => {
  store = newFolder();
  original = phoneAt(newFolder());
  const { db, files } = original;
  await upgradeSchema(db);
  bundled = await publishDrafts(store, [
    rules('2020-01-01', 'light'),
    manualOf('2020-01-01', 'Kites', 'Gliders', 'Balloons'),
    glossary('2020-01-01', [term('KITE', 'A tethered sail.')]),
  ]);
  await installStore(db, store);
  await db.run(`INSERT INTO bookmark VALUES ('early', 'AIM-1-1-3', 1)`);
  await publishDrafts(store, [
    rules('2020-01-02', 'steady'),
    manualOf('2020-01-02', 'Blimps', 'Kites', 'Gliders'),
  ]);
  await installStore(db, store);
  for (const id of ['AIM-1-1-1', 'AIM-1-1-2', ...RULES.map((number) => `14CFR-${number}`)]) {
    await saveSection(db, id);
    await highlight(db, id, id.startsWith('AIM') ? 'the' : 'Fly kite');
  }
  await highlight(db, '14CFR-901.1', 'Fly kite 0 in steady wind. '.repeat(400).trim());
  await db.run(`INSERT INTO recent_search VALUES ('kite “tail” ✈', 1)`);
  await db.run(
    `INSERT INTO recent_place SELECT id, '', 0, 'Fly', body_hash, 1 FROM section WHERE id = '14CFR-901.2'`,
  );
  await refreshSpareCopy(db, files);
  [content, saved] = [await activeContent(db), await keptRows(db)];
  await db.close();
});

function copyOfPhone({ hasSpare = true } = {}) {
  const phone = phoneAt(newFolder());
  cpSync(original.root, phone.root, { recursive: true });
  if (!hasSpare) rmSync(phone.files.sparePath);
  const repair = (install = (db) => installStore(db, store)) =>
    repairDatabase(phone.db, phone.files, install);
  return { ...phone, repair };
}

const seeded = (seed, length) =>
  createHash('shake256', { outputLength: length }).update(seed).digest();

/** One page of each type in each table and index, erased, zeroed or scrambled. */
function seededDamage(seed) {
  const kinds = new Map();
  for (const page of pagesOf(original.file)) {
    const kind = `${page.name} ${page.type}`;
    kinds.set(kind, [...(kinds.get(kind) ?? []), page]);
  }
  return [...kinds].map(([kind, pages]) => {
    const noise = seeded(seed + kind, 4096);
    return { kind, page: pages[noise[0] % pages.length], fill: [0, 0xff, noise][noise[1] % 3] };
  });
}

async function expectWorkingLibrary({ db, files }) {
  expect(await db.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(JSON.stringify(await activeContent(db)) === JSON.stringify(content)).toBe(true);
  expect((await search(db, 'airship', 'ALL')).results[0].id).toBe('AIM-1-1-1');
  await db.close();
  expect(await files.list()).toHaveLength(1);
}

test('the lists of kept tables leave out no table, and no table that names sections', async () => {
  const { db } = copyOfPhone();
  const tables = await db.all(
    `SELECT name, EXISTS (SELECT 1 FROM pragma_table_info(t.name) WHERE name = 'section_id') AS names
     FROM pragma_table_list t WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
  const ours = tables.filter(({ name }) => !CONTENT_SCHEMA.includes(`TABLE ${name} `));
  expect(ours.map(({ name }) => name).sort()).toEqual(['edition', ...KEPT].sort());
  for (const { name, namesSections } of USER_TABLES) {
    expect(ours).toContainEqual({ name, names: Number(namesSections) });
  }
});

test('with a spare copy, damage to any kind of page costs nothing', async () => {
  const trials = seededDamage('spare');
  expect(trials.length).toBeGreaterThan(70);
  for (const { kind, page, fill } of trials) {
    const phone = copyOfPhone();
    overwritePage(phone.file, page, fill);
    await phone.repair();
    expect({ kind, rows: await keptRows(phone.db) }).toEqual({ kind, rows: saved });
    await expectWorkingLibrary(phone);
    rmSync(phone.root, { recursive: true });
  }
}, 600_000);

test('with none, every row off the damaged page is saved unaltered, and the rest are told', async () => {
  for (const { kind, page, fill } of seededDamage('alone')) {
    if (!KEPT.includes(page.name)) continue;
    const phone = copyOfPhone({ hasSpare: false });
    overwritePage(phone.file, page, fill);
    const { losses } = await phone.repair();
    const [before, after] = [saved[page.name], (await keptRows(phone.db))[page.name]];
    expect({ kind, lost: losses.map(({ table }) => table) }).toEqual({ kind, lost: [page.name] });
    expect(before).toEqual(expect.arrayContaining(after));
    if (page.name === 'highlight' && page.type !== 'internal') {
      expect(losses[0].rows).toBe(before.length - after.length);
      expect(losses[0].rows).toBeLessThanOrEqual(Math.max(1, page.cells));
    }
    await expectWorkingLibrary(phone);
  }
}, 600_000);

test('older bundled books are told, keep each row on its own text, and an update undoes it', async () => {
  const { db, repair } = copyOfPhone();
  const installOlder = (fresh) => installEntries(fresh, store, bundled);
  const dates = { fromDate: '2020-01-02', toDate: '2020-01-01' };
  expect(await repair(installOlder)).toEqual({
    losses: [],
    setbacks: ['REG', 'AIM'].map((book) => ({ book, ...dates })),
  });
  expect((await listEditions(db)).slice(0, 2)).toMatchObject([
    { status: 'failed' },
    { status: 'failed' },
  ]);
  expect(
    await db.all(
      `SELECT b.id, s.heading FROM bookmark b LEFT JOIN section s ON s.id = section_id
       WHERE section_id GLOB 'AIM*' ORDER BY 1`,
    ),
  ).toEqual([
    { id: 'AIM-1-1-1', heading: null },
    { id: 'AIM-1-1-2', heading: 'Kites' },
    { id: 'early', heading: 'Balloons' },
  ]);

  await repair(installOlder);
  await installStore(db, store);
  const kept = await keptRows(db);
  const places = (rows) => rows.map((row) => [row.section_id, row.start_offset, row.orphaned]);
  expect(places(kept.highlight)).toEqual(places(saved.highlight));
  expect([kept.bookmark, kept.study_progress]).toEqual([saved.bookmark, saved.study_progress]);
  expect(kept.change_record).toHaveLength(saved.change_record.length);
});

test('a row that the bundled book lacks returns in an edition later than its own', async () => {
  const { db, repair } = copyOfPhone();
  await repair((fresh) => installEntries(fresh, store, bundled));
  const later = newFolder();
  await publishDrafts(later, [manualOf('2020-01-03', 'Rockets', 'Kites', 'Blimps')]);
  await installStore(db, later);
  expect(await db.get(`SELECT section_id FROM bookmark WHERE id = 'AIM-1-1-1'`)).toEqual({
    section_id: 'AIM-1-1-3',
  });
});

test('a repair that fails leaves the old file as it was, and nothing beside it', async () => {
  const { file, files, repair } = copyOfPhone();
  const before = readFileSync(file);
  await expect(repair(() => Promise.reject(new StorageError('full')))).rejects.toThrow('space');
  expect(await files.list()).toEqual(['avregs.db']);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('after a kill during a repair, the old file opens and the new one goes', async () => {
  const [phone, killed] = [copyOfPhone(), phoneAt(newFolder())];
  await phone.repair(async (fresh) => {
    cpSync(phone.root, killed.root, { recursive: true });
    await installStore(fresh, store);
  });
  expect(await killed.files.list()).toContain('avregs-1.db');
  expect(await keptRows(killed.db)).toEqual(saved);
  await expectWorkingLibrary(killed);
});

describe.each(FROZEN_VERSIONS)('a database of version %i keeps its user data', (version) => {
  async function phoneAndLaterBooks(firstParagraph) {
    const [phone, later] = [phoneAt(newFolder()), newFolder()];
    writeFileSync(phone.file, frozenBytes(version));
    await publishDrafts(later, [
      regulations('2025-01-01', [
        rule('901.1', 'Kites', firstParagraph, '(b) Fly it in a steady wind.'),
        rule('901.2', 'Balloons', 'A balloon may be any colour.'),
      ]),
      manualOf('2020-01-01', 'Gliders'),
      glossary('2020-01-01', [term('KITE', 'A tethered sail.')]),
    ]);
    return { ...phone, install: (db) => installStore(db, later) };
  }

  test('through an update', async () => {
    const { db, install } = await phoneAndLaterBooks('(a) A kite needs a long tail.');
    await upgradeSchema(db);
    await install(db);
    expect((await search(db, '"long tail"')).results).toHaveLength(1);
    await expectUserData(db);
  });

  test('through a repair', async () => {
    const { db, file, files, install } = await phoneAndLaterBooks('(a) A kite needs a tail.');
    overwriteFirstPageOf(file, 'body');
    expect(await repairDatabase(db, files, install)).toEqual({ losses: [], setbacks: [] });
    await expectUserData(db);
  });
});

describe('the spare copy', () => {
  async function restoredFrom({ files }) {
    const { db, files: newFiles } = phoneAt(newFolder());
    cpSync(files.sparePath, newFiles.sparePath);
    await upgradeSchema(db);
    const report = await restoreFromSpare(db, newFiles, (fresh) => installStore(fresh, store));
    expect(report).toEqual({ losses: [], setbacks: [] });
    return keptRows(db);
  }

  test('alone gives a new phone every row, and none that was deleted', async () => {
    const phone = copyOfPhone();
    await phone.db.run(`DELETE FROM bookmark WHERE id = 'AIM-1-1-1'`);
    await refreshSpareCopy(phone.db, phone.files);
    expect(await restoredFrom(phone)).toEqual(await keptRows(phone.db));
  });

  test('is not replaced by a damaged library', async () => {
    const phone = copyOfPhone();
    overwriteFirstPageOf(phone.file, 'highlight');
    await expect(refreshSpareCopy(phone.db, phone.files)).rejects.toMatchObject({
      kind: 'damaged',
    });
    expect(await restoredFrom(phone)).toEqual(saved);
  });

  test.each(['sqlite_schema', 'change_record'])(
    'is made again if its %s is damaged',
    async (table) => {
      const phone = copyOfPhone();
      overwriteFirstPageOf(phone.files.sparePath, table);
      await refreshSpareCopy(phone.db, phone.files);
      expect(await restoredFrom(phone)).toEqual(saved);
    },
  );
});
