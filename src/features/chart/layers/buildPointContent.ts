import type { MapLayerContent, MapView } from '../../../components/map';
import type { Navdb } from '../../../domain/navdb/navdb';
import type { NavPointKind } from '../../../domain/navdb/navPoint';
import { createPointMarker } from './createPointMarker';
import { findZoomStepValue, type ZoomSteps } from './zoomSteps';

/** The lowest `computeDisplayPriority` that is shown from each zoom. */
const MIN_PRIORITY_STEPS: Record<NavPointKind, ZoomSteps> = {
  airport: [
    [5, 90],
    [6.8, 70],
    [9, 0],
  ],
  heliport: [[8.2, 0]],
  navaid: [
    [7.6, 60],
    [9.8, 0],
  ],
  fix: [[11.5, 0]],
  town: [
    [0, 90],
    [4, 80],
    [5, 72],
    [6, 60],
    [7, 50],
    [8, 44],
    [8.8, 40],
    [10, 28],
    [10.8, 0],
  ],
};
/** Bounds the work per view. The navdb returns the highest priorities first. */
const MAX_POINTS_PER_KIND = 250;

export function buildPointContent(navdb: Navdb, kinds: readonly NavPointKind[], view: MapView): MapLayerContent {
  const points = kinds.flatMap((kind) => {
    const minPriority = findZoomStepValue(MIN_PRIORITY_STEPS[kind], view.zoom);
    if (minPriority === null) return [];
    return navdb.findPointsInBox(view.bounds, { kinds: [kind], minPriority, limit: MAX_POINTS_PER_KIND });
  });
  return { markers: points.map((point) => createPointMarker(point, view)) };
}
