import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { EDITION_ID } from '@avregs/edition/format';
import cors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';

import { sha256 } from '../hashing';
import { EDITIONS_FOLDER, MANIFEST_FILE } from '../publish/store';
import type { WriteFaults } from '../publish/upkeep';
import { healthOf } from './health';

const FIRST_BUILD_RETRY_SECONDS = 30;

async function readIfPresent(file: string): Promise<Buffer | undefined> {
  return readFile(file).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return undefined;
    throw error;
  });
}

/** Serves a store's files as they are. It never builds, logs no request and keeps no state. */
export function createServer(storeDir: string, faults: WriteFaults = {}): FastifyInstance {
  const server = Fastify({
    forceCloseConnections: true,
    // An id too long or too badly encoded to route is one more id that we don't have.
    frameworkErrors: (_error, _request, reply: FastifyReply) =>
      void reply.code(404).send({ error: 'Not Found' }),
  });

  server.register(cors, { methods: ['GET', 'HEAD'], exposedHeaders: ['ETag'], maxAge: 86_400 });
  server.register(fastifyStatic, {
    root: path.resolve(storeDir, EDITIONS_FOLDER),
    serve: false,
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });

  // Read whole, so that its length and ETag belong to one version even while it is replaced.
  server.get('/manifest', async (request, reply) => {
    const manifest = await readIfPresent(path.join(storeDir, MANIFEST_FILE));
    if (!manifest) {
      reply.code(503).header('retry-after', FIRST_BUILD_RETRY_SECONDS);
      return { error: 'Nothing has been published yet' };
    }
    const etag = `"${sha256(manifest)}"`;
    reply.headers({ etag, 'cache-control': 'no-cache' });
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
    return reply.type('application/json').send(manifest);
  });

  server.get<{ Params: { id: string } }>('/editions/:id', (request, reply) => {
    if (!EDITION_ID.test(request.params.id)) return reply.callNotFound();
    return reply.header('vary', 'accept-encoding').sendFile(request.params.id);
  });

  server.get('/health', (_request, reply) =>
    reply.header('cache-control', 'no-store').send(healthOf(storeDir, faults)),
  );

  return server;
}
