import { screen, waitFor } from '@testing-library/react-native';

import { getFlightSettingsStore } from '../../../src/features/flight/state/flightSettingsStore';
import { getFlightStore } from '../../../src/features/flight/state/flightStore';
import { getPackLibrary } from '../../../src/features/packs/library/packLibrary';
import {
  getAircraftStore,
  getMissionStore,
  getStorageHealthStore,
  getTraceStore,
  getUserPointStore,
  loadWeatherSet,
} from '../../../src/features/records';
import { createUserScope } from '../../../src/services/UserScope';
import { createFakeServices } from '../createFakeServices';
import { launchApp, openMission, pressButton, pressControl } from '../jest/renderApp';
import { launchSyncDevice, readDeviceTracePoints } from '../syncFixtures';
import {
  createServicesWithFiles,
  readDeviceFiles,
  serveFirestoreDocuments,
  STORED_USER_ID,
} from './storedFormatFixtures';

const ISLET = { lat: 44.2, lon: -35.3 };
const ISLET_BOUNDS = { west: -35.4, south: 44.1, east: -35.2, north: 44.3 };

function createStoredScope() {
  return createUserScope(STORED_USER_ID, createServicesWithFiles());
}

async function openStoredPacks() {
  const library = getPackLibrary(createStoredScope());
  await library.loading;
  return library.store.getState();
}

function listStateNames(paths: Iterable<string>) {
  return new Set([...paths].flatMap((path) => /\/state\/(\w+)\./.exec(path)?.[1] ?? []));
}

beforeEach(() => jest.useFakeTimers());

describe('the device files of version 1.0.0', () => {
  it.each([
    ['an aircraft', getAircraftStore, 'aircraft-1', { record: { registration: 'N225HL' } }],
    ['a mission', getMissionStore, 'mission-1', { record: { name: 'Islet search' }, baseRevision: 1 }],
    ['a user point', getUserPointStore, 'point-1', { record: { name: 'Hütte' } }],
    ['a tombstone', getUserPointStore, 'point-2', { record: null, baseRevision: 2 }],
    ['a conflict', getUserPointStore, 'point-3', { conflictCopy: { record: { name: 'North ridge' } } }],
    ['a trace', getTraceStore, 'trace-1', { record: { pointCount: 5 } }],
  ])('contain %s that this version reads', async (_kind, getStore, id, expectedFields) => {
    const store = getStore(createStoredScope());

    await store.loadRecords();

    expect(store.getState().storedRecords.get(id)).toMatchObject(expectedFields);
  });

  it('contain a weather set with a report of each type', async () => {
    const weatherSet = await loadWeatherSet(createStoredScope(), 'weather-1');

    expect(weatherSet?.reports).toHaveLength(3);
  });

  it('contain a navdb pack with working indexes', async () => {
    const { navdb } = await openStoredPacks();

    expect(navdb.searchPoints('ilet', { near: null, limit: 5 })).toMatchObject([{ name: 'Îlet Airport' }]);
    expect(navdb.findNearestSites(ISLET, { limit: 5 })).toMatchObject([{ ident: 'XISL' }]);
    expect(navdb.findAirspacesInBox(ISLET_BOUNDS)).toMatchObject([{ name: 'R-1' }]);
    expect(navdb.findObstaclesInBox(ISLET_BOUNDS)).toMatchObject([{ heightAglFt: 500 }]);
    expect(navdb.findAirwaySegments('V1')).toMatchObject([{ meaFt: 9000 }]);
  });

  it('contain an elevation pack with its samples', async () => {
    const { elevationReader } = await openStoredPacks();

    const sampler = await elevationReader.loadSampler([ISLET]);

    expect(sampler.getElevationM(ISLET)).toBe(250);
  });

  it('contain a map pack with a WebP tile', async () => {
    const { tileSources } = await openStoredPacks();

    const tile = await tileSources[0].readTile(0, 0, 0);

    expect(Buffer.from(tile).toString('latin1', 8, 12)).toBe('WEBP');
  });

  it('launch signed in, into the flight and its recording', async () => {
    const { scope, services } = await launchApp(createServicesWithFiles());

    expect(await screen.findByRole('button', { name: 'Stop trace' })).toBeOnTheScreen();
    expect(getFlightStore(scope).getState().value.mission?.name).toBe('Islet search');
    expect(getFlightSettingsStore(scope).getState().value.orientation).toBe('northUp');
    expect(await services.traceRecording.writer.closeTrace()).toHaveLength(5);
  });

  it('have every state file read by its screen with no problem', async () => {
    const services = createServicesWithFiles();
    const readText = jest.spyOn(services.fileStore, 'readText');
    const { scope } = await launchApp(services);

    for (const label of ['Flight menu', 'Back to planning']) await pressButton(label);
    await openMission({ name: 'Islet search' }, 'Documents');
    for (const label of ['Mission options', 'Export to FMS']) await pressButton(label);
    await pressControl('tab', 'Settings');

    const expectedNames = listStateNames(readDeviceFiles().keys());
    await waitFor(() => expect(listStateNames(readText.mock.calls.flat())).toEqual(expectedNames));
    expect(getStorageHealthStore(scope).getState().fileProblems).toEqual([]);
  });
});

describe('the Firestore documents of version 1.0.0', () => {
  it('give a new device every record and attachment', async () => {
    const services = createFakeServices();
    serveFirestoreDocuments(services);
    const device = await launchSyncDevice(services.apiClient, { userId: STORED_USER_ID });

    expect(await device.pullChanges()).toEqual([]);

    const stores = [device.aircraft, device.missions, device.userPoints, device.traces];
    const recordIds = stores.flatMap((store) => store.listRecords().map(({ id }) => id));
    expect(recordIds).toEqual(['aircraft-1', 'mission-1', 'point-1', 'trace-1']);
    expect([...device.storage.weatherSets.keys()]).toEqual(['weather-1']);
    expect(await readDeviceTracePoints(device, 'trace-1')).toHaveLength(5);
  });
});
