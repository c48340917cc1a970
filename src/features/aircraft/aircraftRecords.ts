import isEqual from 'lodash.isequal';

import type { Aircraft } from '../../domain/aircraft/aircraft';
import type { Mission } from '../../domain/mission/mission';
import { returnMissionToDraft } from '../../domain/mission/missionStatus';
import { getIsoTime } from '../../services/clock/Clock';
import type { UserScope } from '../../services/UserScope';
import { getAircraftStore, getMissionStore } from '../records';

/** A flown or archived mission has its own snapshot of the aircraft, so it does not depend on the profile. */
export function listDependentMissions(missions: readonly Mission[], aircraftId: string): Mission[] {
  return missions.filter((mission) => mission.aircraftId === aircraftId && mission.aircraftSnapshot === null);
}

export function listPlannedMissions(missions: readonly Mission[], aircraftId: string): Mission[] {
  return listDependentMissions(missions, aircraftId).filter((mission) => mission.status === 'planned');
}

/** Saves a changed profile and returns its planned missions to draft. Returns the number of those missions. */
export function saveAircraft(scope: UserScope, aircraft: Aircraft): number {
  const aircraftStore = getAircraftStore(scope);
  if (isEqual(aircraftStore.getRecord(aircraft.id), aircraft)) return 0;

  const missionStore = getMissionStore(scope);
  const updatedAt = getIsoTime(scope.services.clock);
  const plannedMissions = listPlannedMissions(missionStore.listRecords(), aircraft.id);
  void missionStore.saveRecords(plannedMissions.map((mission) => returnMissionToDraft(mission, updatedAt)));
  void aircraftStore.saveRecord(aircraft);
  return plannedMissions.length;
}
