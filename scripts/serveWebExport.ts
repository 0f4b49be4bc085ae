import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

/** Serves a web export on loopback. Any address of a screen gets the app's one page. */
export async function serveWebExport(root: string, port: number) {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root });
  server.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send(),
  );
  const url = await server.listen({ port, host: '127.0.0.1' });
  return { url, close: () => server.close() };
}
