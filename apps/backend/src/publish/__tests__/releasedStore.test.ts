import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { EDITION_FORMAT } from '@avregs/edition/format';
import { unzipSync } from 'fflate';
import { z } from 'zod';

import {
  manual,
  publishDrafts,
  scratchFolders,
  topic,
  tryDrafts,
} from '../../../../../tests/support/drafts';
import { sha256 } from '../../hashing';
import { createServer } from '../../http/createServer';
import { OutageError } from '../../sources/transport/webSource';

const newFolder = scratchFolders();

const url = 'https://www.faa.gov/kite.svg';
const figure = { kind: 'figure', depth: 0, caption: [], picture: { url, alt: 'Kite' } };
const TOPICS = [
  topic('90-1-1', 'Kites', 'Fly them high.', figure),
  topic('90-1-2', 'Lines', 'Keep them dry.'),
];

/** What the first release's backend made of `TOPICS`. */
function formatOneStore() {
  const store = newFolder();
  mkdirSync(path.join(store, 'editions'));
  const files = unzipSync(readFileSync(path.join(__dirname, 'store-format-1.zip')));
  for (const [name, bytes] of Object.entries(files)) writeFileSync(path.join(store, name), bytes);
  return store;
}

/** What the first release's app demands of a manifest. Never edit it. */
const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
const file = {
  url: z.string(),
  size: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
};
const firstAppsManifest = z.object({
  editions: z.array(
    z.object({
      ...file,
      id,
      book: z.enum(['REG', 'AIM', 'GLOSSARY']),
      format: z.int(),
      revision: z.int(),
      effectiveDate: z.iso.date(),
      currentThrough: z.iso.date(),
      sourceId: z.string(),
      deltas: z.array(z.object({ ...file, baseId: id })),
    }),
  ),
});

test('a store of format 1 is served, takes new builds, and the first app reads each manifest', async () => {
  const store = formatOneStore();
  const server = createServer(store);
  const address = await server.listen({ port: 0, host: '127.0.0.1' });
  server.server.unref();
  const get = async (route) =>
    Buffer.from(await (await fetch(`${address}/${route}`)).arrayBuffer());
  const served = async () => firstAppsManifest.parse(JSON.parse(await get('manifest'))).editions[0];
  const old = await served();
  expect(old.format).toBe(1);
  expect(JSON.parse(await get('health')).sources[1]).toMatchObject({ ok: true });

  await publishDrafts(store, [manual('2024-01-01', TOPICS)], { ifNew: true });
  const rebuilt = await served();
  expect(rebuilt).toMatchObject({ format: EDITION_FORMAT, revision: 2, deltas: [] });
  expect(sha256(await get(old.url))).toBe(old.sha256);

  await publishDrafts(store, [manual('2024-02-01', TOPICS.slice(1))]);
  expect((await served()).deltas).toMatchObject([{ baseId: rebuilt.id }]);
  await server.close();
});

test('its sections and figures are guarded like any others', async () => {
  const store = formatOneStore();
  const [halved] = await tryDrafts(store, [manual('2024-02-01', TOPICS.slice(1))], {
    allowMassRemoval: false,
  });
  expect(halved.error).toMatch(/1 of 2 sections are gone/);

  const source = { id: 'test', read: () => Promise.reject(new OutageError(url, 'HTTP 503')) };
  const [bare] = await tryDrafts(store, [manual('2024-02-01', TOPICS)], { source });
  expect(bare.error).toMatch(/HTTP 503/);
});
