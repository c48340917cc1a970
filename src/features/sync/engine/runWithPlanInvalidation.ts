import type { Aircraft } from '../../../domain/aircraft/aircraft';
import type { Mission } from '../../../domain/mission/mission';
import { returnMissionToDraft } from '../../../domain/mission/missionStatus';
import { hasEqualContent } from '../../../domain/sync/hasEqualContent';
import { type Clock, getIsoTime } from '../../../services/clock/Clock';
import type { RecordStore } from '../../records';

export interface PlanInvalidationContext {
  readonly aircraft: RecordStore<Aircraft>;
  readonly missions: RecordStore<Mission>;
  readonly clock: Clock;
}

/**
 * Runs `operation`, then returns to draft each planned mission whose aircraft it changed. The device that edited the
 * aircraft may not have known that the mission was planned. A mission that arrives with the aircraft is left as it is.
 */
export async function runWithPlanInvalidation<Result>(
  { aircraft, missions, clock }: PlanInvalidationContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  const plannedSnapshots = missions
    .listRecords()
    .filter(({ status }) => status === 'planned')
    .map(({ id, updatedAt, aircraftId }) => ({ id, updatedAt, plannedAircraft: aircraft.getRecord(aircraftId) }));

  try {
    return await operation();
  } finally {
    const drafts = plannedSnapshots.flatMap(({ id, updatedAt, plannedAircraft }) => {
      const mission = missions.getRecord(id);
      if (plannedAircraft === null || mission?.updatedAt !== updatedAt) return [];
      if (hasEqualContent(plannedAircraft, aircraft.getRecord(mission.aircraftId))) return [];
      return [returnMissionToDraft(mission, getIsoTime(clock))];
    });
    if (drafts.length > 0) await missions.saveRecords(drafts);
  }
}
