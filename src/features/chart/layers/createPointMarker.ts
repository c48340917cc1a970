import type { MapLabel, MapMarker, MapView } from '../../../components/map';
import { computeDisplayPriority, MAX_DISPLAY_PRIORITY } from '../../../domain/navdb/displayPriority';
import type { Fix, Navaid, NavaidType, NavPoint, Site, Town } from '../../../domain/navdb/navPoint';
import type { ChartFeature } from '../chartFeature';
import { getChartPalette } from './chartPalette';
import { getChartSymbol, type ChartSymbolName } from './chartSymbols';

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
/** From this zoom, town names rank below `MINOR_LABEL_PRIORITY`. */
const MIN_HAZARD_ZOOM = 10.4;
const TOWN_SPACING_DP = 9;
const CITY_POPULATION = 300_000;
const VILLAGE_POPULATION = 5000;
const MIN_OFFSET_NAME_ZOOM = 5;
const MIN_PROMINENT_CITY_ZOOM = 6.5;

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
  if (airport.size === 'small' && runway?.surface !== 'paved') return getMinorSiteAppearance(airport, 'airstrip', view);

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

function getTownAppearance(town: Town, { isNight, zoom }: MapView): Appearance {
  const { name, population } = town;
  const priorityScale = zoom >= MIN_HAZARD_ZOOM ? MINOR_LABEL_PRIORITY / MAX_DISPLAY_PRIORITY : 1;
  const isProminent = (population ?? 0) >= CITY_POPULATION && zoom >= MIN_PROMINENT_CITY_ZOOM;
  const regularFontSize = (population ?? 0) < VILLAGE_POPULATION ? 11 : 12;
  return {
    priority: computeDisplayPriority(town) * priorityScale,
    spacing: isProminent ? 0 : TOWN_SPACING_DP,
    label: {
      text: name,
      color: getChartPalette(isNight).town,
      fontSize: isProminent ? 14.5 : regularFontSize,
      // At an overview zoom, an offset name would lie hundreds of miles from its town.
      sides: zoom < MIN_OFFSET_NAME_ZOOM ? ['center'] : ['center', 'top', 'bottom', 'right', 'left'],
      gaps: isProminent ? [10, 24, 40] : [10],
    },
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
