import { computePathBounds } from '../../geodesy/boundingBox';
import { intersectsBox } from '../../geodesy/boxIntersection';
import type { Mission } from '../../mission/mission';
import type { RegionPack } from '../../packs/dataPack';
import type { NavdbNotCurrent } from '../warningCause';

/** Only an expired pack whose region meets the route's bounds concerns the mission. */
export function findNavdbWarnings({ waypoints }: Mission, expiredPacks: readonly RegionPack[]): NavdbNotCurrent[] {
  const routeBounds = computePathBounds(waypoints);
  const regionNames = expiredPacks
    .filter(({ region }) => routeBounds !== null && intersectsBox(region.bounds, routeBounds))
    .map(({ region }) => region.name);
  return regionNames.length > 0 ? [{ kind: 'navdbNotCurrent', waypointIds: [], regionNames }] : [];
}
