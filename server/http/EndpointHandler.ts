import type { Endpoint } from '../../src/contract/endpoint';
import type { ServerDependencies } from '../ServerDependencies';

export interface PublicContext {
  readonly dependencies: ServerDependencies;
  readonly clientIp: string;
}

export interface UserContext {
  readonly dependencies: ServerDependencies;
  /** Subject of the verified ID token. */
  readonly userId: string;
}

interface BaseHandler<Request, Response, Context> {
  readonly endpoint: Endpoint<Request, Response>;
  readonly maxBodyBytes: number;
  /** Throws an `HttpError` to refuse the request. Any other error is logged and returned as `internal`. */
  handleRequest(request: Request, context: Context): Promise<Response>;
}

/** A function that runs before sign-in. It applies its own rate limits, per address and per IP. */
export interface PublicHandler<Request, Response> extends BaseHandler<Request, Response, PublicContext> {
  readonly access: 'public';
}

export interface UserHandler<Request, Response> extends BaseHandler<Request, Response, UserContext> {
  readonly access: 'signedIn' | 'subscribed';
  /** Per user. */
  readonly maxRequestsPerHour: number;
}

export type EndpointHandler<Request, Response> = PublicHandler<Request, Response> | UserHandler<Request, Response>;
