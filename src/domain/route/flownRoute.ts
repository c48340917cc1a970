import type { Aircraft } from '../aircraft/aircraft';
import type { Mission, Waypoint } from '../mission/mission';
import type { PathLeg } from './routePath';
import type { WaypointRole } from './waypointRole';

export interface FlownLeg extends PathLeg {
  readonly altFt: number | null;
  /** Null from the first leg that cannot be flown. */
  readonly flight: {
    readonly startTimeMs: number;
    readonly durationMin: number;
    readonly groundSpeedKt: number;
    readonly air: { readonly altFt: number; readonly pressureAltFt: number } | null;
  } | null;
}

export interface FlownWaypoint {
  readonly waypoint: Waypoint;
  readonly role: WaypointRole;
  readonly altFt: number | null;
}

/** The part of a `MissionPlan` that the terrain, airspace and SIGMET checks read. The plan depends on those modules. */
export interface FlownRoute {
  readonly mission: Pick<Mission, 'settings' | 'departureAt'>;
  readonly aircraft: Pick<Aircraft, 'cruiseSpeedKt' | 'climbRateFtPerMin' | 'descentRateFtPerMin'>;
  readonly rows: readonly FlownWaypoint[];
  readonly legs: readonly FlownLeg[];
  readonly totals: { readonly distanceNm: number; readonly durationMin: number | null };
}
