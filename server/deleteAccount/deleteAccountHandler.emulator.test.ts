import { expect, it } from 'vitest';

import { createSignedInClient, emulatorDependencies, placeOrderFixture } from '../../dev/testing/serverFixtures';
import { launchSyncDevice, saveDeviceTrace } from '../../dev/testing/syncFixtures';
import { createTracePointsFixture } from '../../dev/testing/traceFixtures';
import {
  createPortalLinkEndpoint,
  deleteAccountEndpoint,
  getSubscriptionEndpoint,
} from '../../src/contract/accountEndpoints';

const { firestore } = emulatorDependencies;

/** Creates one document in each of the eight collections that hold a user's data. */
async function createPopulatedAccount() {
  const client = await createSignedInClient({ isAdmin: true });
  const device = await launchSyncDevice(client.apiClient, { userId: client.userId });
  await saveDeviceTrace(device, 'trace-1', createTracePointsFixture(3));
  await device.pushRecords();
  await placeOrderFixture(client);
  await client.apiClient.callEndpoint(createPortalLinkEndpoint, {});
  return client;
}

async function countDocuments(userId: string): Promise<number> {
  const documents = await firestore.getAll(
    ...['users', 'subscriptions', 'roles'].map((name) => firestore.doc(`${name}/${userId}`)),
  );
  const queryResults = await Promise.all([
    ...['records', 'attachments', 'counters'].map((name) => firestore.collection(`users/${userId}/${name}`).get()),
    ...['orders', 'portalTokens'].map((name) => firestore.collection(name).where('userId', '==', userId).get()),
  ]);
  return [...documents.filter(({ exists }) => exists), ...queryResults.flatMap(({ docs }) => docs)].length;
}

it('deletes every document of the caller and none of another user', async () => {
  const [{ apiClient, userId }, otherUser] = await Promise.all([createPopulatedAccount(), createPopulatedAccount()]);

  await apiClient.callEndpoint(deleteAccountEndpoint, { userId });

  expect([await countDocuments(userId), await countDocuments(otherUser.userId)]).toEqual([0, 8]);
});

it('invalidates the caller’s unexpired ID token', async () => {
  const { apiClient, userId } = await createSignedInClient();

  await apiClient.callEndpoint(deleteAccountEndpoint, { userId });

  await expect(apiClient.callEndpoint(getSubscriptionEndpoint, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});
