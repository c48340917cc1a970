import type { MapLabel, MapMarker, MapView } from '../../../components/map';
import { computeDisplayPriority } from '../../../domain/navdb/displayPriority';
import type { Fix, Navaid, NavaidType, NavPoint, Site } from '../../../domain/navdb/navPoint';
import type { ChartFeature } from '../chartFeature';
import { getChartPalette } from './chartPalette';
import { getChartSymbol, type ChartSymbolName } from './chartSymbols';
import { getTownAppearance } from './getTownAppearance';

type Appearance = Partial<Pick<MapMarker, 'symbol' | 'label' | 'bearingDeg' | 'priority' | 'spacing'>>;

const NAVAID_SYMBOLS: Record<NavaidType, ChartSymbolName> = {
  VOR: 'vor',
  'VOR/DME': 'vorDme',
  VORTAC: 'vortac',
  TACAN: 'vortac',
  DME: 'dme',
  NDB: 'ndb',
  'NDB/DME': 'ndb',
};
const MIN_MINOR_SITE_LABEL_ZOOM = 10.8;
/** Below this zoom, symbols keep `SYMBOL_SPACING_DP` apart so that a city does not become a cluster. */
const MIN_DENSE_ZOOM = 11.5;
const SYMBOL_SPACING_DP = 10;
/** Above a heliport. */
const PAVED_AIRPORT_PRIORITY = 56;
/** Below every obstacle, so that a name does not hide a hazard. */
const MINOR_LABEL_PRIORITY = 34;
const MIN_AIRSTRIP_ZOOM = 9.8;

function createSiteLabel({ ident }: Site, isNight: boolean): MapLabel {
  return { text: ident, color: getChartPalette(isNight).site, fontSize: 11, isBold: true };
}

function getMinorSiteAppearance(site: Site, symbolName: ChartSymbolName, { isNight, zoom }: MapView): Appearance {
  const symbol = getChartSymbol(symbolName, isNight);
  if (zoom < MIN_MINOR_SITE_LABEL_ZOOM) return { symbol };
  return { symbol, label: { ...createSiteLabel(site, isNight), fontSize: 10, priority: MINOR_LABEL_PRIORITY } };
}

function getAirportAppearance(airport: Site, view: MapView): Appearance {
  const [runway] = airport.runways;
  const isAirstrip = airport.size === 'small' && runway?.surface !== 'paved';
  if (isAirstrip) return view.zoom < MIN_AIRSTRIP_ZOOM ? {} : getMinorSiteAppearance(airport, 'airstrip', view);

  const bearingDeg = runway?.headingTrueDeg ?? undefined;
  return {
    symbol: getChartSymbol(bearingDeg === undefined ? 'airportWithoutRunway' : 'airport', view.isNight),
    bearingDeg,
    label: createSiteLabel(airport, view.isNight),
    priority: Math.max(PAVED_AIRPORT_PRIORITY, computeDisplayPriority(airport)),
  };
}

function getNavaidAppearance(point: Navaid | Fix, { isNight }: MapView): Appearance {
  return {
    symbol: getChartSymbol(point.kind === 'fix' ? 'fix' : NAVAID_SYMBOLS[point.type], isNight),
    label: { text: point.ident, color: getChartPalette(isNight).navaid, fontSize: point.kind === 'fix' ? 10 : 11 },
  };
}

function getAppearance(point: NavPoint, view: MapView): Appearance {
  switch (point.kind) {
    case 'airport':
      return getAirportAppearance(point, view);
    case 'heliport':
      return getMinorSiteAppearance(point, 'heliport', view);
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
