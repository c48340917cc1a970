import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import { type BackendService, getPort, LOOPBACK_HOST } from './backendAddresses';

/** Listens until the process exits. */
export async function startHttpServer(service: BackendService, app: Hono): Promise<void> {
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(getPort(service), LOOPBACK_HOST), 'listening');
}
