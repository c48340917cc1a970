import { type DocumentReference, type DocumentSnapshot, type Firestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getSubscriptionStatus, type Subscription } from '../../src/domain/account/subscription';
import { HttpError } from '../http/HttpError';
import type { ServerDependencies } from '../ServerDependencies';

/** The status is derived from `periodEnd`, so no scheduled job has to expire a subscription. */
const subscriptionDocumentSchema = z.object({
  periodEnd: z.instanceof(Timestamp).nullable().default(null),
  pendingOrderReference: z.string().nullable().default(null),
});

export function getSubscriptionReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('subscriptions').doc(userId);
}

export function parseSubscription(snapshot: DocumentSnapshot, nowMs: number): Subscription {
  const document = subscriptionDocumentSchema.parse(snapshot.data() ?? {});
  const periodEnd = document.periodEnd?.toDate().toISOString() ?? null;
  return { ...document, periodEnd, status: getSubscriptionStatus(periodEnd, nowMs) };
}

export async function readSubscription(
  { firestore, getNowMs }: ServerDependencies,
  userId: string,
): Promise<Subscription> {
  return parseSubscription(await getSubscriptionReference(firestore, userId).get(), getNowMs());
}

export async function assertActiveSubscription(dependencies: ServerDependencies, userId: string): Promise<void> {
  const { status } = await readSubscription(dependencies, userId);
  if (status !== 'active') {
    throw new HttpError('subscriptionRequired', `The subscription status must be active, got ${status}`);
  }
}
