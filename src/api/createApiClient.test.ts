import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { createApiClient } from './createApiClient';

const echoEndpoint = { name: 'echo', requestSchema: z.object({}), responseSchema: z.object({ value: z.string() }) };
const getPendingToken = () => new Promise<string>(() => undefined);

async function startServer(handleRequest: RequestListener): Promise<string> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function callServer(handleRequest: RequestListener, idToken: string | null = null) {
  const baseUrl = await startServer(handleRequest);
  return createApiClient({ baseUrl, getIdToken: async () => idToken }).callEndpoint(echoEndpoint, {});
}

async function createStalledClient() {
  return createApiClient({ baseUrl: await startServer(() => undefined), getIdToken: getPendingToken });
}

afterEach(() => vi.useRealTimers());

describe('callEndpoint', () => {
  it.each([
    ['token-1', 'Bearer token-1'],
    [null, 'none'],
  ])('sends the ID token %s as the Authorization header %s', async (idToken, expectedHeader) => {
    const body = await callServer(
      (request, response) => response.end(JSON.stringify({ value: request.headers.authorization ?? 'none' })),
      idToken,
    );

    expect(body).toEqual({ value: expectedHeader });
  });

  it.each([
    ['a server error', 403, '{"code":"subscriptionRequired","message":"lapsed"}', 'subscriptionRequired'],
    ['a 403 page from a proxy', 403, '<h1>Forbidden</h1>', 'unreachable'],
    ['a 200 page from a captive portal', 200, '<h1>Hotel Wi-Fi</h1>', 'unreachable'],
    ['a body that fails the schema', 200, '{"value":1}', 'invalidResponse'],
  ])('rejects %s', async (_description, status, body, expectedCode) => {
    await expect(callServer((_request, response) => response.writeHead(status).end(body))).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  it('rejects with unreachable when the connection closes without a response', async () => {
    await expect(callServer((request) => request.socket.destroy())).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('times out after 20 s while the token refresh is pending', async () => {
    const apiClient = await createStalledClient();
    vi.useFakeTimers();

    const result = apiClient.callEndpoint(echoEndpoint, {});
    vi.advanceTimersByTime(20_000);

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });

  it('rejects with cancelled when the signal aborts', async () => {
    const apiClient = await createStalledClient();
    const controller = new AbortController();

    const result = apiClient.callEndpoint(echoEndpoint, {}, { signal: controller.signal });
    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  });
});
