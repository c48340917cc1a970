import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '../../../domain/geodesy/angles';
import type { LatLon } from '../../../domain/geodesy/latLon';
import { computeWorldSizeDp, unprojectFromWorld } from '../../../domain/geodesy/mercator';
import { containsPoint } from '../../../domain/math/boxGeometry';
import { computeSignedArea } from '../../../domain/math/computeSignedArea';
import { convertWorldToScreen } from '../camera/camera';
import type { LabelSide } from '../mapLayer';
import type { MapView } from './mapView';
import { getWorldPath } from './projectPath';

interface BoundaryAnchor {
  readonly position: LatLon;
  /** The side of the anchor on which the ring's interior lies on the screen. */
  readonly innerSide: LabelSide;
}

const SIDES_CLOCKWISE: readonly LabelSide[] = [
  'top',
  'topRight',
  'right',
  'bottomRight',
  'bottom',
  'bottomLeft',
  'left',
  'topLeft',
];

function findNearestSide(screenBearingDeg: number): LabelSide {
  return SIDES_CLOCKWISE[Math.round(normalizeBearingDeg(screenBearingDeg) / 45)] ?? 'top';
}

/**
 * Returns the anchors in view along a closed ring, between one and two times `spacingDp` apart. They depend only on
 * the integer zoom, so they stay in position during a pan.
 */
export function listBoundaryAnchors(ring: readonly LatLon[], view: MapView, spacingDp: number): BoundaryAnchor[] {
  const { points } = getWorldPath(ring, false);
  const spacing = spacingDp / computeWorldSizeDp(Math.floor(view.zoom));
  const interiorTurnDeg = computeSignedArea(points) > 0 ? 90 : -90;
  const anchors: BoundaryAnchor[] = [];
  let distanceToAnchor = spacing / 4;

  points.forEach((to, index) => {
    const from = points[index - 1] ?? to;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    for (; distanceToAnchor < length; distanceToAnchor += spacing) {
      const fraction = distanceToAnchor / length;
      const point = { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
      if (!containsPoint(view.screenBox, convertWorldToScreen(view.camera, point))) continue;
      const edgeBearingDeg = Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE;
      const innerSide = findNearestSide(edgeBearingDeg + interiorTurnDeg - view.camera.headingDeg);
      anchors.push({ position: unprojectFromWorld(point), innerSide });
    }
    distanceToAnchor -= length;
  });
  return anchors;
}
