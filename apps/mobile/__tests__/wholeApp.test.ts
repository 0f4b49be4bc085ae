import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { startBackend } from '../../../tests/support/backendProcess';
import { fixtureStore, REPO_ROOT } from '../../../tests/support/shared';
import { quitApp } from './support/launch';
import { phone } from './support/phone';
import { installApp, openApp } from './support/user';

const SECTION = 'avregs://section/14CFR-9000.21';
const HEADING = /Searching by words/;

// The first launch also compiles the whole app.
jest.setTimeout(240_000);
beforeEach(phone.erase);
afterEach(quitApp);

/** The style that a phone draws a text with, which it partly inherits from texts around it. */
function styleOf(text) {
  const own = typeof text.type === 'string' ? [text.props.style].flat(Infinity) : [];
  return Object.assign(text.parent && text.type !== 'View' ? styleOf(text.parent) : {}, ...own);
}

async function installAndBookmark() {
  const app = await installApp(SECTION);
  await app.press('Bookmark');
  await app.find('button', { name: 'Remove bookmark' });
}

/** The sample a month later, with one sentence amended, behind the real server. */
async function serveAmendedSample() {
  const [source, store] = ['source', 'store'].map((name) => path.join(phone.disk.app, '..', name));
  const inApi = (file) => path.join(source, 'ecfr/api/versioner/v1', file);
  const edit = (file, from, to) =>
    writeFileSync(inApi(file), readFileSync(inApi(file), 'utf8').replaceAll(from, to));
  cpSync(path.join(REPO_ROOT, 'apps/backend/sample'), source, { recursive: true });
  cpSync(fixtureStore('sample'), store, { recursive: true });
  renameSync(inApi('full/2025-01-02'), inApi('full/2025-02-03'));
  edit('titles.json', '2025-01-02', '2025-02-03');
  edit('full/2025-02-03/title-14.xml', 'Tap a result', 'Press a result');
  const backend = await startBackend(store, source);
  await backend.checked();
  return backend;
}

test('a first launch leads through the tree and search to a bookmark that a relaunch keeps', async () => {
  let app = await installApp();
  await app.press(/Regulations/);
  await app.press(/Part 9000/);
  await app.press(/Subpart B/);
  await app.press(/Finding your place/);

  expect(styleOf(await app.see('(b)'))).toMatchObject({ fontWeight: '700', fontSize: 17 });
  expect(styleOf(await app.see('Paragraphs.'))).toMatchObject({ fontStyle: 'italic' });
  await app.press('Next section');
  await app.see('Follows the phone.');
  await app.press('Back');

  await app.openTab('Search');
  await app.type('Search the books', 'filter narrows');
  await app.press(HEADING);
  const link = await app.find('link', { name: '§ 9000.3' });
  expect(styleOf(await app.see('§ 9000.3'))).toMatchObject({ textDecorationLine: 'underline' });
  await app.press('Bookmark');
  await app.perform(() => link.props.onPress({}));
  await app.see(/means the screen that shows one section/);

  app = openApp();
  await app.openTab('Saved');
  await app.see(HEADING);
});

test('an update comes from the server, keeps the bookmark and leaves no file behind', async () => {
  await installAndBookmark();
  const backend = await serveAmendedSample();
  try {
    phone.build.backendUrl = `${backend.url}/`;
    const app = openApp();
    await app.press('Apply update');
    await app.see('Your library is updated.');
    await app.openTab('Saved');
    await app.press(HEADING);
    await app.see(/Press a result/);
    expect(readdirSync(phone.disk.cache)).toEqual([]);
  } finally {
    await backend.stop();
  }
  // The older edition inside the app must not come back.
  await openApp(SECTION).see(/Press a result/);
});

test.each([
  ['a missing content table', (db) => db.exec('DROP TABLE body')],
  [
    'a content table whose page is overwritten',
    (db, file) => {
      const page = db
        .prepare("SELECT rootpage FROM sqlite_schema WHERE name = 'body'")
        .pluck()
        .get();
      const size = db.pragma('page_size', { simple: true });
      db.close();
      writeFileSync(file, readFileSync(file).fill(0xff, (page - 1) * size, page * size));
    },
  ],
])('%s is repaired from the recovery screen, and the bookmark is kept', async (_, damage) => {
  await installAndBookmark();
  quitApp();
  const file = path.join(phone.disk.databases, 'avregs.db');
  const db = new Sqlite(file);
  damage(db, file);
  db.close();

  // React logs every error that a boundary catches.
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = openApp(SECTION);
  await app.press('Reinstall content');
  log.mockRestore();
  await app.see(/Tap a result/);
  await app.find('button', { name: 'Remove bookmark' });
});

test('a damaged setting falls back to its default, and the others are kept', async () => {
  const state = { disclaimerAccepted: true, theme: 'sepia', textScale: 1.5, speechRate: 'fast' };
  await phone.storage.setItem('preferences', JSON.stringify({ state, version: 0 }));
  const app = openApp('avregs://settings');
  await app.find('radio', { name: 'System', checked: true });
  await app.see(/150/);
});

test('settings that cannot be read at all start the app as new, with the bookmark kept', async () => {
  await installAndBookmark();
  quitApp();
  for (const key of ['preferences', 'entitlement']) await phone.storage.setItem(key, '{"state":');
  const app = await installApp(SECTION);
  await app.find('button', { name: 'Remove bookmark' });
});
