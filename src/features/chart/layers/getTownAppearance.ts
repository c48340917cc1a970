import type { LabelSide, MapMarker, MapView } from '../../../components/map';
import { computeDisplayPriority, MAX_DISPLAY_PRIORITY } from '../../../domain/navdb/displayPriority';
import type { Town } from '../../../domain/navdb/navPoint';
import { getChartPalette } from './chartPalette';

const CITY_POPULATION = 300_000;
const VILLAGE_POPULATION = 5000;
const MIN_PROMINENT_CITY_ZOOM = 6.5;
/** Below this zoom, an offset name would lie hundreds of miles from its town. */
const MIN_OFFSET_NAME_ZOOM = 5;
const TOWN_SIDES: readonly LabelSide[] = ['center', 'top', 'bottom', 'right', 'left'];
const CITY_SIDES: readonly LabelSide[] = [...TOWN_SIDES, 'topLeft', 'topRight', 'bottomLeft', 'bottomRight'];
const TOWN_SPACING_DP = 9;
/** From this zoom, names rank below every obstacle (36 and above), so that a name does not hide a hazard. */
const MIN_HAZARD_ZOOM = 10.4;
const HAZARD_ZOOM_PRIORITIES = { city: 35.5, maxTown: 34 };

function computeNamePriority(town: Town, isProminent: boolean, zoom: number): number {
  const priority = computeDisplayPriority(town);
  if (zoom < MIN_HAZARD_ZOOM) return priority;
  return isProminent ? HAZARD_ZOOM_PRIORITIES.city : (HAZARD_ZOOM_PRIORITIES.maxTown * priority) / MAX_DISPLAY_PRIORITY;
}

export function getTownAppearance(
  town: Town,
  { isNight, zoom }: MapView,
): Pick<MapMarker, 'label' | 'priority' | 'spacing'> {
  const population = town.population ?? 0;
  const isProminent = population >= CITY_POPULATION && zoom >= MIN_PROMINENT_CITY_ZOOM;
  const priority = computeNamePriority(town, isProminent, zoom);
  const name = { text: town.name, color: getChartPalette(isNight).town };
  if (isProminent) return { priority, label: { ...name, fontSize: 14.5, sides: CITY_SIDES, gaps: [10, 24, 40] } };

  const fontSize = population < VILLAGE_POPULATION ? 11 : 12;
  const sides = zoom < MIN_OFFSET_NAME_ZOOM ? undefined : TOWN_SIDES;
  return { priority, spacing: TOWN_SPACING_DP, label: { ...name, fontSize, sides, gaps: [10] } };
}
