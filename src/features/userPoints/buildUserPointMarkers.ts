import type { MapMarker, MapSymbol, MapView } from '../../components/map';
import { mapColors } from '../../config/theme';
import { RADIANS_PER_DEGREE } from '../../domain/geodesy/angles';
import { containsPosition } from '../../domain/geodesy/boundingBox';
import type { UserPoint } from '../../domain/userPoints/userPoint';

export const USER_POINT_TARGET_KIND = 'userPoint';

const NM_PER_DEGREE_OF_LATITUDE = 60;
/** Above this count, the markers are thinned before the map's decluttering, which costs more for each marker. */
const MAX_MARKER_COUNT = 300;
const MIN_CELL_SIZE_DP = 24;
const MIN_LABEL_ZOOM = 7;
const MAX_LABEL_LENGTH = 24;
/** Above the chart's features and below the route. */
const PRIORITY = 200;

const SHAPE_STYLE = { fillColor: mapColors.userPoint, stroke: { color: mapColors.casing, width: 1.5 } };
const POINT_SYMBOL: MapSymbol = { radius: 8, shapes: [{ path: 'M0 -8L8 0L0 8L-8 0Z', ...SHAPE_STYLE }] };
const LANDING_SITE_SYMBOL: MapSymbol = {
  radius: 9,
  shapes: [{ path: 'M-8 -8H8V8H-8Z', ...SHAPE_STYLE }],
  text: { text: 'H', color: mapColors.casing, fontSize: 11, isBold: true },
};

/** Keeps one point per grid cell, a landing site if any. The grid is fixed to the globe, so a pan does not change it. */
function thinPoints(userPoints: readonly UserPoint[], cellSizeDeg: number): readonly UserPoint[] {
  if (userPoints.length <= MAX_MARKER_COUNT) return userPoints;
  const pointsByCell = new Map<number, UserPoint>();
  const columnCount = Math.ceil(360 / cellSizeDeg) + 1;
  for (const userPoint of userPoints) {
    const { lat, lon, isLandingSite } = userPoint;
    const rowIndex = Math.floor(lat / cellSizeDeg);
    const columnIndex = Math.floor((lon * Math.cos(rowIndex * cellSizeDeg * RADIANS_PER_DEGREE)) / cellSizeDeg);
    const cellIndex = rowIndex * columnCount + columnIndex;
    const occupant = pointsByCell.get(cellIndex);
    if (!occupant || (isLandingSite && !occupant.isLandingSite)) pointsByCell.set(cellIndex, userPoint);
  }
  return thinPoints([...pointsByCell.values()], cellSizeDeg * 2);
}

export function buildUserPointMarkers(
  userPoints: readonly UserPoint[],
  { bounds, zoom, dpPerNm, isNight }: Pick<MapView, 'bounds' | 'zoom' | 'dpPerNm' | 'isNight'>,
): MapMarker[] {
  const visiblePoints = userPoints.filter((userPoint) => containsPosition(bounds, userPoint));
  const cellSizeDeg = 2 ** Math.ceil(Math.log2(MIN_CELL_SIZE_DP / dpPerNm / NM_PER_DEGREE_OF_LATITUDE));
  const labelStyle = { color: isNight ? mapColors.nightLabel : mapColors.userPoint, fontSize: 11, isBold: true };

  return thinPoints(visiblePoints, cellSizeDeg).map((userPoint) => ({
    position: userPoint,
    symbol: userPoint.isLandingSite ? LANDING_SITE_SYMBOL : POINT_SYMBOL,
    label: zoom >= MIN_LABEL_ZOOM ? { text: userPoint.name.slice(0, MAX_LABEL_LENGTH), ...labelStyle } : undefined,
    priority: userPoint.isLandingSite ? PRIORITY + 1 : PRIORITY,
    target: { kind: USER_POINT_TARGET_KIND, id: userPoint.id },
  }));
}
