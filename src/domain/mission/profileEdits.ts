import { saveAction } from './actionEdits';
import type { Mission } from './mission';
import { updateWaypoint } from './waypointEdits';

interface AltitudeConflict {
  readonly waypointIds: readonly [string];
  /** The SAR pattern; null for the leg into the waypoint. */
  readonly actionId: string | null;
  readonly safeAltFt: number;
}

interface OverheadManoeuvre {
  readonly waypointId: string;
  readonly direction: 'climb' | 'descent';
  readonly durationMin: number;
}

const OVERHEAD_FIELDS = { climb: 'overheadClimbMin', descent: 'overheadDescentMin' } as const;

export function raiseToSafeAltitude(
  mission: Mission,
  { waypointIds: [waypointId], actionId, safeAltFt }: AltitudeConflict,
): Mission {
  if (actionId === null) return updateWaypoint(mission, waypointId, { cruiseAltFt: safeAltFt });

  const action = mission.waypoints.find(({ id }) => id === waypointId)?.actions.find(({ id }) => id === actionId);
  if (action?.kind !== 'sarPattern') return mission;
  return saveAction(mission, {
    ...action,
    params: { ...action.params, altitudeFt: safeAltFt, altitudeReference: 'msl' },
  });
}

/** Sets the waypoint's overhead time to the manoeuvre's duration, rounded up to the minute. */
export function addOverheadTime(mission: Mission, { waypointId, direction, durationMin }: OverheadManoeuvre): Mission {
  return updateWaypoint(mission, waypointId, { [OVERHEAD_FIELDS[direction]]: Math.ceil(durationMin) });
}

export function hasOverheadTime(mission: Mission, { waypointId, direction, durationMin }: OverheadManoeuvre): boolean {
  return mission.waypoints.some(
    (waypoint) => waypoint.id === waypointId && waypoint[OVERHEAD_FIELDS[direction]] >= durationMin,
  );
}
