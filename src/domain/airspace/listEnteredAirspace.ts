import type { Airspace } from '../navdb/airspace';
import type { AirspacePassage } from './findAirspacePassages';

/** The shelves of one name and type, and repeated entries, count as one airspace. */
export interface EnteredAirspace {
  /** The first volume entered. */
  readonly airspace: Airspace;
  readonly entryNm: number;
  readonly waypointIds: readonly string[];
}

/** Returns the airspace that the path enters, in the order of entry. */
export function listEnteredAirspace(passages: readonly AirspacePassage[]): EnteredAirspace[] {
  const entries = passages
    .flatMap(({ airspace, entryNm, enteringWaypointIds }) =>
      entryNm === null ? [] : [{ airspace, entryNm, waypointIds: enteringWaypointIds }],
    )
    .sort((first, second) => first.entryNm - second.entryNm);

  const entryByKey = new Map<string, EnteredAirspace>();
  for (const entry of entries) {
    const key = `${entry.airspace.type}:${entry.airspace.name}`;
    const first = entryByKey.get(key) ?? entry;
    entryByKey.set(key, { ...first, waypointIds: [...new Set([...first.waypointIds, ...entry.waypointIds])] });
  }
  return [...entryByKey.values()];
}
