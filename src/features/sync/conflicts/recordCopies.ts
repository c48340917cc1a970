import { i18n } from '../../../config/i18n/i18n';
import type { Aircraft } from '../../../domain/aircraft/aircraft';
import type { Mission } from '../../../domain/mission/mission';
import { MAX_POINT_NAME_LENGTH, type UserPoint } from '../../../domain/userPoints/userPoint';

function formatCopyName(name: string): string {
  return i18n.t('conflicts.copyName', { ns: 'sync', name });
}

/** Unlike `duplicateMission`, it keeps the status, the weather and the acknowledgement. */
export function copyMission(mission: Mission, id: string): Mission {
  return {
    ...mission,
    id,
    name: formatCopyName(mission.name),
    waypoints: mission.waypoints.map((waypoint) => ({ ...waypoint, missionId: id })),
    loadItems: mission.loadItems.map((item) => ({ ...item, missionId: id })),
  };
}

export function copyUserPoint(userPoint: UserPoint, id: string): UserPoint {
  const maxBaseLength = MAX_POINT_NAME_LENGTH - formatCopyName('').length;
  return { ...userPoint, id, name: formatCopyName(userPoint.name.slice(0, maxBaseLength)) };
}

/** The registration is printed on flight documents, so it gets no suffix. */
export function copyAircraft(aircraft: Aircraft, id: string): Aircraft {
  return { ...aircraft, id };
}
