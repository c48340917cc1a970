import { randomBytes } from 'node:crypto';

import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { csrf } from 'hono/csrf';
import { z } from 'zod';

import { subscriptionSchema } from '../../src/contract/accountEndpoints';
import type { ServerDependencies } from '../../server/ServerDependencies';
import type { InboxMessage } from './controlClient';
import { printPdf } from './printPdf';
import { seedTestAccount } from './seedTestAccount';
import { defineTestAccount } from './testLogins';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const accountOptionsSchema = z
  .object({ subscriptionStatus: subscriptionSchema.shape.status, isAdmin: z.boolean() })
  .partial();
const printRequestSchema = z.object({
  html: z.string(),
  layout: z.object({ widthPt: z.number(), heightPt: z.number(), marginPt: z.number() }),
});

/** The server side of `controlClient`. `inbox` is ordered newest first. */
export function createControlServer(dependencies: ServerDependencies, inbox: readonly InboxMessage[]): Hono {
  return (
    new Hono()
      .use(cors({ origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null) }))
      // CORS alone would let another site post a body as `text/plain`.
      .use(csrf({ origin: (origin) => LOOPBACK_ORIGIN.test(origin) }))
      .get('/messages', (context) => {
        const recipient = context.req.query('recipient');
        return context.json(
          inbox.filter(({ recipients }) => recipient === undefined || recipients.includes(recipient)),
        );
      })
      .post('/pdf', async (context) => {
        const { html, layout } = printRequestSchema.parse(await context.req.json());
        return context.body(await printPdf(html, layout), 200, { 'Content-Type': 'application/pdf' });
      })
      .post('/accounts', async (context) => {
        const options = accountOptionsSchema.parse(await context.req.json());
        const account = defineTestAccount(`user-${randomBytes(4).toString('hex')}`, options);
        await seedTestAccount(dependencies, account);
        return context.json(account);
      })
  );
}
