import { readdirSync } from 'node:fs';

import autocannon from 'autocannon';

import {
  publishDrafts,
  regulations,
  rule,
  scratchFolders,
  tryDrafts,
} from '../../../../../tests/support/drafts';
import { sha256 } from '../../hashing';
import { createServer } from '../createServer';

const newFolder = scratchFolders();
const kites = (date) => [regulations(date, [rule('901.1', 'Kites.', `As of ${date}.`)])];

let store, server, address;
const get = (route, headers = {}) => fetch(`${address}/${route}`, { headers });

beforeEach(async () => {
  store = newFolder();
  server = createServer(store);
  address = await server.listen({ port: 0, host: '127.0.0.1' });
});
afterEach(() => server.close());

test('asks to be called again until something is published', async () => {
  const response = await get('manifest');
  expect([response.status, response.headers.get('retry-after')]).toEqual([503, '30']);
  expect(await (await get('health')).json()).toMatchObject({ ok: false });
});

test('the manifest is revalidated by its ETag, which changes with an edition', async () => {
  const editions = await publishDrafts(store, kites('2024-01-01'));
  const first = await get('manifest', { origin: 'https://app.example' });
  const cached = { 'if-none-match': first.headers.get('etag') };

  expect(await first.json()).toEqual({ editions });
  expect(first.headers.get('cache-control')).toBe('no-cache');
  expect(first.headers.get('access-control-allow-origin')).toBe('*');
  expect((await get('manifest', cached)).status).toBe(304);

  await publishDrafts(store, kites('2024-02-01'));
  expect((await get('manifest', cached)).status).toBe(200);
});

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['identity', null],
])('files are immutable and match their hash when a client accepts %s', async (accept, sent) => {
  await publishDrafts(store, kites('2024-01-01'));
  const [entry] = await publishDrafts(store, kites('2024-02-01'));

  for (const file of [entry, entry.deltas[0]]) {
    const response = await get(file.url, { 'accept-encoding': accept });
    expect(sha256(new Uint8Array(await response.arrayBuffer()))).toBe(file.sha256);
    expect(response.headers.get('content-encoding')).toBe(sent);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      'content-type': 'application/octet-stream',
      'access-control-allow-origin': '*',
      vary: 'accept-encoding',
    });
  }
});

test('an unknown or malformed id is 404, and nothing else in the store is served', async () => {
  const [{ id }] = await publishDrafts(store, kites('2024-01-01'));
  const ids = ['reg-1999', '', `${id}.gz`, `${id}/`, '..%2Fledger.json', '%zz', '%00', 'é'];
  const routes = [...ids, 'a'.repeat(120), 'a'.repeat(5000)].map((one) => `editions/${one}`);

  for (const route of [...routes, 'ledger.json', 'editions']) {
    const response = await get(route);
    expect([route, response.status]).toEqual([route, 404]);
    expect(response.headers.get('cache-control')).toBeNull();
  }
});

test('health says when each source was last checked and whether that worked', async () => {
  const [entry] = await publishDrafts(store, kites('2024-02-01'));
  const regulationsHealth = async () => (await (await get('health')).json()).sources[0];
  const checked = { book: 'REG', checkedAt: expect.stringMatching(/Z$/), edition: entry.id };
  expect(await regulationsHealth()).toMatchObject({ ...checked, ok: true, error: null });

  await tryDrafts(store, kites('2024-01-01'));
  const error = expect.stringContaining('older');
  expect(await regulationsHealth()).toMatchObject({ ...checked, ok: false, error });
});

test('holds 200 connections with no error, and writes nothing about them', async () => {
  const [entry] = await publishDrafts(store, kites('2024-01-01'));
  const files = readdirSync(store, { recursive: true });
  const requests = [{ path: '/manifest' }, { path: `/${entry.url}` }];
  const headers = { 'accept-encoding': 'gzip' };
  const load = { connections: 200, amount: 800, timeout: 50 };

  const result = await autocannon({ url: address, requests, headers, ...load });

  expect(result).toMatchObject({ errors: 0, non2xx: 0, '2xx': 800 });
  expect(readdirSync(store, { recursive: true })).toEqual(files);
});
