import { getRequestListener } from '@hono/node-server';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import { DEFAULT_HTTPS_OPTIONS } from '../http/createHttpFunction';
import type { ServerDependencies } from '../ServerDependencies';
import { createPortalApp } from './createPortalApp';

export function createPortalFunction(getDependencies: () => ServerDependencies): HttpsFunction {
  let handleRequest: ReturnType<typeof getRequestListener> | undefined;
  return onRequest(DEFAULT_HTTPS_OPTIONS, (request, response) => {
    handleRequest ??= getRequestListener(createPortalApp(getDependencies()).fetch, { overrideGlobalObjects: false });
    return handleRequest(request, response);
  });
}
