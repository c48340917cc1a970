import {
  applyOpacity,
  projectToScreen,
  unprojectFromScreen,
  type MapLayerContent,
  type MapMarker,
  type MapView,
} from '../../../components/map';
import type { AirwaySegment } from '../../../domain/navdb/airway';
import { createFix } from '../../../domain/navdb/createNavPoint';
import type { Navdb } from '../../../domain/navdb/navdb';
import type { ChartFeature } from '../chartFeature';
import { getChartPalette } from './chartPalette';
import { createPointMarker } from './createPointMarker';

const MIN_ZOOM = 6.8;
const MIN_FIX_ZOOM = 8.5;
const MIN_LABELLED_LENGTH_DP = 90;
const LABEL_PRIORITY = 18;

function createTarget(segment: AirwaySegment): ChartFeature {
  return { kind: 'airway', id: segment.id, segment };
}

function createNameMarker(segment: AirwaySegment, { camera, isNight }: MapView): MapMarker | null {
  const [from, to] = [projectToScreen(camera, segment.from), projectToScreen(camera, segment.to)];
  if (Math.hypot(to.x - from.x, to.y - from.y) < MIN_LABELLED_LENGTH_DP) return null;
  return {
    position: unprojectFromScreen(camera, { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }),
    label: { text: segment.airway, color: getChartPalette(isNight).navaid, fontSize: 10, isBold: true },
    priority: LABEL_PRIORITY,
    target: createTarget(segment),
  };
}

function createFixMarkers(segments: readonly AirwaySegment[], view: MapView): MapMarker[] {
  const fixes = segments
    .flatMap(({ from, to }) => [from, to])
    .filter(({ kind }) => kind === 'fix')
    .map(({ ident, lat, lon }) => createFix({ ident, lat, lon }));
  const uniqueFixes = new Map(fixes.map((fix) => [fix.id, fix]));
  return [...uniqueFixes.values()].map((fix) => createPointMarker(fix, view));
}

/** Low-level airways only: the high-level structure begins above a helicopter's ceiling. */
export function buildAirwayContent(navdb: Navdb, view: MapView): MapLayerContent {
  if (view.zoom < MIN_ZOOM) return {};

  const segments = navdb.findAirwaySegmentsInBox(view.bounds).filter(({ level }) => level !== 'high');
  const stroke = { color: applyOpacity(getChartPalette(view.isNight).airway, 0.6), width: 1.4 };
  return {
    lines: segments.map((segment) => ({ path: [segment.from, segment.to], stroke, target: createTarget(segment) })),
    markers: [
      ...(view.zoom >= MIN_FIX_ZOOM ? createFixMarkers(segments, view) : []),
      ...segments.flatMap((segment) => createNameMarker(segment, view) ?? []),
    ],
  };
}
