import type { BoundingBox } from '../../../domain/geodesy/boundingBox';
import { projectBounds, TILE_SIZE_DP, type Box, type Point } from '../../../domain/geodesy/mercator';
import { anchorCamera, clampZoom, type Camera } from './camera';

/** Distance in dp from each edge of the window to the part of the map that no panel covers. */
export interface MapPadding {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

const MAX_FIT_ZOOM = 12;
/** Room for the markers and name labels at the edge of the fitted bounds. */
const FIT_MARGIN_DP = { x: 96, y: 56 };
const MAX_FIT_MARGIN_FRACTION = 0.22;

export function mergePaddings(paddings: readonly MapPadding[]): MapPadding {
  const findMaximum = (side: keyof MapPadding): number => Math.max(0, ...paddings.map((padding) => padding[side]));
  return {
    top: findMaximum('top'),
    right: findMaximum('right'),
    bottom: findMaximum('bottom'),
    left: findMaximum('left'),
  };
}

/** The area is at least 1 dp square, even where the padding exceeds the canvas. */
export function computeVisibleArea(size: Pick<Camera, 'width' | 'height'>, padding: MapPadding): Box {
  'worklet';
  return {
    left: padding.left,
    top: padding.top,
    right: Math.max(padding.left + 1, size.width - padding.right),
    bottom: Math.max(padding.top + 1, size.height - padding.bottom),
  };
}

export function computeBoxCenter({ left, top, right, bottom }: Box): Point {
  'worklet';
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

function subtractFitMargins(lengthDp: number, marginDp: number): number {
  return lengthDp - 2 * Math.min(marginDp, lengthDp * MAX_FIT_MARGIN_FRACTION);
}

/** Returns the north-up camera that shows `bounds` inside `visibleArea`. */
export function fitCamera(camera: Camera, bounds: BoundingBox, visibleArea: Box): Camera {
  const worldBox = projectBounds(bounds);
  const worldSizeDp = Math.min(
    subtractFitMargins(visibleArea.right - visibleArea.left, FIT_MARGIN_DP.x) / (worldBox.right - worldBox.left),
    subtractFitMargins(visibleArea.bottom - visibleArea.top, FIT_MARGIN_DP.y) / (worldBox.bottom - worldBox.top),
  );
  const zoom = clampZoom(camera, Math.min(MAX_FIT_ZOOM, Math.log2(worldSizeDp / TILE_SIZE_DP)));
  return anchorCamera({ ...camera, zoom, headingDeg: 0 }, computeBoxCenter(worldBox), computeBoxCenter(visibleArea));
}
