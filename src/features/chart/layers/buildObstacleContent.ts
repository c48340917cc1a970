import type { MapLayerContent, MapMarker, MapView } from '../../../components/map';
import type { Formatters } from '../../../config/createFormatters';
import type { Navdb } from '../../../domain/navdb/navdb';
import type { Obstacle } from '../../../domain/navdb/obstacle';
import type { ChartFeature } from '../chartFeature';
import { getChartPalette } from './chartPalette';
import { getChartSymbol } from './chartSymbols';
import { findZoomStepValue, type ZoomSteps } from './zoomSteps';

const MIN_HEIGHT_AGL_FT_STEPS: ZoomSteps = [
  [8.5, 1000],
  [9.6, 400],
  [10.4, 200],
  [12, 100],
  [13.5, 0],
];
const MIN_LABEL_ZOOM = 10.8;
const MAX_OBSTACLES = 400;
/** Sectional charts change the symbol at this height. */
const TALL_OBSTACLE_AGL_FT = 1000;
/** An obstacle ranks from 36 to 56: a tall one above a heliport, a low one above a village. */
const BASE_PRIORITY = 36;
const HEIGHT_PRIORITY_RANGE = 20;
const LABEL_PRIORITY_OFFSET = -21;

function createObstacleMarker(obstacle: Obstacle, { isNight, zoom }: MapView, formatters: Formatters): MapMarker {
  const { id, heightAglFt, topElevationFt } = obstacle;
  const target: ChartFeature = { kind: 'obstacle', id, obstacle };
  const priority = BASE_PRIORITY + HEIGHT_PRIORITY_RANGE * Math.min(1, heightAglFt / TALL_OBSTACLE_AGL_FT);
  const symbol = getChartSymbol(heightAglFt >= TALL_OBSTACLE_AGL_FT ? 'tallObstacle' : 'obstacle', isNight);
  const marker = { position: obstacle, symbol, priority, target };
  if (zoom < MIN_LABEL_ZOOM) return marker;

  const formatHeight = (heightFt: number): string => formatters.formatQuantityParts('altitude', heightFt).value;
  return {
    ...marker,
    label: {
      text: `${formatHeight(topElevationFt)} (${formatHeight(heightAglFt)})`,
      color: getChartPalette(isNight).obstacle,
      fontSize: 10,
      sides: ['right', 'left', 'bottom'],
      priority: priority + LABEL_PRIORITY_OFFSET,
    },
  };
}

export function buildObstacleContent(navdb: Navdb, view: MapView, formatters: Formatters): MapLayerContent {
  const minHeightAglFt = findZoomStepValue(MIN_HEIGHT_AGL_FT_STEPS, view.zoom);
  if (minHeightAglFt === null) return {};

  const obstacles = navdb.findObstaclesInBox(view.bounds, { minHeightAglFt, limit: MAX_OBSTACLES });
  return { markers: obstacles.map((obstacle) => createObstacleMarker(obstacle, view, formatters)) };
}
