import { isMissionEditable } from '../../../domain/mission/missionStatus';
import { isWeatherStale } from '../../../domain/weather/weatherSet';
import type { UserScope } from '../../../services/UserScope';
import { deleteWeatherSet, getMissionStore, listWeatherSetIds, loadWeatherSet } from '../../records';
import { getWeatherStore } from '../weatherStore';

function listReferencedIds(scope: UserScope): Set<string | null | undefined> {
  const { downloadByMissionId } = getWeatherStore(scope).getState().value;
  return new Set(
    [...getMissionStore(scope).getState().storedRecords.values()].flatMap(({ record, conflictCopy }) => {
      const download = record && isMissionEditable(record) ? downloadByMissionId[record.id] : undefined;
      return [
        record?.appliedWeatherSetId,
        conflictCopy?.record?.appliedWeatherSetId,
        download?.weatherSetId,
        download?.previousWeatherSetId,
      ];
    }),
  );
}

/**
 * Deletes the stale sets that nothing refers to. Call it only at launch, when there is no undo history. The set of a
 * mission that is unknown here is kept: that mission's file may be unreadable, or sync may be about to write it.
 */
export async function pruneWeatherSets(scope: UserScope): Promise<void> {
  await getWeatherStore(scope).waitUntilLoaded();
  const storedIds = await listWeatherSetIds(scope);
  const referencedIds = listReferencedIds(scope);
  for (const id of storedIds.filter((storedId) => !referencedIds.has(storedId))) {
    const weatherSet = await loadWeatherSet(scope, id);
    if (!weatherSet || !isWeatherStale(weatherSet, scope.services.clock.getEpochMs())) continue;
    const isMissionKnown = getMissionStore(scope).getState().storedRecords.has(weatherSet.missionId);
    if (isMissionKnown && !listReferencedIds(scope).has(id)) await deleteWeatherSet(scope, id);
  }
}
