import { createSyncedRecord, type StoredRecord } from '../../src/domain/sync/storedRecord';
import { getPreferencesStore } from '../../src/features/preferences';
import { getAircraftStore, getMissionStore } from '../../src/features/records';
import type { UserScope } from '../../src/services/UserScope';
import { fetchSampleRegions, installSamplePacks } from '../packs/installSamplePacks';
import { buildSampleMission } from './buildSampleMission';
import { COLORADO_MISSIONS } from './coloradoMissions';
import { createSampleAircraft } from './sampleAircraft';
import { TRAINING_MISSIONS } from './trainingMissions';

/** Revision 0 and not dirty: a sample is pushed only once edited, and a synced edit replaces it without a conflict. */
function createSampleEntry<Item extends { readonly id: string }>(record: Item): [string, StoredRecord<Item>] {
  return [record.id, createSyncedRecord({ revision: 0, record })];
}

/** Installs the sample packs, aircraft and missions, unless this device already has them for the user. */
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
  const [aircraftStore, missionStore] = [getAircraftStore(scope), getMissionStore(scope)];
  await Promise.all([aircraftStore.loadRecords(), missionStore.loadRecords()]);

  const storedIds = new Set([
    ...aircraftStore.getState().storedRecords.keys(),
    ...missionStore.getState().storedRecords.keys(),
  ]);
  const isMissing = ({ id }: { readonly id: string }): boolean => !storedIds.has(id);
  await aircraftStore.putStoredRecords(createSampleAircraft(userId).filter(isMissing).map(createSampleEntry));
  await missionStore.putStoredRecords(missions.filter(isMissing).map(createSampleEntry));
  await services.fileStore.writeFile(markerPath, '');
}
