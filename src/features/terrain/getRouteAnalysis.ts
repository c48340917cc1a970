import type { AirspaceWarning } from '../../domain/airspace/airspaceWarning';
import { findAirspacePassages, type AirspacePassage } from '../../domain/airspace/findAirspacePassages';
import { findAirspaceWarnings } from '../../domain/airspace/findAirspaceWarnings';
import type { MissionPlan } from '../../domain/plan/missionPlan';
import { buildRouteProfile } from '../../domain/terrain/buildRouteProfile';
import { findTerrainWarnings } from '../../domain/terrain/findTerrainWarnings';
import type { RouteProfile } from '../../domain/terrain/routeProfile';
import type { TerrainWarning } from '../../domain/terrain/terrainWarning';

export interface RouteAnalysis {
  readonly profile: RouteProfile;
  readonly airspacePassages: readonly AirspacePassage[];
  readonly warnings: readonly (TerrainWarning | AirspaceWarning)[];
}

/** Each computed plan has its own `legs`, which a copy of the plan with more warnings shares. */
const analysisByLegs = new WeakMap<MissionPlan['legs'], RouteAnalysis>();

function analyzePlan(plan: MissionPlan): RouteAnalysis {
  const profile = buildRouteProfile(plan, plan.terrain);
  const airspacePassages = findAirspacePassages(profile);
  const warnings = [...findTerrainWarnings(plan, plan.terrain), ...findAirspaceWarnings(airspacePassages)];
  return { profile, airspacePassages, warnings };
}

/** Computed once for a plan, so the warning list, the waypoint rows and the profile read the same result. */
export function getRouteAnalysis(plan: MissionPlan): RouteAnalysis {
  const analysis = analysisByLegs.get(plan.legs) ?? analyzePlan(plan);
  analysisByLegs.set(plan.legs, analysis);
  return analysis;
}
