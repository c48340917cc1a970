import { screen, waitFor } from '@testing-library/react-native';

import { verifySignInCodeEndpoint } from '../../../src/contract/accountEndpoints';
import { createSessionStore } from '../../../src/features/account/createSessionStore';
import { stopRecording } from '../../../src/features/flight/recording/recordingActions';
import { getLiveTraceStore } from '../../../src/features/flight/recording/recordingStore';
import { restoreFlight } from '../../../src/features/flight/state/flightLifecycle';
import { getPackLibrary } from '../../../src/features/packs/library/packLibrary';
import { getPreferencesStore } from '../../../src/features/preferences';
import { getMissionStore, getStorageHealthStore, getTraceStore, loadWeatherSet } from '../../../src/features/records';
import { listRecordStores } from '../../../src/features/records/recordStores';
import { startSync } from '../../../src/features/sync/startSync';
import { getSyncProgressStore, getSyncStatusStore } from '../../../src/features/sync/syncStatusStore';
import { createUserScope, type UserScope } from '../../../src/services/UserScope';
import { createSubscriptionFixture } from '../../services/FakeSubscriptionService';
import { SnapshotFileStore } from '../../services/SnapshotFileStore';
import type { FakeServices } from '../createFakeServices';
import { launchApp, pressButton, pressControl } from '../jest/renderApp';
import {
  createServicesWithFiles,
  type FilesByPath,
  readDeviceFiles,
  serveFirestoreDocuments,
  STORED_USER_ID,
} from './storedFormatFixtures';

const DEVICE_FILES = readDeviceFiles();
const TRACE_POINTS_PATH = `users/${STORED_USER_ID}/tracePoints/trace-1.csv`;
const SYNCED_RECORD_IDS = ['aircraft-1', 'point-1', 'mission-1', 'trace-1'];

/** Reads the files as a launch does, without rendering. */
async function loadScope(services: FakeServices) {
  const scope = createUserScope(STORED_USER_ID, services);
  await Promise.all(listRecordStores(scope).map((store) => store.loadRecords()));
  await Promise.all([getPreferencesStore, getSyncProgressStore].map((getStore) => getStore(scope).waitUntilLoaded()));
  await Promise.all([restoreFlight(scope), getPackLibrary(scope).loading, loadWeatherSet(scope, 'weather-1')]);
  return scope;
}

async function runSyncCycle(scope: UserScope) {
  serveFirestoreDocuments(scope.services as FakeServices);
  const stopSync = startSync(scope, () => true);
  await getSyncStatusStore(scope).getState().runCycleNow?.();
  stopSync();
}

function listRecordIds(scope: UserScope) {
  return listRecordStores(scope).flatMap((store) => store.listRecords().map(({ id }) => id));
}

/** Runs `operation`, and relaunches once from each state in which a kill could have left the files. */
async function relaunchAtEveryWriteStep(operation: (scope: UserScope) => Promise<unknown>, files = DEVICE_FILES) {
  const fileStore = new SnapshotFileStore();
  await operation(await loadScope(createServicesWithFiles(files, fileStore)));
  expect(fileStore.snapshots.length).toBeGreaterThan(1);
  return Promise.all(fileStore.snapshots.map((snapshot) => loadScope(createServicesWithFiles(snapshot))));
}

/** Truncates the newest file whose path contains `pathPart` to half its length. */
function damageFile(pathPart: string, intactFiles: FilesByPath = DEVICE_FILES) {
  const path = [...intactFiles.keys()].sort().findLast((filePath) => filePath.includes(pathPart));
  const bytes = intactFiles.get(path);
  return { path, files: new Map(intactFiles).set(path, bytes.slice(0, bytes.length / 2)) };
}

beforeEach(() => jest.useFakeTimers());

describe('a kill at any write step', () => {
  it('leaves an edited mission with its previous or its new name', async () => {
    const scopes = await relaunchAtEveryWriteStep((scope) =>
      getMissionStore(scope).saveRecord({ ...getMissionStore(scope).getRecord('mission-1'), name: 'Renamed' }),
    );

    const names = scopes.map((scope) => getMissionStore(scope).getRecord('mission-1')?.name);
    expect(new Set(names)).toEqual(new Set(['Islet search', 'Renamed']));
  });

  it('loses no point of a trace that is being stopped', async () => {
    for (const scope of await relaunchAtEveryWriteStep(stopRecording)) {
      await stopRecording(scope);

      expect(getTraceStore(scope).getRecord('trace-2')?.pointCount).toBe(5);
    }
  });

  it('lets the next cycle complete the first pull', async () => {
    for (const scope of await relaunchAtEveryWriteStep(runSyncCycle, new Map())) {
      await runSyncCycle(scope);

      expect(listRecordIds(scope)).toEqual(SYNCED_RECORD_IDS);
      expect(await loadWeatherSet(scope, 'weather-1')).not.toBeNull();
      expect(await scope.services.fileStore.readBytes(TRACE_POINTS_PATH)).toEqual(DEVICE_FILES.get(TRACE_POINTS_PATH));
    }
  });

  it('leaves a pack that is being deleted intact or absent', async () => {
    const scopes = await relaunchAtEveryWriteStep((scope) =>
      getPackLibrary(scope).uninstallPack(getPackLibrary(scope).store.getState().installedPacks[0].pack),
    );

    expect(scopes.flatMap((scope) => getPackLibrary(scope).store.getState().damagedPacks)).toEqual([]);
  });
});

// The smallest files of a stop take about 40 bytes, and the trace record about 370.
describe.each([0, 100, 300])('stopping a trace with %d free bytes', (freeBytes) => {
  async function stopOnFullDisk() {
    const services = createServicesWithFiles(DEVICE_FILES);
    const scope = await loadScope(services);
    const { fileStore } = services;
    fileStore.capacityBytes = [...fileStore.files.values()].reduce((total, bytes) => total + bytes.length, freeBytes);
    await stopRecording(scope);
    return { scope, files: fileStore.files };
  }

  it('reports the failed write', async () => {
    const { scope } = await stopOnFullDisk();

    expect(getLiveTraceStore(scope).getState().isWriteFailing).toBe(true);
  });

  it('succeeds after a relaunch with free space', async () => {
    const scope = await loadScope(createServicesWithFiles((await stopOnFullDisk()).files));

    await stopRecording(scope);

    expect(getTraceStore(scope).getRecord('trace-2')?.pointCount).toBe(5);
  });
});

describe.each([
  'aircraft/aircraft-1.',
  'missions/mission-1.',
  'userPoints/point-1.',
  'traces/trace-1.',
  'weatherSets/weather-1.',
  'state/preferences.',
  'state/flight.',
  'state/recording.',
  'state/sync.',
  'packs/installed/',
])('a damaged file %s*', (pathPart) => {
  const { path, files } = damageFile(pathPart);

  it('is reported', async () => {
    const scope = await loadScope(createServicesWithFiles(files));

    expect(getStorageHealthStore(scope).getState().fileProblems).toEqual([{ path, reason: 'unreadable' }]);
  });

  it('causes no file to be deleted or changed at launch', async () => {
    const services = createServicesWithFiles(files);

    await loadScope(services);

    for (const [filePath, bytes] of files) expect(services.fileStore.files.get(filePath)?.join()).toBe(bytes.join());
  });

  it('loses no synced record, weather set or running trace', async () => {
    const scope = await loadScope(createServicesWithFiles(files));

    await runSyncCycle(scope);
    await stopRecording(scope);

    expect(listRecordIds(scope)).toEqual(expect.arrayContaining([...SYNCED_RECORD_IDS, 'trace-2']));
    expect(await loadWeatherSet(scope, 'weather-1')).not.toBeNull();
  });
});

describe('damage to another kind of file', () => {
  it.each(['map', 'elevation', 'navdb'])('marks only the %s pack as damaged', async (kind) => {
    const scope = await loadScope(createServicesWithFiles(damageFile(`packs/files/islet/${kind}/`).files));

    expect(getPackLibrary(scope).store.getState().damagedPacks).toMatchObject([{ pack: { kind } }]);
  });

  it('rewrites the pointer to the open trace', async () => {
    const services = createServicesWithFiles(damageFile('openTrace.txt').files);

    await loadScope(services);

    expect(await services.fileStore.readText('openTrace.txt')).toMatch(/trace-2\.csv$/);
  });

  it('keeps a user who has just signed in signed in', async () => {
    const services = createServicesWithFiles(new Map());
    const signInResult = { userId: STORED_USER_ID, customToken: '', subscription: createSubscriptionFixture('active') };
    services.apiClient.setHandler(verifySignInCodeEndpoint, () => signInResult);
    await createSessionStore(services).getState().actions.signIn('pilot@example.com', '123456');
    const store = createSessionStore(createServicesWithFiles(damageFile('session/', services.fileStore.files).files));

    await store.getState().actions.loadSession();

    expect(store.getState().session?.userId).toBe(STORED_USER_ID);
  });

  it('tells the user about missing trace points and downloads them again', async () => {
    const services = createServicesWithFiles(damageFile(TRACE_POINTS_PATH).files);
    serveFirestoreDocuments(services);
    await launchApp(services);

    for (const label of ['Flight menu', 'Back to planning']) await pressButton(label);
    await pressControl('tab', 'Traces');

    expect(await screen.findByText('A saved file is damaged')).toBeOnTheScreen();
    const { files } = services.fileStore;
    await waitFor(() => expect(files.get(TRACE_POINTS_PATH)?.length).toBe(DEVICE_FILES.get(TRACE_POINTS_PATH)?.length));
  });
});
