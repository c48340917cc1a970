import { type Context, Hono } from 'hono';

import { emailSchema, signInCodeSchema } from '../../src/contract/accountEndpoints';
import { consumePortalToken } from '../accounts/portalTokens';
import type { PublicContext } from '../http/EndpointHandler';
import { parseClientIp } from '../http/parseClientIp';
import { reportError } from '../http/reportError';
import type { ServerDependencies } from '../ServerDependencies';
import { sendSignInCode, signInWithCode } from '../signIn/signInByEmail';
import { describeError } from './pages/renderErrorPage';
import { renderCodePage, renderEmailPage } from './pages/signInPages';
import { endSession, startSession } from './portalSession';
import { readFormFields } from './readFormFields';

export function createSignInRoutes(dependencies: ServerDependencies): Hono {
  const { portalUrl } = dependencies.settings;
  const routes = new Hono();

  function getPublicContext(context: Context): PublicContext {
    return { dependencies, clientIp: parseClientIp(context.req.header('X-Forwarded-For')) };
  }

  routes.get('/sign-in', (context) =>
    context.html(renderEmailPage({ portalUrl, noticeId: context.req.query('notice') }, '')),
  );

  routes.post('/sign-in', async (context) => {
    const form = await readFormFields(context, ['email']);
    const email = emailSchema.safeParse(form.email).data;
    if (email === undefined)
      return context.html(
        renderEmailPage({ portalUrl }, form.email, 'Enter an address such as name@operator.com'),
        400,
      );
    try {
      await sendSignInCode(getPublicContext(context), email);
      return context.html(renderCodePage({ portalUrl }, email));
    } catch (error) {
      const { code, status } = reportError('Portal sign-in', error);
      return context.html(renderEmailPage({ portalUrl }, email, describeError(code)), status);
    }
  });

  routes.post('/sign-in/code', async (context) => {
    const form = await readFormFields(context, ['email', 'code']);
    const email = emailSchema.safeParse(form.email).data;
    const signInCode = signInCodeSchema.safeParse(form.code.replace(/\D/g, '')).data;
    if (email === undefined) return context.redirect(`${portalUrl}/sign-in`, 303);
    if (signInCode === undefined) return context.html(renderCodePage({ portalUrl }, email, 'Enter all 6 digits'), 400);
    try {
      await startSession(dependencies, context, await signInWithCode(getPublicContext(context), email, signInCode));
      return context.redirect(`${portalUrl}/`, 303);
    } catch (error) {
      const { code, status } = reportError('Portal sign-in', error);
      return context.html(renderCodePage({ portalUrl }, email, describeError(code)), status);
    }
  });

  routes.get('/link', async (context) => {
    const userId = await consumePortalToken(dependencies, 'link', context.req.query('token') ?? '');
    if (userId === null) return context.redirect(`${portalUrl}/sign-in?notice=linkExpired`, 303);
    await startSession(dependencies, context, userId);
    return context.redirect(`${portalUrl}/`, 303);
  });

  routes.post('/sign-out', async (context) => {
    await endSession(dependencies, context);
    return context.redirect(`${portalUrl}/sign-in`, 303);
  });

  return routes;
}
