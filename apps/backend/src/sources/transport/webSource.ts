import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import ky, { HTTPError } from 'ky';

import { FAA_SITE, MissingFileError, SourceError, type Source } from '../source';
import { BrokenReply, fetchWhole, OverdueReply, RefusedReply } from './fetchWhole';

const HEADERS = {
  'user-agent': 'AviationRegulationsReference/1.0 (builds offline copies of 14 CFR and the AIM)',
  // eCFR answers 406 to a client that doesn't accept compression.
  'accept-encoding': 'gzip, deflate',
};
const RETRIES = 3;
const MAX_RETRY_AFTER_MS = 300_000;
const BUSY_STATUSES = [408, 429, 500, 502, 503, 504];
const BLOCK_PAGE_TITLE = /<title>[^<]{0,80}(?:Access Denied|Request Access)/i;

/** How patiently one file is asked for. */
export interface Manners {
  stallMs: number;
  /** The first wait before another try; each later one doubles. */
  backoffMs: number;
  /** The least time between two paced requests. */
  paceMs?: number;
}

export interface WebSite {
  id: string;
  /** Turns an official address into the one to ask, or throws a `SourceError`. */
  locate(url: string): URL;
  mannersFor(url: string): Manners;
}

/** The site is down or busy, which says nothing of whether the file exists. */
export class OutageError extends SourceError {}

/** A block page, or a refusal other than 404. The file may well exist. */
export class RefusalError extends SourceError {}

function isBlockPage(url: string, response: Response, body: Buffer): boolean {
  if (!response.headers.get('content-type')?.includes('text/html')) return false;
  const wantsPage = /(?:\/|\.html?)$/.test(new URL(url).pathname);
  return !wantsPage || BLOCK_PAGE_TITLE.test(body.toString('latin1', 0, 4096));
}

function explain(url: string, address: URL, error: unknown, busyStatuses: number[]): SourceError {
  if (error instanceof RefusedReply) return new RefusalError(url, error.message);
  if (error instanceof BrokenReply) return new OutageError(url, error.message);
  if (error instanceof HTTPError) {
    const { status, statusText } = error.response;
    const answer = `HTTP ${status} ${statusText}`.trim();
    if (busyStatuses.includes(status)) {
      return new OutageError(url, `still ${answer} after ${RETRIES + 1} tries`);
    }
    if (status === 404) return new MissingFileError(url, `missing (${answer})`);
    return new RefusalError(url, answer);
  }
  const { cause, message } = error as Error & { cause?: NodeJS.ErrnoException };
  const reason = cause?.code ?? cause?.message ?? message;
  return new OutageError(url, `can't reach ${address.host} (${reason})`);
}

function createPacer() {
  let nextTurn = Promise.resolve();
  return (gapMs: number) => {
    const turn = nextTurn;
    nextTurn = turn.then(() => sleep(gapMs));
    return turn;
  };
}

export function webSource({ id, locate, mannersFor }: WebSite): Source {
  const nonce = randomUUID();
  const waitForTurn = createPacer();
  const hostsThatAnswered = new Set<string>();

  async function read(url: string): Promise<Uint8Array> {
    const address = locate(url);
    const { stallMs, backoffMs, paceMs } = mannersFor(url);
    const isFaa = url.startsWith(FAA_SITE);
    // The FAA's edges keep pages for weeks, and only an unseen query reaches the origin.
    if (isFaa) address.searchParams.set('fresh', nonce);
    // The FAA says "slow down" with a 403.
    const busyStatuses = isFaa ? [403, ...BUSY_STATUSES] : BUSY_STATUSES;

    const response = await ky(address, {
      headers: HEADERS,
      timeout: false,
      async fetch(request) {
        if (paceMs) await waitForTurn(paceMs);
        const reply = await fetchWhole(request as Request, stallMs);
        hostsThatAnswered.add(address.host);
        return reply;
      },
      retry: {
        limit: RETRIES,
        statusCodes: busyStatuses,
        maxRetryAfter: MAX_RETRY_AFTER_MS,
        delay: (attempt) => backoffMs * 2 ** (attempt - 1),
        shouldRetry({ error }) {
          if (error instanceof HTTPError) return undefined;
          if (error instanceof RefusedReply || error instanceof OverdueReply) return false;
          // With no network, the first request fails at once instead of after every wait.
          return error instanceof BrokenReply || hostsThatAnswered.has(address.host);
        },
      },
    }).catch((error: unknown) => {
      throw explain(url, address, error, busyStatuses);
    });

    const body = Buffer.from(await response.arrayBuffer());
    if (isBlockPage(url, response, body)) {
      throw new RefusalError(url, 'a block or error page came in place of the file');
    }
    return body;
  }

  return { id, read };
}
