import type { Endpoint } from '../contract/endpoint';

export interface CallOptions {
  /** Aborting rejects the call with the code `cancelled`. */
  readonly signal?: AbortSignal;
}

export interface ApiClient {
  /** Resolves with the validated response body. Every rejection is an `ApiError`. */
  callEndpoint<Request, Response>(
    endpoint: Endpoint<Request, Response>,
    request: Request,
    options?: CallOptions,
  ): Promise<Response>;
}
