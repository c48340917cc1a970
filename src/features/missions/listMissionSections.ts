import type { Mission, MissionStatus } from '../../domain/mission/mission';
import { normalizeSearchText } from '../../domain/navdb/searchWords';
import { MS_PER_HOUR } from '../../domain/units/conversionFactors';

/** A mission that is not yet flown stays upcoming for this long after its departure time. */
const UPCOMING_GRACE_PERIOD_MS = 12 * MS_PER_HOUR;

export type StatusFilter = MissionStatus | 'all';

export interface MissionSection {
  readonly key: 'upcoming' | 'earlier';
  readonly data: readonly Mission[];
}

interface MissionQuery {
  readonly searchText: string;
  /** `all` includes archived missions only when there is search text. */
  readonly statusFilter: StatusFilter;
  readonly nowMs: number;
  readonly getAircraftName: (mission: Mission) => string;
}

function matchesQuery(
  mission: Mission,
  searchWords: readonly string[],
  { statusFilter, getAircraftName }: MissionQuery,
): boolean {
  if (statusFilter !== 'all' && mission.status !== statusFilter) return false;
  if (searchWords.length === 0) return statusFilter !== 'all' || mission.status !== 'archived';
  const missionText = normalizeSearchText(
    [mission.name, getAircraftName(mission), ...mission.waypoints.map(({ name }) => name)].join(' '),
  );
  return searchWords.every((word) => missionText.includes(word));
}

/** Upcoming missions are sorted soonest first, and earlier ones latest first. Empty sections are omitted. */
export function listMissionSections(missions: readonly Mission[], query: MissionQuery): MissionSection[] {
  const searchWords = normalizeSearchText(query.searchText).split(' ').filter(Boolean);
  const matchingMissions = missions
    .filter((mission) => matchesQuery(mission, searchWords, query))
    .sort((first, second) => Date.parse(first.departureAt) - Date.parse(second.departureAt));
  const isUpcoming = ({ status, departureAt }: Mission): boolean =>
    (status === 'draft' || status === 'planned') && Date.parse(departureAt) > query.nowMs - UPCOMING_GRACE_PERIOD_MS;

  const sections: MissionSection[] = [
    { key: 'upcoming', data: matchingMissions.filter(isUpcoming) },
    { key: 'earlier', data: matchingMissions.filter((mission) => !isUpcoming(mission)).reverse() },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
