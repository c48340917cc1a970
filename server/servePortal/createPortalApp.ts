import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { csrf } from 'hono/csrf';
import { HTTPException } from 'hono/http-exception';
import { secureHeaders } from 'hono/secure-headers';

import { reportError } from '../http/reportError';
import type { ServerDependencies } from '../ServerDependencies';
import { createAccountRoutes } from './createAccountRoutes';
import { createAdminRoutes } from './createAdminRoutes';
import { createAssetRoutes } from './createAssetRoutes';
import { createSignInRoutes } from './createSignInRoutes';
import { describeError, renderErrorPage } from './pages/renderErrorPage';
import { requireSession, type SignedInEnvironment } from './portalSession';

const MAX_FORM_BYTES = 16_384;

/** The pages run no script. */
const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

export function createPortalApp(dependencies: ServerDependencies): Hono<SignedInEnvironment> {
  const { portalUrl } = dependencies.settings;
  const app = new Hono<SignedInEnvironment>();

  // Under the default `no-referrer`, a browser sends `Origin: null` with a form, which the CSRF check refuses.
  app.use(secureHeaders({ contentSecurityPolicy: CONTENT_SECURITY_POLICY, referrerPolicy: 'same-origin' }));
  app.route('/assets', createAssetRoutes());

  app.use(csrf({ origin: new URL(portalUrl).origin }), bodyLimit({ maxSize: MAX_FORM_BYTES }), (context, next) => {
    context.header('Cache-Control', 'no-store');
    return next();
  });
  app.route('/', createSignInRoutes(dependencies));

  app.use(requireSession(dependencies));
  app.route('/', createAccountRoutes(dependencies));
  app.route('/admin', createAdminRoutes(dependencies));

  app.notFound((context) => context.html(renderErrorPage({ portalUrl }, describeError('notFound')), 404));
  app.onError((error, context) => {
    if (error instanceof HTTPException)
      return context.html(renderErrorPage({ portalUrl }, describeError('invalidRequest')), error.status);
    const { code, status } = reportError('servePortal', error);
    return context.html(renderErrorPage({ portalUrl }, describeError(code)), status);
  });
  return app;
}
