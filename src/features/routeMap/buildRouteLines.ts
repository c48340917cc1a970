import type { MapLine } from '../../components/map';
import { colors, mapColors } from '../../config/theme';
import type { LatLon } from '../../domain/geodesy/latLon';
import type { PathLeg } from '../../domain/route/routePath';
import type { RouteTarget } from './routeTarget';

/** `planned` is every leg outside a flight. In flight one leg is `active`, and the others are `inactive`. */
type LegState = 'planned' | 'active' | 'inactive';

const TRANSIT_WIDTH_DP = 4.5;
const PATTERN_WIDTH_DP = 2;
const ACTIVE_WIDTH_INCREASE_DP = 1.5;

export function createLegLine(
  path: readonly LatLon[],
  kind: PathLeg['kind'],
  state: LegState,
  isNight: boolean,
): MapLine {
  const isTransit = kind === 'transit';
  const width = (isTransit ? TRANSIT_WIDTH_DP : PATTERN_WIDTH_DP) + (state === 'active' ? ACTIVE_WIDTH_INCREASE_DP : 0);
  const routeColor = isNight ? colors.routeOnDark : mapColors.route;
  return {
    path,
    isGeodesic: true,
    blocksLabels: true,
    stroke: { color: state === 'inactive' ? mapColors.inactiveLeg : routeColor, width },
    casing: { color: isNight ? mapColors.nightHalo : mapColors.casing, width: width + (isTransit ? 3 : 2) },
  };
}

function getLegState(legIndex: number, activeLegIndex: number | null | undefined): LegState {
  if (activeLegIndex === undefined) return 'planned';
  return legIndex === activeLegIndex ? 'active' : 'inactive';
}

interface RouteLineOptions {
  readonly activeLegIndex: number | null | undefined;
  readonly isEditable: boolean;
  readonly isNight: boolean;
}

/** The active leg is last, so it is drawn above a leg that returns along the same line. */
export function buildRouteLines(
  legs: readonly PathLeg[],
  { activeLegIndex, isEditable, isNight }: RouteLineOptions,
): MapLine[] {
  const lines = legs.map(({ kind, from, to, waypointId, waypointIndex }, legIndex): MapLine => {
    const line = createLegLine([from, to], kind, getLegState(legIndex, activeLegIndex), isNight);
    const target: RouteTarget = { kind: 'leg', id: waypointId, waypointIndex };
    return kind === 'transit' ? { ...line, target, isDraggable: isEditable } : line;
  });
  return [
    ...lines.filter((_, legIndex) => legIndex !== activeLegIndex),
    ...lines.filter((_, legIndex) => legIndex === activeLegIndex),
  ];
}
