import { expect, it } from 'vitest';

import { createTestAccount } from '../../dev/backend/controlClient';
import { emulatorDependencies, placeOrderFixture } from '../../dev/testing/serverFixtures';
import { getSubscriptionReference, readSubscription } from '../accounts/subscriptions';
import type { ClosedOrderStatus } from './order';
import { closeOrder } from './orderRepository';

const dependencies = { ...emulatorDependencies, getNowMs: () => Date.parse('2027-01-10T12:00:00Z') };

async function createOrderFixture(periodEnd: string | null) {
  const account = await createTestAccount();
  await getSubscriptionReference(dependencies.firestore, account.userId).set({
    periodEnd: periodEnd && new Date(periodEnd),
  });
  const reference = await placeOrderFixture(account);
  return {
    decideOrder: (status: ClosedOrderStatus) =>
      closeOrder(dependencies, reference, { status, closedByUserId: 'admin' }),
    readPeriodEnd: async () => (await readSubscription(dependencies, account.userId)).periodEnd,
  };
}

it.each([
  [null, '2028-01-10T12:00:00.000Z'],
  ['2026-06-01T00:00:00.000Z', '2028-01-10T12:00:00.000Z'],
  ['2027-03-01T00:00:00.000Z', '2028-03-01T00:00:00.000Z'],
])('extends periodEnd %s to %s when 12 months are approved on 2027-01-10', async (periodEnd, expectedPeriodEnd) => {
  const { decideOrder, readPeriodEnd } = await createOrderFixture(periodEnd);

  await decideOrder('approved');

  expect(await readPeriodEnd()).toBe(expectedPeriodEnd);
});

it('extends the subscription once for concurrent and repeated approvals', async () => {
  const { decideOrder, readPeriodEnd } = await createOrderFixture(null);

  await Promise.all([decideOrder('approved'), decideOrder('approved')]);
  await decideOrder('approved');

  expect(await readPeriodEnd()).toBe('2028-01-10T12:00:00.000Z');
});

it.each(['declined', 'cancelled'] as const)(
  'does not extend the subscription for an approval after the order was %s',
  async (status) => {
    const { decideOrder, readPeriodEnd } = await createOrderFixture(null);

    await decideOrder(status);
    await decideOrder('approved');

    expect(await readPeriodEnd()).toBeNull();
  },
);
