import type { MapLabel, MapMarker, MapView } from '../../../components/map';
import { computeDisplayPriority } from '../../../domain/navdb/displayPriority';
import type { Fix, Navaid, NavaidType, NavPoint, Site, Town } from '../../../domain/navdb/navPoint';
import type { ChartFeature } from '../chartFeature';
import { getChartPalette } from './chartPalette';
import { getChartSymbol, type ChartSymbolName } from './chartSymbols';

type Appearance = Pick<MapMarker, 'symbol' | 'label' | 'bearingDeg' | 'spacing'>;

const NAVAID_SYMBOLS: Record<NavaidType, ChartSymbolName> = {
  VOR: 'vor',
  'VOR/DME': 'vorDme',
  VORTAC: 'vortac',
  TACAN: 'vortac',
  DME: 'dme',
  NDB: 'ndb',
  'NDB/DME': 'ndb',
};
const MIN_HELIPORT_LABEL_ZOOM = 10.8;
/** Below this zoom, symbols keep `SYMBOL_SPACING_DP` apart so that a city does not become a cluster. */
const MIN_DENSE_ZOOM = 12;
const SYMBOL_SPACING_DP = 12;
const CITY_POPULATION = 300_000;
const VILLAGE_POPULATION = 5000;
const MIN_PROMINENT_CITY_ZOOM = 6.5;

function createIdentLabel(text: string, color: string): MapLabel {
  return { text, color, fontSize: 11, isBold: true };
}

function getAirportAppearance({ ident, runways, size }: Site, { isNight }: MapView): Appearance {
  const label = createIdentLabel(ident, getChartPalette(isNight).site);
  const [runway] = runways;
  const bearingDeg = runway?.headingTrueDeg ?? null;
  if (bearingDeg === null) return { symbol: getChartSymbol('airportWithoutRunway', isNight), label };

  const isPaved = runway?.surface === 'paved' || size === 'large';
  return { symbol: getChartSymbol(isPaved ? 'pavedAirport' : 'unpavedAirport', isNight), bearingDeg, label };
}

function getHeliportAppearance({ ident }: Site, { isNight, zoom }: MapView): Appearance {
  const label = zoom >= MIN_HELIPORT_LABEL_ZOOM ? createIdentLabel(ident, getChartPalette(isNight).site) : undefined;
  return { symbol: getChartSymbol('heliport', isNight), label };
}

function getNavaidAppearance(point: Navaid | Fix, { isNight }: MapView): Appearance {
  return {
    symbol: getChartSymbol(point.kind === 'fix' ? 'fix' : NAVAID_SYMBOLS[point.type], isNight),
    label: { text: point.ident, color: getChartPalette(isNight).navaid, fontSize: point.kind === 'fix' ? 10 : 11 },
  };
}

function getTownAppearance({ name, population }: Town, { isNight, zoom }: MapView): Appearance {
  const isProminent = (population ?? 0) >= CITY_POPULATION && zoom >= MIN_PROMINENT_CITY_ZOOM;
  const regularFontSize = (population ?? 0) < VILLAGE_POPULATION ? 11 : 12;
  return {
    label: {
      text: name,
      color: getChartPalette(isNight).town,
      fontSize: isProminent ? 14.5 : regularFontSize,
      sides: ['center', 'top', 'bottom', 'right', 'left'],
      gaps: [10],
    },
  };
}

function getAppearance(point: NavPoint, view: MapView): Appearance {
  switch (point.kind) {
    case 'airport':
      return getAirportAppearance(point, view);
    case 'heliport':
      return getHeliportAppearance(point, view);
    case 'navaid':
    case 'fix':
      return getNavaidAppearance(point, view);
    case 'town':
      return getTownAppearance(point, view);
  }
}

export function createPointMarker(point: NavPoint, view: MapView): MapMarker {
  const target: ChartFeature = { kind: 'point', id: point.id, point };
  const spacing = view.zoom < MIN_DENSE_ZOOM ? SYMBOL_SPACING_DP : 0;
  return { position: point, priority: computeDisplayPriority(point), spacing, target, ...getAppearance(point, view) };
}
