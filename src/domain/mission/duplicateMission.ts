import { NO_MANUAL_WEATHER, type Mission, type Waypoint } from './mission';
import { shiftTimeConstraint } from './moveDeparture';

export interface DuplicateMissionInput extends Pick<Mission, 'name' | 'departureAt' | 'updatedAt'> {
  readonly createId: () => string;
}

/**
 * Returns a draft with new ids. Time constraints move with the departure. The forecast and the pilot's weather entries
 * describe the original's day, so the copy has none.
 */
export function duplicateMission(
  mission: Mission,
  { name, departureAt, updatedAt, createId }: DuplicateMissionInput,
): Mission {
  const missionId = createId();
  const offsetMs = Date.parse(departureAt) - Date.parse(mission.departureAt);
  const copiedActionIds = new Map<string | null, string>();

  const waypoints = mission.waypoints.map((waypoint): Waypoint => {
    const waypointId = createId();
    const actions = waypoint.actions.map((action) => {
      const id = createId();
      copiedActionIds.set(action.id, id);
      return { ...action, id, waypointId };
    });
    const constraint = { ...shiftTimeConstraint(waypoint.constraint, offsetMs), waypointId };
    return { ...waypoint, id: waypointId, missionId, tempC: null, qnhHpa: null, actions, constraint };
  });
  const loadItems = mission.loadItems.map((item) => ({
    ...item,
    id: createId(),
    missionId,
    onActionId: copiedActionIds.get(item.onActionId) ?? null,
    offActionId: copiedActionIds.get(item.offActionId) ?? null,
  }));

  return {
    ...mission,
    id: missionId,
    name,
    departureAt,
    updatedAt,
    status: 'draft',
    syncState: 'local',
    waypoints,
    loadItems,
    manualWeather: NO_MANUAL_WEATHER,
    appliedWeatherSetId: null,
    acknowledgement: null,
    aircraftSnapshot: null,
  };
}
