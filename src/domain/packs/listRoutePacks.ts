import { computePathBounds } from '../geodesy/boundingBox';
import { intersectsBox } from '../geodesy/boxIntersection';
import type { LatLon } from '../geodesy/latLon';
import type { RegionPack } from './dataPack';

/** Returns the packs whose region meets the bounds of `route`. */
export function listRoutePacks(route: readonly LatLon[], regionPacks: readonly RegionPack[]): RegionPack[] {
  const routeBounds = computePathBounds(route);
  return regionPacks.filter(({ region }) => routeBounds !== null && intersectsBox(region.bounds, routeBounds));
}
