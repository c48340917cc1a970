import type { LatLon } from '../../domain/geodesy/latLon';
import { assignDefaultLevels } from '../../domain/ifr/assignDefaultLevels';
import type { FiledRoute, FlightRules } from '../../domain/ifr/filedRoute';
import { type ExpandedPoint, expandRoute } from '../../domain/ifr/validation/expandRoute';
import type { RouteFault } from '../../domain/ifr/validation/flightPlanFault';
import type { RoutePoint } from '../../domain/mission/mission';
import { MAX_WAYPOINT_COUNT, MIN_WAYPOINT_COUNT, MISSION_RANGES } from '../../domain/mission/missionLimits';
import { convertNavPointToRoutePoint } from '../../domain/navdb/convertNavPointToRoutePoint';
import type { Navdb } from '../../domain/navdb/navdb';
import { searchRoutePoints } from '../../domain/search/searchRoutePoints';
import { DESIGNATOR_PATTERN, parseSpeedAndLevel, POSITION_PATTERN } from './icaoFields';
import { isIcaoPoint, parseRouteText } from './parseRouteText';

const MAX_ELEMENT_COUNT = 3 * MAX_WAYPOINT_COUNT;
/** Other planners separate elements with dots, commas or arrows. */
const SEPARATORS = /[\s.,;>→\u200b]+/;

interface TypedRouteContext {
  readonly navdb: Navdb;
  /** Decides between points of one name until the route has a point of its own. */
  readonly near: LatLon;
  readonly timeMs: number;
}

function splitElements(text: string): string[] {
  const elements = text
    .toUpperCase()
    .split(SEPARATORS)
    .filter((element) => element !== '' && element !== '-');
  const [first = '', second = '', ...rest] = elements;
  // Planners that name the departure put the speed and level after it.
  return parseSpeedAndLevel(second) ? [second, first, ...rest] : elements;
}

function isOutOfRange(element: string): boolean {
  const { speedKt, levelFt } = parseSpeedAndLevel(element.split('/').at(-1) ?? '') ?? {};
  return (speedKt ?? 0) > MISSION_RANGES.speedKt.max || (levelFt ?? 0) > MISSION_RANGES.altitudeFt.max;
}

function inferInitialRules({ speedAndLevel, steps }: FiledRoute): FlightRules {
  const firstChange = steps.find(({ flightRules }) => flightRules !== null)?.flightRules;
  if (firstChange) return firstChange === 'ifr' ? 'vfr' : 'ifr';
  if (speedAndLevel) return speedAndLevel.levelFt === null ? 'vfr' : 'ifr';
  return steps.some(({ airway }) => airway !== null) ? 'ifr' : 'vfr';
}

function expandElements(
  elements: readonly string[],
  { navdb, near, timeMs }: TypedRouteContext,
): ExpandedPoint[] | RouteFault {
  if (elements.length > MAX_ELEMENT_COUNT) return { kind: 'tooManyWaypoints' };
  const outOfRangeElement = elements.find(isOutOfRange);
  if (outOfRangeElement) return { kind: 'outOfRange', element: outOfRangeElement };

  /** Some site identifiers are also airway names (T82). Such a name is a site at either end of the route. */
  function isPoint(name: string, elementIndex: number): boolean {
    if (isIcaoPoint(name)) return true;
    const isEnd = elementIndex === 0 || elementIndex === elements.length - 1;
    const isConnector = name === 'DCT' || (!isEnd && navdb.findAirwaySegments(name).length > 0);
    return !isConnector && navdb.findPointsByIdent(name, near).length > 0;
  }

  function findPoint(name: string, position: LatLon): RoutePoint | null {
    const [navPoint] = navdb.findPointsByIdent(name, position);
    if (navPoint) return convertNavPointToRoutePoint(navPoint);
    if (!POSITION_PATTERN.test(name)) return null;
    const [result] = searchRoutePoints(name, { navdb, userPoints: [], near: position, timeMs });
    return result ? { ...result.point, name } : null;
  }

  const route = parseRouteText(elements.join(' '), isPoint);
  if ('kind' in route) return route;
  const start = { position: near, flightRules: inferInitialRules(route) };
  return expandRoute(route, start, { findAirwaySegments: (airway) => navdb.findAirwaySegments(airway), findPoint });
}

/**
 * Reads a route such as `KPUB PUB V81 BRK KCOS`. Returns null for text that is not meant as a route: one that has no
 * airway or `DCT`, and is not a list of known points.
 */
export function resolveTypedRoute(text: string, context: TypedRouteContext): ExpandedPoint[] | RouteFault | null {
  const elements = splitElements(text);
  if (elements.length < MIN_WAYPOINT_COUNT) return null;

  const result = expandElements(elements, context);
  if (Array.isArray(result)) return result.length === 0 ? null : assignDefaultLevels(result, context.timeMs);
  const hasConnector = elements.slice(1).some((element) => element === 'DCT' || DESIGNATOR_PATTERN.test(element));
  return hasConnector || result.kind === 'tooManyWaypoints' ? result : null;
}
