import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { HttpError } from '../http/HttpError';

const MAX_CACHED_CHARACTER_COUNT = 20_000_000;
const MAX_REASON_LENGTH = 200;
const NO_CONTENT = 204;
const NOT_MODIFIED = 304;
const TOO_MANY_REQUESTS = 429;

export interface ProviderClientOptions {
  /** Named in the messages that the user sees. */
  readonly serviceName: string;
  /** Names the app and a contact address, as the providers' terms require. */
  readonly userAgent: string;
  /** How long a reply without an `Expires` header is reused. */
  readonly cacheLifetimeMs: number;
  readonly getNowMs: () => number;
  /** Runs before each request that the cache does not answer. */
  readonly waitForRequestSlot?: () => Promise<void>;
}

export interface ProviderClient {
  /** Resolves to the body, or to null for 204. Rejects with a `providerFailed` error that has a text for the user. */
  fetchText(url: string, signal: AbortSignal): Promise<string | null>;
}

interface CachedReply {
  readonly text: string | null;
  readonly expiresAtMs: number;
  readonly lastModified: string | null;
}

/** Returns undefined for text that is not JSON. */
export function parseJsonText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function describeRefusal(serviceName: string, status: number, text: string): string {
  const reason = z.object({ reason: z.string() }).safeParse(parseJsonText(text)).data?.reason;
  if (reason) return `${serviceName}: ${reason.slice(0, MAX_REASON_LENGTH)}`;
  if (status === TOO_MANY_REQUESTS) return `${serviceName} is receiving too many requests.`;
  return `${serviceName} reported an error (${status}).`;
}

export function createProviderClient(options: ProviderClientOptions): ProviderClient {
  const { serviceName, userAgent, cacheLifetimeMs, getNowMs, waitForRequestSlot } = options;
  const cache = new LRUCache<string, CachedReply>({
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: ({ text }, url) => (text?.length ?? 0) + url.length,
  });

  async function sendRequest(
    url: string,
    lastModified: string | null,
    signal: AbortSignal,
  ): Promise<[Response, string]> {
    const headers = { 'User-Agent': userAgent, ...(lastModified && { 'If-Modified-Since': lastModified }) };
    try {
      await waitForRequestSlot?.();
      const response = await fetch(url, { headers, signal });
      return [response, await response.text()];
    } catch (error) {
      const problem = signal.aborted ? 'did not answer in time' : 'could not be reached';
      throw new HttpError('providerFailed', `${serviceName} ${problem}.`, { cause: error });
    }
  }

  return {
    async fetchText(url, signal) {
      const cachedReply = cache.get(url);
      if (cachedReply && getNowMs() < cachedReply.expiresAtMs) return cachedReply.text;

      const [{ ok, status, headers }, body] = await sendRequest(url, cachedReply?.lastModified ?? null, signal);
      const unchangedReply = status === NOT_MODIFIED ? cachedReply : undefined;
      if (!ok && !unchangedReply) throw new HttpError('providerFailed', describeRefusal(serviceName, status, body));

      const reply = {
        ...(unchangedReply ?? {
          text: status === NO_CONTENT ? null : body,
          lastModified: headers.get('Last-Modified'),
        }),
        expiresAtMs: Date.parse(headers.get('Expires') ?? '') || getNowMs() + cacheLifetimeMs,
      };
      cache.set(url, reply);
      return reply.text;
    },
  };
}
