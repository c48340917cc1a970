import { changeAircraft } from '../../domain/mission/changeAircraft';
import type { Mission } from '../../domain/mission/mission';
import { useUserScope } from '../../hooks/useUserScope';
import { getAircraftStore } from '../records';

/** Returns the edit that assigns a stored aircraft to a mission. */
export function useAircraftChange(): (mission: Mission, aircraftId: string) => Mission {
  const scope = useUserScope();
  return (mission, aircraftId) => {
    const store = getAircraftStore(scope);
    const aircraft = store.getRecord(aircraftId);
    if (!aircraft) return mission;
    return changeAircraft(mission, store.getRecord(mission.aircraftId), aircraft, scope.services.createId);
  };
}
