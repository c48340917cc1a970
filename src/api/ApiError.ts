import type { ServerErrorCode } from '../contract/serverError';

export type ApiErrorCode = ServerErrorCode | 'unreachable' | 'timeout' | 'cancelled' | 'invalidResponse';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Returns null when `error` is not an `ApiError`. */
export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

export function isConnectionError(error: unknown): boolean {
  const code = getApiErrorCode(error);
  return code === 'unreachable' || code === 'timeout';
}

/** Whether the server refused the session or the subscription, so that the cached account state is out of date. */
export function isAccountError(error: unknown): boolean {
  const code = getApiErrorCode(error);
  return code === 'unauthenticated' || code === 'subscriptionRequired';
}
