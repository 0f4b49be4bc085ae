import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { overwriteFirstPageOf, overwritePage, pagesOf } from '../../../tests/support/damage';
import { serveAmendedSample } from './support/amendedSample';
import { quitApp } from './support/launch';
import { phone } from './support/phone';
import { installApp, openApp } from './support/user';

const SECTION = 'avregs://section/14CFR-9000.21';
const LIBRARY = path.join(phone.disk.databases, 'avregs.db');
const SPARE = path.join(phone.disk.databases, '../saved-items.db');

// The first launch also compiles the whole app.
jest.setTimeout(240_000);
beforeEach(async () => {
  await phone.erase();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(quitApp);

async function bookmarkAndLeave() {
  const app = await installApp(SECTION);
  await app.press('Bookmark');
  await app.find('button', { name: 'Remove bookmark' });
  await app.leave();
  await app.until(() => {
    expect(statSync(SPARE).size).toBeGreaterThan(0);
  });
  quitApp();
}

async function expectWholeLibrary(app) {
  await app.press('Continue');
  for (const launch of [() => app, () => openApp(SECTION)]) {
    const running = launch();
    await running.see(/Tap a result/);
    await running.find('button', { name: 'Remove bookmark' });
  }
  quitApp();
  expect(readdirSync(phone.disk.databases)).toHaveLength(1);
}

const alterText = () =>
  writeFileSync(
    LIBRARY,
    readFileSync(LIBRARY, 'latin1').replaceAll('Tap a result', 'Tap a rebuke'),
    'latin1',
  );

test.each([
  ['a missing table', () => new Sqlite(LIBRARY).exec('DROP TABLE body').close()],
  ['the first page', () => overwriteFirstPageOf(LIBRARY, 'sqlite_schema')],
  ['an index', () => overwriteFirstPageOf(LIBRARY, 'sqlite_autoindex_bookmark_2')],
  ['a text that SQLite reads without complaint', alterText],
])('damage to %s is repaired, and the bookmark is kept', async (_, damage) => {
  await bookmarkAndLeave();
  damage();
  const app = openApp(SECTION);
  await app.see('The library is damaged');
  expect(app.isShown(/rebuke/)).toBe(false);
  await app.press('Repair');
  await expectWholeLibrary(app);
});

test('search quotes no altered text', async () => {
  await bookmarkAndLeave();
  alterText();
  const app = openApp('avregs://search');
  await app.type('Search the books', 'tap a result');
  await app.see('The library is damaged');
  expect(app.isShown(/rebuke/)).toBe(false);
});

test('damage that only an update meets offers a repair, after which the update arrives', async () => {
  await bookmarkAndLeave();
  for (const page of pagesOf(LIBRARY))
    if (page.name.endsWith('_data')) overwritePage(LIBRARY, page);
  await serveAmendedSample(async () => {
    const app = openApp();
    await app.press('Repair');
    await app.press('Continue');
    await app.press('Apply update');
    await openApp(SECTION).see(/Press a result/);
  });
});

test('a repair that goes back to an older edition says so, and checks for updates at once', async () => {
  await bookmarkAndLeave();
  await serveAmendedSample(async () => {
    await openApp().press('Apply update');
    await openApp(SECTION).see(/Press a result/);
    quitApp();
    overwriteFirstPageOf(LIBRARY, 'section_row');
    const app = openApp(SECTION);
    await app.press('Repair');
    await app.see(/Regulations: you now have the edition of Jan.* You had that of Feb/);
    const { useUpdates } = require('../src/features/updates/updates');
    await app.until(() => expect(useUpdates.getState().activity).toBe('idle'));
    await openApp(SECTION).see(/Press a result/);
  });
});

test('a phone restored from a backup without the books gets the bookmark back', async () => {
  await bookmarkAndLeave();
  rmSync(phone.disk.databases, { recursive: true });
  await expectWholeLibrary(openApp(SECTION));
});

test.each([
  ['a full disk', 'PRAGMA max_page_count = 80', /out of storage space/],
  ['a failed write', 'PRAGMA query_only = ON', /could not be written to/],
])('%s at the first install gets plain words and no repair', async (_, pragma, words) => {
  const app = openApp();
  const { database } = require('../src/db/database');
  const crashes = require('../src/features/crashReports/startCrashReports');
  const report = jest.spyOn(crashes, 'reportCrash');
  await database.exec(pragma);
  await app.press('I understand');
  await app.see(words);
  expect(app.isShown(/Repair|sqlite/i)).toBe(false);
  expect(report).toHaveBeenCalledTimes(1);

  await database.close();
  await app.press('Try again');
  await app.see(/Test content/i);
});
