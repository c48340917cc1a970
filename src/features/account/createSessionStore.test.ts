import { expect, it } from 'vitest';

import { createSubscriptionFixture } from '../../../dev/services/FakeSubscriptionService';
import { createFakeServices, type FakeServices } from '../../../dev/testing/createFakeServices';
import { createSessionStore } from './createSessionStore';
import { writeSession } from './sessionRecord';

async function launchSessionStore(services: FakeServices) {
  const store = createSessionStore(services);
  await store.getState().actions.loadSession();
  return store.getState();
}

async function createSignedInServices() {
  const services = createFakeServices();
  const subscription = {
    status: 'active',
    periodEnd: '2027-02-01T00:00:00.000Z',
    pendingOrderReference: null,
  } as const;
  await writeSession(services.fileStore, { userId: 'user-1', email: 'pilot@example.com', subscription });
  return services;
}

it('launches signed in when Firebase has no user and the server is unreachable', async () => {
  const services = await createSignedInServices();
  services.authService.idToken = null;

  expect((await launchSessionStore(services)).session).toMatchObject({
    userId: 'user-1',
    subscription: { status: 'active' },
  });
});

it('launches with an expired subscription after periodEnd', async () => {
  const services = await createSignedInServices();
  services.clock.epochMs = Date.parse('2027-02-01T00:00:00Z');

  expect((await launchSessionStore(services)).session?.subscription.status).toBe('expired');
});

it('stays signed out when a subscription update arrives during the sign-out', async () => {
  const services = await createSignedInServices();
  const { actions } = await launchSessionStore(services);

  const signOutResult = actions.signOut();
  actions.setSubscription('user-1', createSubscriptionFixture('expired'));
  await signOutResult;
  await new Promise(setImmediate);

  expect((await launchSessionStore(services)).session).toBeNull();
});
