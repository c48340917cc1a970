import { isControlledAirspace } from '../navdb/airspace';
import type { AirspaceWarning } from './airspaceWarning';
import type { AirspacePassage } from './findAirspacePassages';

/** Volumes of one name, and repeated entries, give one warning. */
export function findAirspaceWarnings(passages: readonly AirspacePassage[]): AirspaceWarning[] {
  const warningByName = new Map<string, AirspaceWarning>();
  for (const { airspace, entryNm, enteringWaypointIds } of passages) {
    if (entryNm === null || isControlledAirspace(airspace)) continue;
    const previous = warningByName.get(airspace.name);
    warningByName.set(airspace.name, {
      kind: 'restrictedAirspace',
      airspace: previous?.airspace ?? airspace,
      waypointIds: [...new Set([...(previous?.waypointIds ?? []), ...enteringWaypointIds])],
    });
  }
  return [...warningByName.values()];
}
