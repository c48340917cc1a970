import * as logger from 'firebase-functions/logger';

import { HttpError } from './HttpError';

/** Logs a server-side failure and returns the error that the caller may see. */
export function reportError(operation: string, error: unknown): HttpError {
  const httpError = error instanceof HttpError ? error : new HttpError('internal', `${operation} failed`);
  if (httpError.status >= 500) logger.error(`${operation} failed`, error);
  return httpError;
}
