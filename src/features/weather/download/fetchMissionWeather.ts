import { weatherEndpoint, type WeatherRequest, type WeatherResponse } from '../../../contract/weatherEndpoint';
import { getTypeModel } from '../../../domain/aircraft/typeModels';
import { applyMissionEdit, isMissionEditable } from '../../../domain/mission/missionStatus';
import { computeMissionPlan } from '../../../domain/plan/computeMissionPlan';
import {
  createWeatherQuery,
  findQueryProblem,
  type QueryProblem,
  type WeatherQuery,
} from '../../../domain/weather/weatherQuery';
import { getIsoTime } from '../../../services/clock/Clock';
import type { UserScope } from '../../../services/UserScope';
import { getAircraftStore, getMissionStore, saveWeatherSet } from '../../records';
import { getWeatherStore, selectProvider } from '../weatherStore';

/** A failure that repeating the request would not resolve. */
export type DownloadProblem = QueryProblem | 'noProvider' | 'notSaved';

/** Every response carries the provider list, which is stored. */
export async function callWeatherEndpoint(
  scope: UserScope,
  request: WeatherRequest,
  signal: AbortSignal,
): Promise<WeatherResponse> {
  const response = await scope.services.apiClient.callEndpoint(weatherEndpoint, request, { signal });
  void getWeatherStore(scope).updateValue((state) => ({ ...state, providers: response.providers }));
  return response;
}

/** Reads the mission as it is now, so that a queued download follows the edits made since. */
function createMissionQuery(scope: UserScope, missionId: string): WeatherQuery | null {
  const mission = getMissionStore(scope).getRecord(missionId);
  const aircraft = mission && getAircraftStore(scope).getRecord(mission.aircraftId);
  if (!mission || !aircraft || !isMissionEditable(mission)) return null;
  const typeModel = getTypeModel(aircraft.typeModelId);
  return createWeatherQuery(computeMissionPlan({ mission, aircraft, typeModel, weather: null, terrain: null }));
}

/** A draft takes the forecast at once. A planned mission waits for Apply. */
function recordDownload(scope: UserScope, missionId: string, weatherSetId: string): void {
  const mission = getMissionStore(scope).getRecord(missionId);
  if (!mission) return;

  if (mission.status === 'draft') {
    const updatedAt = getIsoTime(scope.services.clock);
    void getMissionStore(scope).saveRecord(
      applyMissionEdit(mission, () => ({ ...mission, appliedWeatherSetId: weatherSetId }), updatedAt),
    );
  }
  const download = { weatherSetId, previousWeatherSetId: mission.appliedWeatherSetId };
  void getWeatherStore(scope).updateValue((state) => ({
    ...state,
    downloadByMissionId: { ...state.downloadByMissionId, [missionId]: download },
  }));
}

/** Rejects with an `ApiError`. It does nothing for a mission that is deleted, is not editable or has no legs. */
export async function fetchMissionWeather(
  scope: UserScope,
  missionId: string,
  signal: AbortSignal,
): Promise<DownloadProblem | null> {
  const query = createMissionQuery(scope, missionId);
  if (!query) return null;

  const store = getWeatherStore(scope);
  if (!selectProvider(store.getState().value)) await callWeatherEndpoint(scope, { download: null }, signal);
  const provider = selectProvider(store.getState().value);
  if (!provider) return 'noProvider';
  const problem = findQueryProblem(query, provider, scope.services.clock.getEpochMs());
  if (problem) return problem;

  const { weatherSet } = await callWeatherEndpoint(
    scope,
    { download: { ...query, missionId, provider: provider.id } },
    signal,
  );
  if (!weatherSet) return 'noProvider';
  try {
    await saveWeatherSet(scope, weatherSet);
  } catch {
    return 'notSaved';
  }
  if (!signal.aborted) recordDownload(scope, missionId, weatherSet.id);
  return null;
}
