import { expect, it } from 'vitest';

import { FakeClock } from '../../../../dev/services/FakeClock';
import { createAircraftFixture } from '../../../../dev/testing/aircraftFixtures';
import { createMissionFixture } from '../../../../dev/testing/missionFixtures';
import { createMemorySyncServer, launchSyncDevice, type SyncDevice } from '../../../../dev/testing/syncFixtures';
import { runWithPlanInvalidation } from './runWithPlanInvalidation';

const aircraft = createAircraftFixture();
const heavierAircraft = { ...aircraft, emptyWeightKg: aircraft.emptyWeightKg + 200 };
const plannedMission = createMissionFixture({ aircraftId: aircraft.id, status: 'planned' });

async function syncInOrder(devices: readonly SyncDevice[]): Promise<void> {
  for (const device of devices) await runWithPlanInvalidation({ ...device, clock: new FakeClock() }, device.runCycle);
}

async function launchDevices() {
  const { apiClient } = createMemorySyncServer();
  const devices = { engineer: await launchSyncDevice(apiClient), pilot: await launchSyncDevice(apiClient) };
  await devices.engineer.aircraft.saveRecord(aircraft);
  await syncInOrder([devices.engineer, devices.pilot]);
  return devices;
}

it.each(['engineer', 'pilot'] as const)(
  'returns a mission to draft when its aircraft changed concurrently and the %s syncs first',
  async (firstDeviceName) => {
    const devices = await launchDevices();
    await devices.engineer.aircraft.saveRecord(heavierAircraft);
    await devices.pilot.missions.saveRecord(plannedMission);

    await syncInOrder([devices[firstDeviceName], devices.engineer, devices.pilot]);

    expect(devices.pilot.missions.getRecord(plannedMission.id)?.status).toBe('draft');
  },
);

it('keeps a mission planned when it was planned again with the changed aircraft', async () => {
  const { engineer, pilot } = await launchDevices();
  await pilot.missions.saveRecord(plannedMission);
  await syncInOrder([pilot, engineer]);
  await engineer.aircraft.saveRecord(heavierAircraft);
  await engineer.missions.saveRecord({ ...plannedMission, updatedAt: '2027-01-10T09:00:00.000Z' });

  await syncInOrder([engineer, pilot]);

  expect(pilot.missions.getRecord(plannedMission.id)?.status).toBe('planned');
});
