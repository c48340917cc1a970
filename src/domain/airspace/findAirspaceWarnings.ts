import { isControlledAirspace } from '../navdb/airspace';
import type { AirspaceWarning } from './airspaceWarning';
import type { AirspacePassage } from './findAirspacePassages';
import { listEnteredAirspace } from './listEnteredAirspace';

export function findAirspaceWarnings(passages: readonly AirspacePassage[]): AirspaceWarning[] {
  return listEnteredAirspace(passages)
    .filter(({ airspace }) => !isControlledAirspace(airspace))
    .map(({ airspace, waypointIds }) => ({ kind: 'restrictedAirspace', airspace, waypointIds }));
}
