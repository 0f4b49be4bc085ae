import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { require as requireWithTsx } from 'tsx/cjs/api';

import { createServer } from '../../../apps/backend/src/http/createServer';
import { BACKEND_PATH } from './builds';

// Playwright's own loader cannot take the `import.meta` that the backend's build uses.
export const drafts = requireWithTsx('../../support/drafts', __filename);

export const SERVERS = {
  'the backend': createServer,
  'a static file server': (root) =>
    Fastify({ forceCloseConnections: true }).register(fastifyStatic, { root }),
};

/** Serves a store to the page's update checks. `intercept` may answer a request in its place. */
export async function startUpdateServer(page, storeDir, makeServer) {
  const server = makeServer(storeDir);
  server.addHook('onRequest', async (request, reply) => {
    updates.requests.push(request.url);
    await updates.intercept?.(request, reply);
  });
  const origin = await server.listen({ port: 0, host: '127.0.0.1' });
  await page.route(`**${BACKEND_PATH}**`, (route) =>
    route.continue({ url: `${origin}/${route.request().url().split(BACKEND_PATH)[1]}` }),
  );

  const updates = {
    requests: [],
    intercept: undefined,
    publish: async (draft) => (await drafts.publishDrafts(storeDir, [draft]))[0],
    /** Changes the first entry of the manifest, and returns a function that puts it back. */
    editManifest(edit) {
      const file = path.join(storeDir, 'manifest');
      const original = readFileSync(file, 'utf8');
      const manifest = JSON.parse(original);
      edit(manifest.editions[0]);
      writeFileSync(file, JSON.stringify(manifest));
      return () => writeFileSync(file, original);
    },
    close: () => server.close(),
  };
  return updates;
}
