import {
  type HttpsFunction,
  type HttpsOptions,
  onRequest,
  type Request as HttpRequest,
} from 'firebase-functions/https';
import { z } from 'zod';

import { assertActiveSubscription } from '../accounts/subscriptions';
import type { ServerDependencies } from '../ServerDependencies';
import type { EndpointHandler } from './EndpointHandler';
import { enforceRateLimit } from './enforceRateLimit';
import { HttpError } from './HttpError';
import { parseClientIp } from './parseClientIp';
import { reportError } from './reportError';
import { verifyBearerToken } from './verifyBearerToken';

/** `invoker` opens the function at the IAM level; the function authenticates its callers itself. */
export const DEFAULT_HTTPS_OPTIONS: HttpsOptions = { timeoutSeconds: 20, memory: '512MiB', invoker: 'public' };

function parseBody<Request, Response>(handler: EndpointHandler<Request, Response>, httpRequest: HttpRequest): Request {
  const bodyBytes = httpRequest.rawBody?.length ?? 0;
  if (bodyBytes > handler.maxBodyBytes) {
    throw new HttpError('payloadTooLarge', `The body must be <= ${handler.maxBodyBytes} bytes, got ${bodyBytes}`);
  }
  const body = handler.endpoint.requestSchema.safeParse(httpRequest.body);
  if (!body.success) throw new HttpError('invalidRequest', z.prettifyError(body.error));
  return body.data;
}

async function runHandler<Request, Response>(
  handler: EndpointHandler<Request, Response>,
  httpRequest: HttpRequest,
  dependencies: ServerDependencies,
): Promise<Response> {
  if (httpRequest.method !== 'POST') {
    throw new HttpError('methodNotAllowed', `The method must be POST, got ${httpRequest.method}`);
  }
  if (handler.access === 'public') {
    const clientIp = parseClientIp(httpRequest.get('X-Forwarded-For'));
    return handler.handleRequest(parseBody(handler, httpRequest), { dependencies, clientIp });
  }

  const userId = await verifyBearerToken(dependencies.auth, httpRequest.get('Authorization'));
  if (handler.access === 'subscribed') await assertActiveSubscription(dependencies, userId);
  const request = parseBody(handler, httpRequest);
  const { endpoint, maxRequestsPerHour } = handler;
  await enforceRateLimit(dependencies, { operation: endpoint.name, subject: userId, maxRequestsPerHour });
  return handler.handleRequest(request, { dependencies, userId });
}

/** Wraps a handler with the checks that every JSON function shares. Errors are returned as `{ code, message }`. */
export function createHttpFunction<Request, Response>(
  handler: EndpointHandler<Request, Response>,
  getDependencies: () => ServerDependencies,
  httpsOptions: HttpsOptions = {},
): HttpsFunction {
  return onRequest({ ...DEFAULT_HTTPS_OPTIONS, ...httpsOptions }, async (httpRequest, httpResponse) => {
    httpResponse.set('Cache-Control', 'no-store');
    try {
      httpResponse.json(await runHandler(handler, httpRequest, getDependencies()));
    } catch (error) {
      const { status, code, message } = reportError(handler.endpoint.name, error);
      httpResponse.status(status).json({ code, message });
    }
  });
}
