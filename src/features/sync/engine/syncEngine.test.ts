import { describe, expect, it } from 'vitest';

import { createAircraftFixture } from '../../../../dev/testing/aircraftFixtures';
import { createMissionFixture } from '../../../../dev/testing/missionFixtures';
import {
  createMemorySyncServer,
  launchSyncDevice,
  readDeviceTracePoints,
  saveDeviceTrace,
} from '../../../../dev/testing/syncFixtures';
import { createTracePointsFixture } from '../../../../dev/testing/traceFixtures';
import { createUserPointFixture } from '../../../../dev/testing/userPointFixtures';
import { createWeatherSetFixture } from '../../../../dev/testing/weatherFixtures';
import { runSyncOperation } from '../../../../server/sync/runSyncOperation';
import type { ApiClient } from '../../../api/ApiClient';
import { ApiError } from '../../../api/ApiError';
import { syncEndpoint } from '../../../contract/syncEndpoint';
import { keepOneCopy } from '../conflicts/conflictChoices';

const mission = createMissionFixture();

async function createSyncedDevices() {
  const server = createMemorySyncServer();
  const planner = await launchSyncDevice(server.apiClient);
  const pilot = await launchSyncDevice(server.apiClient);
  await planner.missions.saveRecord(mission);
  await planner.runCycle();
  await pilot.runCycle();
  return { ...server, planner, pilot };
}

async function editOnBothDevices(plannerName: string | null, pilotName: string | null) {
  const devices = await createSyncedDevices();
  for (const [device, name] of [
    [devices.planner, plannerName],
    [devices.pilot, pilotName],
  ] as const) {
    await (name === null ? device.missions.deleteRecord(mission.id) : device.missions.saveRecord({ ...mission, name }));
    await device.runCycle();
  }
  return devices;
}

function createReplyDroppingClient(apiClient: ApiClient): ApiClient {
  return {
    async callEndpoint(endpoint, request) {
      await apiClient.callEndpoint(endpoint, request);
      throw new ApiError('timeout', 'The reply was dropped');
    },
  };
}

describe('push and pull', () => {
  it('delivers a mission to a second device', async () => {
    const { pilot } = await createSyncedDevices();

    expect(pilot.missions.listRecords()).toEqual([{ ...mission, syncState: 'synced' }]);
  });

  it('transfers more records than fit one batch or page', async () => {
    const { planner, pilot } = await createSyncedDevices();
    await planner.userPoints.saveRecords(
      Array.from({ length: 450 }, (_, index) => createUserPointFixture({ id: `point-${index}` })),
    );

    await planner.runCycle();
    await pilot.runCycle();

    expect(pilot.userPoints.listRecords()).toHaveLength(450);
  });

  it('keeps a record dirty when it is edited during its push', async () => {
    const { apiClient, repository, planner } = await createSyncedDevices();
    await planner.missions.saveRecord({ ...mission, name: 'First' });
    apiClient.setHandler(syncEndpoint, async (request) => {
      await planner.missions.saveRecord({ ...mission, name: 'Second' });
      return runSyncOperation(repository, request);
    });

    await planner.pushRecords();

    expect(planner.missions.getRecord(mission.id)).toMatchObject({ name: 'Second', syncState: 'local' });
  });

  it('reports no conflict when a reply is lost and another device edits before the retry', async () => {
    const { apiClient, planner, pilot } = await createSyncedDevices();
    await planner.missions.saveRecord({ ...mission, name: 'Planner' });
    const interruptedPlanner = await launchSyncDevice(createReplyDroppingClient(apiClient), planner);
    await expect(interruptedPlanner.pushRecords()).rejects.toMatchObject({ code: 'timeout' });
    await pilot.runCycle();
    await pilot.missions.saveRecord({ ...mission, name: 'Pilot' });
    await pilot.runCycle();

    const restartedPlanner = await launchSyncDevice(apiClient, planner);
    await restartedPlanner.runCycle();

    expect(restartedPlanner.missions.getRecord(mission.id)).toMatchObject({ name: 'Pilot', syncState: 'synced' });
  });

  it.each([
    ['tooLarge', { name: 'x'.repeat(1_000_000) }],
    ['tooLarge', { name: 'ü'.repeat(500_000) }],
    ['invalid', { userId: 'another-user' }],
    ['attachmentUnavailable', { appliedWeatherSetId: 'missing-set' }],
  ])('pushes the other records when one fails as %s (case %#)', async (expectedReason, overrides) => {
    const { planner } = await createSyncedDevices();
    await planner.missions.saveRecords([
      createMissionFixture({ id: 'rejected', ...overrides }),
      createMissionFixture({ id: 'valid' }),
    ]);

    const failures = await planner.pushRecords();

    expect(failures).toEqual([{ kind: 'missions', recordId: 'rejected', reason: expectedReason }]);
    expect(planner.missions.getRecord('valid')).toMatchObject({ syncState: 'synced' });
  });

  it.each([
    ['unreadable', { formatVersion: 1, body: '{"id":' }],
    [
      'unreadable',
      { formatVersion: 1, body: JSON.stringify(createAircraftFixture({ id: 'skipped', typeModelId: 'future-type' })) },
    ],
    ['newerFormat', { formatVersion: 2, body: '{}' }],
  ])(
    'pulls the other records when one is %s, and reports it again after a restart (case %#)',
    async (expectedReason, content) => {
      const { apiClient, repository, planner, pilot } = await createSyncedDevices();
      repository.writeRecord({ kind: 'aircraft', recordId: 'skipped', revision: 1, mutationIds: [], ...content });
      await planner.userPoints.saveRecord(createUserPointFixture());
      await planner.runCycle();
      await pilot.runCycle();

      const restartedPilot = await launchSyncDevice(apiClient, pilot);

      expect(restartedPilot.userPoints.listRecords()).toHaveLength(1);
      expect(await restartedPilot.pullChanges()).toMatchObject([{ recordId: 'skipped', reason: expectedReason }]);
    },
  );
});

describe('conflicts', () => {
  it.each([
    ['Planner', 'Pilot'],
    [null, 'Pilot'],
    ['Planner', null],
  ])('keeps both copies when the names are %s and %s (null is a deletion)', async (plannerName, pilotName) => {
    const { pilot } = await editOnBothDevices(plannerName, pilotName);

    expect(pilot.missions.getState().storedRecords.get(mission.id)).toMatchObject({
      record: pilotName && { name: pilotName },
      conflictCopy: { record: plannerName && { name: plannerName } },
    });
  });

  it('reports no conflict for equal content with different edit times', async () => {
    const { planner, pilot } = await createSyncedDevices();
    await planner.missions.saveRecord({ ...mission, name: 'Same', updatedAt: '2027-01-10T09:00:00.000Z' });
    await pilot.missions.saveRecord({ ...mission, name: 'Same', updatedAt: '2027-01-10T10:00:00.000Z' });

    await planner.runCycle();
    await pilot.runCycle();

    expect(pilot.missions.getRecord(mission.id)).toMatchObject({ syncState: 'synced' });
  });

  it.each([
    ['local', 'Pilot'],
    ['remote', 'Planner'],
  ] as const)('gives both devices the %s copy once it is chosen', async (keptCopy, expectedName) => {
    const { planner, pilot } = await editOnBothDevices('Planner', 'Pilot');

    await keepOneCopy(pilot.missions, mission.id, keptCopy);
    await pilot.runCycle();
    await planner.runCycle();

    expect([planner, pilot].map(({ missions }) => missions.getRecord(mission.id)?.name)).toEqual([
      expectedName,
      expectedName,
    ]);
  });
});

describe('attachments', () => {
  it('delivers the applied weather set with its mission', async () => {
    const { planner, pilot } = await createSyncedDevices();
    const weatherSet = createWeatherSetFixture({ windDirDeg: 270, windKt: 25 });
    planner.storage.weatherSets.set(weatherSet.id, weatherSet);
    await planner.missions.saveRecord({ ...mission, appliedWeatherSetId: weatherSet.id });

    await planner.runCycle();
    await pilot.runCycle();

    expect(pilot.storage.weatherSets.get(weatherSet.id)).toEqual(weatherSet);
  });

  it('deletes the points of a deleted trace on the server and the other device', async () => {
    const { repository, planner, pilot } = await createSyncedDevices();
    await saveDeviceTrace(pilot, 'trace-1', createTracePointsFixture(2_000));
    await pilot.runCycle();
    await planner.runCycle();
    expect(repository.attachmentsByKey.size).toBe(2);

    await pilot.traces.deleteRecord('trace-1');
    await pilot.runCycle();
    await planner.runCycle();

    expect(repository.attachmentsByKey.size).toBe(0);
    await expect(readDeviceTracePoints(planner, 'trace-1')).rejects.toThrow('does not exist');
  });
});
