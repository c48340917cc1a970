import { randomBytes } from 'node:crypto';

import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { getSubscriptionReference, parseSubscription } from '../accounts/subscriptions';
import type { ServerDependencies } from '../ServerDependencies';
import { type ClosedOrderStatus, type Order, orderSchema } from './order';

const RECENT_ORDER_COUNT = 25;

/** Returns the orders newest first. Sorting here avoids a composite index. */
async function readOrders(query: Query): Promise<Order[]> {
  const orders = (await query.get()).docs.map((snapshot) => orderSchema.parse(snapshot.data()));
  return orders.sort((left, right) => right.createdAt.localeCompare(left.createdAt));
}

export function listUserOrders(firestore: Firestore, userId: string): Promise<Order[]> {
  return readOrders(firestore.collection('orders').where('userId', '==', userId));
}

export function listPendingOrders(firestore: Firestore): Promise<Order[]> {
  return readOrders(firestore.collection('orders').where('status', '==', 'pending'));
}

export function listRecentlyClosedOrders(firestore: Firestore): Promise<Order[]> {
  return readOrders(
    firestore.collection('orders').where('closedAt', '!=', null).orderBy('closedAt', 'desc').limit(RECENT_ORDER_COUNT),
  );
}

/** Resolves with null when the user already has a pending order, so a form that is submitted twice orders once. */
export function placeOrder(
  { firestore, getNowMs }: ServerDependencies,
  details: Pick<Order, 'userId' | 'email' | 'plan' | 'billing'>,
): Promise<Order | null> {
  const subscriptionReference = getSubscriptionReference(firestore, details.userId);

  return firestore.runTransaction(async (transaction) => {
    const subscription = parseSubscription(await transaction.get(subscriptionReference), getNowMs());
    if (subscription.pendingOrderReference !== null) return null;

    const reference = `HL-${randomBytes(4).toString('hex').toUpperCase()}`;
    const createdAt = new Date(getNowMs()).toISOString();
    const order: Order = {
      ...details,
      reference,
      status: 'pending',
      createdAt,
      closedAt: null,
      closedByUserId: null,
      periodEnd: null,
    };
    transaction.create(firestore.collection('orders').doc(reference), order);
    transaction.set(subscriptionReference, { pendingOrderReference: reference }, { merge: true });
    return order;
  });
}

/** An early renewal keeps the remaining time; a lapsed subscription restarts now. */
function computePeriodEnd(currentPeriodEnd: string | null, durationMonths: number, nowMs: number): string {
  const periodStartMs = currentPeriodEnd === null ? nowMs : Math.max(nowMs, Date.parse(currentPeriodEnd));
  return addMonths(periodStartMs, durationMonths, { in: utc }).toISOString();
}

/** Resolves with null unless the order is pending, so an approval extends the subscription exactly once. */
export function closeOrder(
  { firestore, getNowMs }: ServerDependencies,
  reference: string,
  decision: { readonly status: ClosedOrderStatus; readonly closedByUserId: string },
): Promise<Order | null> {
  const orderReference = firestore.collection('orders').doc(reference);

  return firestore.runTransaction(async (transaction) => {
    const order = orderSchema.optional().parse((await transaction.get(orderReference)).data());
    if (order?.status !== 'pending') return null;

    const nowMs = getNowMs();
    const subscriptionReference = getSubscriptionReference(firestore, order.userId);
    const subscription = parseSubscription(await transaction.get(subscriptionReference), nowMs);
    const periodEnd =
      decision.status === 'approved'
        ? computePeriodEnd(subscription.periodEnd, order.plan.durationMonths, nowMs)
        : null;
    const extension = periodEnd === null ? {} : { periodEnd: new Date(periodEnd) };
    const closedOrder = { ...order, ...decision, closedAt: new Date(nowMs).toISOString(), periodEnd };
    transaction.set(orderReference, closedOrder);
    transaction.set(subscriptionReference, { ...extension, pendingOrderReference: null }, { merge: true });
    return closedOrder;
  });
}
