import isEqual from 'lodash.isequal';

import type { Aircraft } from '../aircraft/aircraft';
import type { Acknowledgement, Mission } from './mission';

/** A flown or archived mission is duplicated rather than edited. */
export function isMissionEditable({ status }: Mission): boolean {
  return status === 'draft' || status === 'planned';
}

/** Applies `edit` and returns a draft. Returns `mission` itself when nothing changed or it is not editable. */
export function applyMissionEdit(mission: Mission, edit: (mission: Mission) => Mission, updatedAt: string): Mission {
  if (!isMissionEditable(mission)) return mission;
  const edited = edit(mission);
  return isEqual(edited, mission) ? mission : { ...edited, status: 'draft', acknowledgement: null, updatedAt };
}

/** For a change outside the mission, such as an edit of its aircraft. Only a planned mission changes. */
export function returnMissionToDraft(mission: Mission, updatedAt: string): Mission {
  return mission.status === 'planned' ? { ...mission, status: 'draft', acknowledgement: null, updatedAt } : mission;
}

/** A planned mission gets a new acknowledgement. The caller checks the plan with `getPlanReadiness` first. */
export function markMissionPlanned(
  mission: Mission,
  acknowledgedWarnings: Acknowledgement['warnings'],
  updatedAt: string,
): Mission {
  if (!isMissionEditable(mission)) return mission;
  const acknowledgement =
    acknowledgedWarnings.length > 0 ? { acknowledgedAt: updatedAt, warnings: acknowledgedWarnings } : null;
  return { ...mission, status: 'planned', acknowledgement, updatedAt };
}

/** For a mission to which a trace is linked. Only a planned mission changes. */
export function markMissionFlown(mission: Mission, aircraft: Aircraft | null, updatedAt: string): Mission {
  return mission.status === 'planned'
    ? { ...mission, status: 'flown', aircraftSnapshot: aircraft, updatedAt }
    : mission;
}

export function archiveMission(mission: Mission, aircraft: Aircraft | null, updatedAt: string): Mission {
  return { ...mission, status: 'archived', aircraftSnapshot: mission.aircraftSnapshot ?? aircraft, updatedAt };
}
