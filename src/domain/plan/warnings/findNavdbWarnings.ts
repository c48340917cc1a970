import type { Mission } from '../../mission/mission';
import type { RegionPack } from '../../packs/dataPack';
import { listRoutePacks } from '../../packs/listRoutePacks';
import type { NavdbNotCurrent } from '../warningCause';

/** Only an expired pack whose region meets the route's bounds concerns the mission. */
export function findNavdbWarnings({ waypoints }: Mission, expiredPacks: readonly RegionPack[]): NavdbNotCurrent[] {
  const regionNames = listRoutePacks(waypoints, expiredPacks).map(({ region }) => region.name);
  return regionNames.length > 0 ? [{ kind: 'navdbNotCurrent', waypointIds: [], regionNames }] : [];
}
