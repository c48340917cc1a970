import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { computePackUrlSignature } from '../functions/directoryPackStore';

/** Serves pack files as a bucket serves signed URLs: with Range support, and 403 for a wrong or expired signature. */
export function createPackServer(packDirectory: string): Hono {
  return new Hono()
    .use(cors({ exposeHeaders: ['Content-Range', 'Content-Length'], maxAge: 600 }))
    .use(async (context, next) => {
      const expiresAtMs = Number(context.req.query('expiresAtMs'));
      const expectedSignature = computePackUrlSignature(context.req.path.slice(1), expiresAtMs);
      const isValid = context.req.query('signature') === expectedSignature && expiresAtMs > Date.now();
      return isValid ? next() : context.text('The signature is invalid or expired', 403);
    })
    .get('*', serveStatic({ root: packDirectory }));
}
