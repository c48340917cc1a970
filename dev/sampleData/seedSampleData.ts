import type { Mission } from '../../src/domain/mission/mission';
import { createSyncedRecord, type StoredRecord } from '../../src/domain/sync/storedRecord';
import { getPreferencesStore } from '../../src/features/preferences';
import { getAircraftStore, getMissionStore, getTraceStore, type RecordStore } from '../../src/features/records';
import { getTracePointsPath, serializeTracePoints } from '../../src/formats/trace/tracePointsFile';
import type { UserScope } from '../../src/services/UserScope';
import { fetchSampleRegions, installSamplePacks } from '../packs/installSamplePacks';
import { buildSampleMission } from './buildSampleMission';
import { buildSampleTrace } from './buildSampleTrace';
import { COLORADO_MISSIONS } from './coloradoMissions';
import { createSampleAircraft } from './sampleAircraft';
import { TRAINING_MISSIONS } from './trainingMissions';

/** Revision 0 and not dirty: a sample is pushed only once edited, and a synced edit replaces it without a conflict. */
function createSampleEntry<Item extends { readonly id: string }>(record: Item): [string, StoredRecord<Item>] {
  return [record.id, createSyncedRecord({ revision: 0, record })];
}

async function putMissingRecords<Item extends { readonly id: string }>(
  store: RecordStore<Item>,
  records: readonly Item[],
): Promise<void> {
  await store.loadRecords();
  const { storedRecords } = store.getState();
  await store.putStoredRecords(records.filter(({ id }) => !storedRecords.has(id)).map(createSampleEntry));
}

async function seedTrace(scope: UserScope, mission: Mission): Promise<void> {
  if (mission.status !== 'flown' || !mission.aircraftSnapshot) return;
  const { trace, points } = buildSampleTrace(mission, mission.aircraftSnapshot);
  await scope.services.fileStore.writeFile(getTracePointsPath(scope.directory, trace.id), serializeTracePoints(points));
  await putMissingRecords(getTraceStore(scope), [trace]);
}

/** Installs the sample packs, aircraft, missions and trace, unless this device already has them for the user. */
export async function seedSampleData(scope: UserScope): Promise<void> {
  const { userId, services } = scope;
  const markerPath = `${scope.directory}/sample-data-seeded`;
  if ((await services.fileStore.getFileSize(markerPath)) !== null) return;

  await getPreferencesStore(scope).updateValue((preferences) => ({ ...preferences, hasAcceptedPlanningNotice: true }));
  const regions = await fetchSampleRegions(scope);
  await installSamplePacks(scope, regions);

  let idCount = 0;
  const context = { userId, nowMs: services.clock.getEpochMs(), createId: () => `sample-${++idCount}` };
  const samples = regions.some(({ id }) => id === 'colorado') ? COLORADO_MISSIONS : TRAINING_MISSIONS;
  const missions = samples.map((sample) => buildSampleMission(sample, context));
  await putMissingRecords(getAircraftStore(scope), createSampleAircraft(userId));
  await putMissingRecords(getMissionStore(scope), missions);
  for (const mission of missions) await seedTrace(scope, mission);
  await services.fileStore.writeFile(markerPath, '');
}
