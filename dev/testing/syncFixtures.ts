import { randomUUID } from 'node:crypto';

import { runSyncOperation } from '../../server/sync/runSyncOperation';
import type { ApiClient } from '../../src/api/ApiClient';
import { aircraftFormat, missionFormat, traceFormat, userPointFormat } from '../../src/contract/recordFormats';
import { type Mutation, syncEndpoint } from '../../src/contract/syncEndpoint';
import type { Aircraft } from '../../src/domain/aircraft/aircraft';
import type { Mission } from '../../src/domain/mission/mission';
import type { Trace, TracePoint } from '../../src/domain/traces/trace';
import type { UserPoint } from '../../src/domain/userPoints/userPoint';
import type { WeatherSet } from '../../src/domain/weather/weatherSet';
import { createRecordStore, type RecordStore } from '../../src/features/records/createRecordStore';
import { createPuller } from '../../src/features/sync/engine/createPuller';
import { createTraceAttachments } from '../../src/features/sync/engine/createTraceAttachments';
import { createWeatherAttachments } from '../../src/features/sync/engine/createWeatherAttachments';
import { pushRecords } from '../../src/features/sync/engine/pushRecords';
import type { PushFailure, SkippedChange } from '../../src/features/sync/engine/syncContext';
import { getTracePointsPath, parseTracePoints, serializeTracePoints } from '../../src/formats/trace/tracePointsFile';
import type { AppServices } from '../../src/services/AppServices';
import { createUserScope } from '../../src/services/UserScope';
import { FakeApiClient } from '../services/FakeApiClient';
import { MemoryFileStore } from '../services/MemoryFileStore';
import { MemorySyncRepository } from '../services/MemorySyncRepository';
import { createUserPointFixture } from './userPointFixtures';

/** What survives a restart of a device. */
export interface DeviceStorage {
  readonly fileStore: MemoryFileStore;
  readonly weatherSets: Map<string, WeatherSet>;
  cursor: number;
}

/** The app's record stores and sync engine, without React or timers. */
export interface SyncDevice {
  readonly userId: string;
  readonly directory: string;
  readonly storage: DeviceStorage;
  readonly aircraft: RecordStore<Aircraft>;
  readonly userPoints: RecordStore<UserPoint>;
  readonly missions: RecordStore<Mission>;
  readonly traces: RecordStore<Trace>;
  pushRecords(): Promise<PushFailure[]>;
  pullChanges(): Promise<SkippedChange[]>;
  runCycle(): Promise<void>;
}

/** Serves `sync` on `apiClient` with the server's own logic. */
export function createMemorySyncServer(apiClient = new FakeApiClient()): {
  apiClient: FakeApiClient;
  repository: MemorySyncRepository;
} {
  const repository = new MemorySyncRepository();
  apiClient.setHandler(syncEndpoint, (request) => runSyncOperation(repository, request));
  return { apiClient, repository };
}

export async function launchSyncDevice(
  apiClient: ApiClient,
  options: { userId?: string; storage?: DeviceStorage } = {},
): Promise<SyncDevice> {
  const { userId = 'user-1', storage = { fileStore: new MemoryFileStore(), weatherSets: new Map(), cursor: 0 } } =
    options;
  // A record store uses no service but the file store.
  const services: Partial<AppServices> = { fileStore: storage.fileStore };
  const scope = createUserScope(userId, services as AppServices);
  const stores = {
    aircraft: createRecordStore(scope, aircraftFormat),
    userPoints: createRecordStore(scope, userPointFormat),
    missions: createRecordStore(scope, missionFormat),
    traces: createRecordStore(scope, traceFormat),
  };
  await Promise.all(Object.values(stores).map((store) => store.loadRecords()));

  const weatherAttachments = createWeatherAttachments({
    loadWeatherSet: async (id) => storage.weatherSets.get(id) ?? null,
    saveWeatherSet: async (weatherSet) => void storage.weatherSets.set(weatherSet.id, weatherSet),
  });
  const collections = {
    aircraft: { store: stores.aircraft },
    userPoints: { store: stores.userPoints },
    missions: { store: stores.missions, attachments: weatherAttachments },
    traces: { store: stores.traces, attachments: createTraceAttachments(storage.fileStore, scope.directory) },
  };
  const context = { userId, apiClient, collections, createId: () => randomUUID() };
  const pullChanges = createPuller(context, {
    loadCursor: async () => storage.cursor,
    async saveCursor(cursor) {
      storage.cursor = cursor;
    },
  });

  async function runCycle(): Promise<void> {
    await pushRecords(context);
    await pullChanges();
  }

  return {
    ...stores,
    userId,
    directory: scope.directory,
    storage,
    pushRecords: () => pushRecords(context),
    pullChanges,
    runCycle,
  };
}

export async function saveDeviceTrace(device: SyncDevice, id: string, points: readonly TracePoint[]): Promise<void> {
  await device.storage.fileStore.writeFile(getTracePointsPath(device.directory, id), serializeTracePoints(points));
  await device.traces.saveRecord({
    id,
    userId: device.userId,
    missionId: null,
    missionName: null,
    startedAt: '2027-01-10T09:00:00.000Z',
    endedAt: '2027-01-10T17:00:00.000Z',
    pointCount: points.length,
    distanceNm: 100,
    maxAltFt: null,
  });
}

export async function readDeviceTracePoints(device: SyncDevice, id: string): Promise<TracePoint[]> {
  return parseTracePoints(await device.storage.fileStore.readText(getTracePointsPath(device.directory, id)));
}

/** The first push of a user point. */
export function createMutationFixture(userId: string, overrides: Partial<UserPoint> = {}): Mutation {
  const userPoint = createUserPointFixture({ userId, ...overrides });
  return {
    kind: 'userPoints',
    recordId: userPoint.id,
    mutationId: randomUUID(),
    baseRevision: 0,
    formatVersion: userPointFormat.formatVersion,
    body: JSON.stringify(userPoint),
  };
}
