export type SubscriptionStatus = 'active' | 'expired' | 'none';

export interface Subscription {
  readonly status: SubscriptionStatus;
  /** ISO 8601; null when the account has never subscribed. */
  readonly periodEnd: string | null;
  /** Reference of the portal order that awaits approval. */
  readonly pendingOrderReference: string | null;
}

export function getSubscriptionStatus(periodEnd: string | null, nowMs: number): SubscriptionStatus {
  if (periodEnd === null) return 'none';
  return Date.parse(periodEnd) > nowMs ? 'active' : 'expired';
}

/** A cached subscription is good until `periodEnd`. Only the server can make one active again. */
export function applyPeriodEnd(subscription: Subscription, nowMs: number): Subscription {
  if (subscription.status !== 'active') return subscription;
  return { ...subscription, status: getSubscriptionStatus(subscription.periodEnd, nowMs) };
}
