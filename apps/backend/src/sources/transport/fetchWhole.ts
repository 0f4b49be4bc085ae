import { MAX_FILE_BYTES, TOO_LARGE } from './limits';

const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** A reply that asking again would not improve. */
export class RefusedReply extends Error {}

/** A reply that began, or was awaited, and never ended. */
export class BrokenReply extends Error {}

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

async function readBody(response: Response, onProgress: () => void): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  try {
    for await (const chunk of response.body ?? []) {
      onProgress();
      chunks.push(chunk);
      size += chunk.length;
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
 * a body that stalls or is cut off. A slow download is no fault as long as bytes keep coming.
 */
export async function fetchWhole(request: Request, stallMs: number): Promise<Response> {
  const stall = new AbortController();
  const timer = setTimeout(
    () => stall.abort(new BrokenReply(`stalled: nothing arrived for ${stallMs / 1000} s`)),
    stallMs,
  );
  try {
    const response = await fetchOnSite(request, stall.signal);
    const chunks = await readBody(response, () => timer.refresh());
    return new Response(chunks.length > 0 ? Buffer.concat(chunks) : null, response);
  } finally {
    clearTimeout(timer);
  }
}
