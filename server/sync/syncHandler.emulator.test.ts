import { expect, it } from 'vitest';

import { seedTestAccount } from '../../dev/backend/seedTestAccount';
import { createMissionFixture } from '../../dev/testing/missionFixtures';
import { createSignedInClient, emulatorDependencies } from '../../dev/testing/serverFixtures';
import {
  createMutationFixture,
  launchSyncDevice,
  readDeviceTracePoints,
  saveDeviceTrace,
} from '../../dev/testing/syncFixtures';
import { createTracePointsFixture } from '../../dev/testing/traceFixtures';
import { downloadEndpoint, pullEndpoint, uploadEndpoint } from '../../src/contract/syncEndpoint';
import { serializeTracePoints } from '../../src/formats/trace/tracePointsFile';
import { createFirestoreSyncRepository } from './createFirestoreSyncRepository';
import { pushMutations } from './pushMutations';

const CHUNK_REF = { kind: 'traces', recordId: 'trace-1', attachmentName: '0' } as const;

async function launchTwoDevices() {
  const client = await createSignedInClient();
  const launchDevice = () => launchSyncDevice(client.apiClient, { userId: client.userId });
  return { client, firstDevice: await launchDevice(), secondDevice: await launchDevice() };
}

it('accepts exactly one of three concurrent pushes of a record', async () => {
  const { apiClient, userId } = await createSignedInClient();
  const mutations = ['A', 'B', 'C'].map((name) => createMutationFixture(userId, { name }));

  // In-process calls overlap for certain; over HTTP the emulator would first start a worker for each.
  const repository = createFirestoreSyncRepository(emulatorDependencies.firestore, userId);
  const results = await Promise.all(mutations.map((mutation) => pushMutations(repository, userId, [mutation])));

  const outcomes = results.flat().map(({ outcome }) => outcome);
  const { changes } = await apiClient.callEndpoint(pullEndpoint, { operation: 'pull', userId, cursor: 0 });
  expect(outcomes.toSorted()).toEqual(['accepted', 'conflict', 'conflict']);
  expect(changes).toMatchObject([{ revision: 1, body: mutations[outcomes.indexOf('accepted')]?.body }]);
});

it('delivers an 8-hour trace whole to a second device', async () => {
  const { firstDevice, secondDevice } = await launchTwoDevices();
  const pointCount = (8 * 3600) / 2;
  await saveDeviceTrace(firstDevice, 'trace-1', createTracePointsFixture(pointCount, 1_800));

  await firstDevice.runCycle();
  await secondDevice.runCycle();

  const receivedPoints = await readDeviceTracePoints(secondDevice, 'trace-1');
  expect(receivedPoints).toHaveLength(pointCount);
  expect(receivedPoints).toEqual(await readDeviceTracePoints(firstDevice, 'trace-1'));
});

it('delivers records that span several pages', async () => {
  const { client, firstDevice, secondDevice } = await launchTwoDevices();
  const missionIds = ['a', 'b', 'c', 'd', 'e'];
  await firstDevice.missions.saveRecords(
    missionIds.map((id) => createMissionFixture({ id, userId: client.userId, name: id.repeat(250_000) })),
  );

  await firstDevice.pushRecords();
  await secondDevice.pullChanges();

  expect(secondDevice.missions.listRecords().map(({ id }) => id)).toEqual(missionIds);
});

it('keeps work that a lapsed subscription refused, and delivers it after renewal', async () => {
  const { client, firstDevice, secondDevice } = await launchTwoDevices();
  await firstDevice.missions.saveRecord(createMissionFixture({ userId: client.userId }));
  await seedTestAccount(emulatorDependencies, { ...client, subscriptionStatus: 'expired' });
  await expect(firstDevice.pushRecords()).rejects.toMatchObject({ code: 'subscriptionRequired' });

  await seedTestAccount(emulatorDependencies, { ...client, subscriptionStatus: 'active' });
  await firstDevice.runCycle();
  await secondDevice.runCycle();

  expect(secondDevice.missions.listRecords()).toHaveLength(1);
});

it('returns neither the records nor the attachments of another user', async () => {
  const { firstDevice } = await launchTwoDevices();
  await saveDeviceTrace(firstDevice, CHUNK_REF.recordId, createTracePointsFixture(3));
  await firstDevice.runCycle();
  const { apiClient, userId } = await createSignedInClient({ isAdmin: true });

  const page = await apiClient.callEndpoint(pullEndpoint, { operation: 'pull', userId, cursor: 0 });
  const download = await apiClient.callEndpoint(downloadEndpoint, { operation: 'download', userId, ...CHUNK_REF });

  expect([page.changes, download.body]).toEqual([[], null]);
});

it('keeps the first body of an attachment that is uploaded twice', async () => {
  const { apiClient, userId } = await createSignedInClient();
  const bodies = [2, 3].map((pointCount) => serializeTracePoints(createTracePointsFixture(pointCount)));

  for (const body of bodies)
    await apiClient.callEndpoint(uploadEndpoint, { operation: 'upload', userId, ...CHUNK_REF, body });

  expect(await apiClient.callEndpoint(downloadEndpoint, { operation: 'download', userId, ...CHUNK_REF })).toEqual({
    body: bodies[0],
  });
});

it('rejects an attachment that is not a trace chunk', async () => {
  const { apiClient, userId } = await createSignedInClient();

  const upload = apiClient.callEndpoint(uploadEndpoint, { operation: 'upload', userId, ...CHUNK_REF, body: 'text' });

  await expect(upload).rejects.toMatchObject({ code: 'invalidRequest' });
});
