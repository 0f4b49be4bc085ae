import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { runContent } from '../../../../../../tests/support/backendProcess';
import { REPO_ROOT } from '../../../../../../tests/support/shared';
import { phone } from '../../../../__tests__/support/phone';

const inScratch = (name) => path.join(phone.disk.app, name);
let server, requests, spoil;

/** Builds a store of the sample, and then one in which a rule has a new sentence. */
async function buildStores() {
  const source = inScratch('source');
  const build = (store) => runContent(['build', '--source', source, '--store', inScratch(store)]);
  cpSync(path.join(REPO_ROOT, 'apps/backend/sample'), source, { recursive: true });
  await build('first');
  cpSync(inScratch('first'), inScratch('second'), { recursive: true });
  const xml = readdirSync(source, { recursive: true }).find((name) => name.endsWith('.xml'));
  const text = readFileSync(path.join(source, xml), 'utf8');
  writeFileSync(path.join(source, xml), text.replace('</P>', ' This sentence is new.</P>'));
  await build('second');
}

beforeAll(async () => {
  await buildStores();
  server = createServer(({ url }, response) => {
    requests.push(url);
    const body = readFileSync(path.join(inScratch('second'), url));
    response.end(url === '/manifest' ? body : spoil(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterAll(() => server.close().closeAllConnections());

async function launch(store, backendUrl = `http://127.0.0.1:${server.address().port}/`) {
  phone.endProcess();
  jest.resetModules();
  phone.installBuild(inScratch(store));
  phone.build.backendUrl = backendUrl;
  await require('../../startup/startup').startApp();
  const { database } = require('../../../db/database');
  return {
    ...require('../updates'),
    database,
    changes: () => require('../../../db/changesRepository').listChanges(),
    statuses: async () =>
      (await database.all(`SELECT status FROM edition WHERE book = 'REG' ORDER BY revision`)).map(
        ({ status }) => status,
      ),
  };
}

beforeEach(() => {
  phone.endProcess();
  rmSync(phone.disk.databases, { recursive: true, force: true });
  phone.disk.freeBytes = 10e9;
  requests = [];
  spoil = (body) => body;
});

test('a download is verified, installed and removed from the cache', async () => {
  const app = await launch('first');
  await app.checkForUpdates();
  expect(await app.statuses()).toEqual(['active', 'ready']);
  expect(readdirSync(phone.disk.cache)).toEqual([]);
  await app.applyUpdate();
  expect(await app.changes()).toMatchObject([{ kind: 'amended', extent: 'text' }]);
});

test.each([
  ['a changed byte', (body) => body.fill(7, 500, 501)],
  ['a cut-off file', (body) => body.subarray(0, 5000)],
  ['an oversized file', (body) => Buffer.concat([body], 50e6)],
])('%s fails and leaves nothing behind', async (_, fault) => {
  spoil = fault;
  const app = await launch('first');
  await app.checkForUpdates();
  expect(app.useUpdates.getState().problem.text).toContain('arrived damaged');
  expect(await app.statuses()).toEqual(['active', 'failed']);
  expect(readdirSync(phone.disk.cache)).toEqual([]);
});

test('free space is checked before the download', async () => {
  const app = await launch('first');
  phone.disk.freeBytes = 1e6;
  await app.checkForUpdates();
  expect(app.useUpdates.getState().problem.text).toMatch(/^Need \d+ MB free to update$/);
  expect(requests).toEqual(['/manifest']);
});

test('a release build sends nothing over plain HTTP', async () => {
  const app = await launch('first', 'http://updates.invalid/');
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('no network'));
  const isDevelopment = jest.replaceProperty(globalThis, '__DEV__', false);
  await app.checkForUpdates();
  const calls = fetch.mock.calls.length;
  isDevelopment.restore();
  fetch.mockRestore();
  expect(app.useUpdates.getState().problem.text).toContain('HTTPS');
  expect(calls).toBe(0);
});

test('an app upgrade with newer content takes the same path and keeps user data', async () => {
  const before = await launch('first');
  await before.database.run(`INSERT INTO bookmark SELECT id, id, 1 FROM section`);
  const bookmarks = await before.database.all('SELECT * FROM bookmark');

  const app = await launch('second');
  expect(await app.statuses()).toEqual(['superseded', 'active']);
  expect(await app.changes()).toMatchObject([{ kind: 'amended', concern: 'saved' }]);
  expect(await app.database.all('SELECT * FROM bookmark')).toEqual(bookmarks);
});
