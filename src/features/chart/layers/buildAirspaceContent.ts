import {
  applyOpacity,
  listBoundaryAnchors,
  type MapLayerContent,
  type MapMarker,
  type MapPolygon,
  type MapView,
} from '../../../components/map';
import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import { isControlledAirspace, type Airspace, type AirspaceType } from '../../../domain/navdb/airspace';
import type { Navdb } from '../../../domain/navdb/navdb';
import { formatVerticalLimit } from '../../terrain';
import type { ChartFeature } from '../chartFeature';
import { getChartPalette } from './chartPalette';

interface AirspaceStyle {
  readonly width: number;
  readonly dash?: readonly [number, number];
  readonly bandOpacity?: number;
  readonly fillOpacity?: number;
}

const ADVISORY_STYLE: AirspaceStyle = { width: 0.9, bandOpacity: 0.09 };
const AIRSPACE_STYLES: Record<AirspaceType, AirspaceStyle> = {
  classB: { width: 1.3, bandOpacity: 0.11 },
  classC: { width: 1.1, bandOpacity: 0.11 },
  classD: { width: 1.1, dash: [5, 3] },
  prohibited: { width: 1.6, bandOpacity: 0.22, fillOpacity: 0.12 },
  restricted: { width: 1.4, bandOpacity: 0.2, fillOpacity: 0.05 },
  warning: ADVISORY_STYLE,
  alert: ADVISORY_STYLE,
  militaryOperations: ADVISORY_STYLE,
  specialRules: { width: 1.1, dash: [5, 3] },
};
const MIN_ZOOM = 6.5;
const MIN_BAND_ZOOM = 8;
const MIN_LABEL_ZOOM = 9.8;
const BAND_WIDTH_DP = 6;
const LABEL_SPACING_DP = 400;
const LABEL_GAPS_DP = [7, 16];
const LABEL_PRIORITY = 35;

function getAirspaceColor(airspace: Airspace, isNight: boolean): string {
  const palette = getChartPalette(isNight);
  return isControlledAirspace(airspace) ? palette.controlledAirspace : palette.specialUseAirspace;
}

function createTarget(airspace: Airspace): ChartFeature {
  return { kind: 'airspace', id: airspace.id, airspace };
}

function createPolygon(airspace: Airspace, { isNight, zoom }: MapView): MapPolygon {
  const color = getAirspaceColor(airspace, isNight);
  const { width, dash, bandOpacity, fillOpacity } = AIRSPACE_STYLES[airspace.type];
  const hasBand = bandOpacity !== undefined && zoom >= MIN_BAND_ZOOM;
  return {
    ring: airspace.boundary,
    stroke: { color: applyOpacity(color, 0.7), width, dash },
    innerBand: hasBand ? { color: applyOpacity(color, bandOpacity), width: BAND_WIDTH_DP } : undefined,
    fillColor: fillOpacity === undefined ? undefined : applyOpacity(color, fillOpacity),
    target: createTarget(airspace),
  };
}

/** The limits repeat along the inside of the boundary, so they are in view wherever the boundary is. */
function createLimitMarkers(airspace: Airspace, view: MapView, formatters: Formatters): MapMarker[] {
  const anchors = listBoundaryAnchors(airspace.boundary, view, LABEL_SPACING_DP);
  if (anchors.length === 0) return [];

  const code = i18n.t(`chart:airspaceCodes.${airspace.type}`);
  const label = {
    text: `${code} ${formatVerticalLimit(airspace.upperLimit, formatters)}`,
    lowerText: formatVerticalLimit(airspace.lowerLimit, formatters),
    color: getAirspaceColor(airspace, view.isNight),
    fontSize: 10,
    gaps: LABEL_GAPS_DP,
    // A label that reached into the next shelf would be read as that shelf's limits.
    enclosingRing: airspace.boundary,
  };
  return anchors.map(({ position, innerSide }) => ({
    position,
    label: { ...label, sides: [innerSide] },
    priority: LABEL_PRIORITY,
  }));
}

export function buildAirspaceContent(navdb: Navdb, view: MapView, formatters: Formatters): MapLayerContent {
  if (view.zoom < MIN_ZOOM) return {};

  const airspaces = navdb.findAirspacesInBox(view.bounds);
  const labelledAirspaces = view.zoom >= MIN_LABEL_ZOOM ? airspaces : [];
  return {
    polygons: airspaces.map((airspace) => createPolygon(airspace, view)),
    markers: labelledAirspaces.flatMap((airspace) => createLimitMarkers(airspace, view, formatters)),
  };
}
