import { MAX_FILE_BYTES, TOO_LARGE } from './limits';

const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** A reply has six stall limits, a second more for each 10 KB that arrives, and an hour at most. */
const deadlineMs = (stallMs: number, size: number) => Math.min(6 * stallMs + size / 10, 3_600_000);

/** A reply that asking again would not improve. */
export class RefusedReply extends Error {}

/** A reply that began, or was awaited, and never ended. */
export class BrokenReply extends Error {}

/** A reply that trickled on past its deadline. Another try would take as long. */
export class OverdueReply extends BrokenReply {}

async function fetchOnSite(request: Request, signal: AbortSignal): Promise<Response> {
  let url = new URL(request.url);
  for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
    const response = await fetch(url, { headers: request.headers, redirect: 'manual', signal });
    const location = response.headers.get('location');
    if (!location || !REDIRECT_STATUSES.includes(response.status)) return response;
    await response.body?.cancel();
    const next = new URL(location, url);
    if (next.origin !== url.origin) {
      throw new RefusedReply(`redirected off the site to ${next.origin}, as a block page does`);
    }
    next.search ||= url.search;
    url = next;
  }
  throw new RefusedReply(`redirected more than ${MAX_REDIRECTS} times`);
}

async function readBody(
  response: Response,
  onProgress: (size: number) => void,
): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  try {
    for await (const chunk of response.body ?? []) {
      chunks.push(chunk);
      size += chunk.length;
      onProgress(size);
      if (size > MAX_FILE_BYTES) break;
    }
  } catch (error) {
    throw error instanceof BrokenReply ? error : new BrokenReply(`cut off after ${size} bytes`);
  }
  if (size > MAX_FILE_BYTES) throw new RefusedReply(TOO_LARGE);
  return chunks;
}

/**
 * A `fetch` that settles only once the whole body is in, so that the retries around it also cover
 * a body that stalls or is cut off.
 */
export async function fetchWhole(request: Request, stallMs: number): Promise<Response> {
  const started = performance.now();
  const stall = new AbortController();
  const timer = setTimeout(
    () => stall.abort(new BrokenReply(`stalled: nothing arrived for ${stallMs / 1000} s`)),
    stallMs,
  );
  try {
    const response = await fetchOnSite(request, stall.signal);
    const chunks = await readBody(response, (size) => {
      const ms = performance.now() - started;
      if (ms > deadlineMs(stallMs, size)) {
        throw new OverdueReply(`too slow: ${size} bytes in ${Math.round(ms / 1000)} s`);
      }
      timer.refresh();
    });
    return new Response(chunks.length > 0 ? Buffer.concat(chunks) : null, response);
  } finally {
    clearTimeout(timer);
  }
}
