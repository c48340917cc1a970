import { useStore } from 'zustand';

import { isMissionEditable } from '../../domain/mission/missionStatus';
import type { MissionPlan } from '../../domain/plan/missionPlan';
import type { WeatherSet } from '../../domain/weather/weatherSet';
import { useUserScope } from '../../hooks/useUserScope';
import { useWeatherSet } from '../records';
import { getWeatherStore } from './weatherStore';

export interface MissionWeather {
  readonly weatherSet: WeatherSet;
  /** False for a download that waits for Apply. */
  readonly isApplied: boolean;
}

/** Returns the mission's newest weather. A flown or archived mission keeps the weather that it was planned with. */
export function useMissionWeather({ mission, weather: appliedSet }: MissionPlan): MissionWeather | null {
  const download = useStore(getWeatherStore(useUserScope()), ({ value }) => value.downloadByMissionId[mission.id]);
  const isPending = download && isMissionEditable(mission) && download.weatherSetId !== mission.appliedWeatherSetId;
  const { weatherSet: pendingSet } = useWeatherSet(isPending ? download.weatherSetId : null);

  // Another device can have applied a later download.
  if (pendingSet && (!appliedSet || pendingSet.fetchedAt >= appliedSet.fetchedAt))
    return { weatherSet: pendingSet, isApplied: false };
  return appliedSet && { weatherSet: appliedSet, isApplied: true };
}
