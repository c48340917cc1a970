import { useMemo } from 'react';

import { getTypeModel } from '../../domain/aircraft/typeModels';
import type { Mission } from '../../domain/mission/mission';
import { isMissionEditable } from '../../domain/mission/missionStatus';
import { computeMissionPlan } from '../../domain/plan/computeMissionPlan';
import type { MissionPlan } from '../../domain/plan/missionPlan';
import { createPlanWarnings } from '../../domain/plan/planWarning';
import type { WarningCause } from '../../domain/plan/warningCause';
import { findNavdbWarnings } from '../../domain/plan/warnings/findNavdbWarnings';
import { MS_PER_MINUTE } from '../../domain/units/conversionFactors';
import { findWeatherWarnings } from '../../domain/weather/findWeatherWarnings';
import { isWeatherStale, type WeatherSet } from '../../domain/weather/weatherSet';
import { useNow } from '../../hooks/useNow';
import { useExpiredNavdbPacks } from '../packs';
import { getAircraftStore, useRecord, useWeatherSet } from '../records';
import { getRouteAnalysis, useRouteTerrain } from '../terrain';

const STALENESS_CHECK_INTERVAL_MS = 5 * MS_PER_MINUTE;

export interface MissionPlanState {
  /** Null without a mission, or when its aircraft does not exist. */
  readonly plan: MissionPlan | null;
  /** True while terrain or weather is being read. The plan's figures and warnings are provisional until then. */
  readonly isLoading: boolean;
}

/**
 * Returns a time on the same side of the staleness limit as the present, so that the plan keeps its identity while the
 * clock runs. The weather of a flown or archived mission is judged at its departure.
 */
function useStalenessTimeMs(mission: Mission | null, weather: WeatherSet | null): number {
  const nowMs = useNow(STALENESS_CHECK_INTERVAL_MS);
  if (mission && !isMissionEditable(mission)) return Date.parse(mission.departureAt);
  return weather && isWeatherStale(weather, nowMs) ? Infinity : -Infinity;
}

/** True for a cause that reports missing terrain or weather, which may only be loading. */
function isMissingInputCause(cause: WarningCause): boolean {
  if (cause.kind === 'noHoverData') return cause.missing === 'elevation';
  return cause.kind === 'noTerrainData' || cause.kind === 'noWeather';
}

/** Computes the plan, and adds the terrain, airspace, SIGMET and navdb warnings to it. */
export function useMissionPlan(mission: Mission | null): MissionPlanState {
  const storedAircraft = useRecord(getAircraftStore, mission?.aircraftId);
  const aircraft = mission?.aircraftSnapshot ?? storedAircraft;
  const { terrain, isLoading: isTerrainLoading } = useRouteTerrain(mission);
  const { weatherSet: weather, isLoading: isWeatherLoading } = useWeatherSet(mission?.appliedWeatherSetId ?? null);
  const stalenessTimeMs = useStalenessTimeMs(mission, weather);
  const expiredPacks = useExpiredNavdbPacks();
  const isLoading = isTerrainLoading || isWeatherLoading;

  const basePlan = useMemo(() => {
    if (!mission || !aircraft) return null;
    return computeMissionPlan({ mission, aircraft, typeModel: getTypeModel(aircraft.typeModelId), weather, terrain });
  }, [mission, aircraft, weather, terrain]);

  const plan = useMemo(() => {
    if (!basePlan) return null;
    const causes = [
      ...basePlan.warnings,
      ...getRouteAnalysis(basePlan).warnings,
      ...findWeatherWarnings(basePlan, basePlan.weather, stalenessTimeMs),
      ...findNavdbWarnings(basePlan.mission, expiredPacks),
    ];
    return {
      ...basePlan,
      warnings: createPlanWarnings(isLoading ? causes.filter((cause) => !isMissingInputCause(cause)) : causes),
    };
  }, [basePlan, isLoading, stalenessTimeMs, expiredPacks]);

  return { plan, isLoading };
}
