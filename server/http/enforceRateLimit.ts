import { FieldValue } from 'firebase-admin/firestore';

import { MS_PER_HOUR } from '../../src/domain/units/conversionFactors';
import { computeHmac } from '../computeHmac';
import type { ServerDependencies } from '../ServerDependencies';
import { HttpError } from './HttpError';

interface RateLimit {
  readonly operation: string;
  /** A user id, e-mail address or IP address. */
  readonly subject: string;
  readonly maxRequestsPerHour: number;
}

/**
 * Counts the request in a fixed one-hour window. The count is read after an atomic increment, so concurrent requests
 * cannot exceed the limit and need no transaction.
 */
export async function enforceRateLimit(
  { firestore, settings, getNowMs }: ServerDependencies,
  { operation, subject, maxRequestsPerHour }: RateLimit,
): Promise<void> {
  const windowIndex = Math.floor(getNowMs() / MS_PER_HOUR);
  const counter = firestore.doc(`rateLimits/${computeHmac(settings.hmacSecret, [operation, subject, windowIndex])}`);
  const expiresAt = new Date((windowIndex + 1) * MS_PER_HOUR);

  await counter.set({ requestCount: FieldValue.increment(1), expiresAt }, { merge: true });
  const snapshot = await counter.get();
  if (snapshot.get('requestCount') > maxRequestsPerHour) {
    throw new HttpError('rateLimited', `${operation} is limited to ${maxRequestsPerHour} requests per hour`);
  }
}
