import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const CONTENT_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.json': 'application/json',
  '.xml': 'application/xml; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.png': 'image/png',
};

const reply = (response, status, headers = {}, body = '') =>
  response.writeHead(status, headers).end(body);

/** Each takes the exchange: `{ request, response, body, serve }`, where `serve` answers properly. */
export const faults = {
  status:
    (status, headers = {}) =>
    ({ response }) =>
      reply(response, status, headers, 'Not today'),
  busy: (seconds) => faults.status(503, { 'retry-after': String(seconds) }),
  redirect: (location) => faults.status(302, { location }),
  blockPage: ({ response }) =>
    reply(response, 200, { 'content-type': 'text/html' }, '<title>Request Access</title>'),
  /** Never answers. */
  silence: () => {},
  /** Sends half of the body, then nothing. */
  stall: ({ response, body }) =>
    response
      .writeHead(200, { 'content-length': body.length })
      .write(body.subarray(0, body.length / 2)),
  /** Sends a byte now and then, for ever. */
  trickle: ({ response }) => {
    const timer = setInterval(() => response.write(' '), 5);
    response.on('close', () => clearInterval(timer));
  },
  /** Sends half of the body and hangs up. */
  cutOff: (exchange) => {
    faults.stall(exchange);
    exchange.response.socket.end();
  },
  /** An edge cache: only a query that it has not seen reaches the origin. */
  stale(oldBody) {
    const seen = new Set();
    return ({ request, response, serve }) => {
      const isFresh = request.url.includes('?') && !seen.has(request.url);
      seen.add(request.url);
      return isFresh ? serve() : reply(response, 200, { 'content-type': 'text/html' }, oldBody);
    };
  },
};

function answer(request, response, file, body) {
  const takesGzip = /gzip/.test(request.headers['accept-encoding'] ?? '');
  if (file.endsWith('.xml') && !takesGzip) {
    return reply(response, 406, {}, 'This endpoint requires response compression.');
  }
  if (!body) return reply(response, 404, {}, '{"error":"No matching content found."}');
  const headers = { 'content-type': CONTENT_TYPES[path.extname(file)] ?? 'image/gif' };
  if (!takesGzip) return reply(response, 200, headers, body);
  return reply(response, 200, { ...headers, 'content-encoding': 'gzip' }, gzipSync(body));
}

/**
 * Serves a source folder on loopback the way eCFR and the FAA do. Pass `url` as the source.
 * `inject(text, fault, times)` spoils the next requests whose path holds the text, and `folder`
 * can be reassigned to publish another edition.
 */
export async function startOfficialSites(folder) {
  let injected = [];
  const server = createServer((request, response) => {
    const { pathname, search } = new URL(request.url, sites.url);
    sites.requests.push({ pathname, search, headers: request.headers });
    const file = path.join(sites.folder, pathname.replace(/\/$/, '/index.html'));
    const body = existsSync(file) ? readFileSync(file) : undefined;
    const serve = () => answer(request, response, file, body);
    const next = injected.find(({ text, times }) => times > 0 && pathname.includes(text));
    if (!next) return serve();
    next.times--;
    return next.fault({ request, response, body, serve });
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  const sites = {
    url: `http://127.0.0.1:${server.address().port}/`,
    folder,
    requests: [],
    inject: (text, fault, times = Infinity) => injected.push({ text, fault, times }),
    reset() {
      injected = [];
      sites.requests = [];
    },
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
  return sites;
}
