import type { LatLon } from '../../geodesy/latLon';
import type { RoutePoint } from '../../mission/mission';
import { MAX_WAYPOINT_COUNT } from '../../mission/missionLimits';
import type { Navdb } from '../../navdb/navdb';
import { type AirwayLeg, convertFixToRoutePoint } from '../airwayLeg';
import type { FiledRoute, FlightRules, RouteStep, SpeedAndLevel } from '../filedRoute';
import type { RouteFault } from './flightPlanFault';
import { findAirwayFix, traceAirway } from './traceAirway';

export interface RouteData extends Pick<Navdb, 'findAirwaySegments'> {
  /** Resolves a point that no airway of the route contains. */
  findPoint(name: string, near: LatLon): RoutePoint | null;
}

/** A point and the leg into it. */
export interface ExpandedPoint {
  readonly point: RoutePoint;
  /** Null for a direct leg. */
  readonly airwayLeg: AirwayLeg | null;
  readonly speedAndLevel: SpeedAndLevel | null;
  readonly flightRules: FlightRules;
}

interface RouteStart {
  readonly position: LatLon;
  readonly flightRules: FlightRules;
}

type StepPoint = Pick<ExpandedPoint, 'point' | 'airwayLeg'>;

function expandAirway(
  airway: string,
  from: string,
  to: string,
  near: LatLon,
  data: RouteData,
): StepPoint[] | RouteFault {
  const segments = data.findAirwaySegments(airway);
  const entryFix = findAirwayFix(segments, from, near);
  if (!entryFix) return { kind: 'notOnAirway', point: from, airway };
  if (!findAirwayFix(segments, to, near)) return { kind: 'notOnAirway', point: to, airway };

  const legs = traceAirway(segments, entryFix, to);
  if (!legs) return { kind: 'airwayGap', airway, from, to };
  return legs.map((airwayLeg) => ({ point: convertFixToRoutePoint(airwayLeg.to), airwayLeg }));
}

/** The airway that follows a point decides which of several points of that name is meant. */
function resolveDirectPoint(
  name: string,
  nextAirway: string | null,
  near: LatLon,
  data: RouteData,
): StepPoint[] | RouteFault {
  if (nextAirway === null) {
    const point = data.findPoint(name, near);
    return point ? [{ point, airwayLeg: null }] : { kind: 'unknownPoint', point: name };
  }
  const segments = data.findAirwaySegments(nextAirway);
  if (segments.length === 0) return { kind: 'unknownAirway', point: name, airway: nextAirway };
  const fix = findAirwayFix(segments, name, near);
  if (!fix) return { kind: 'notOnAirway', point: name, airway: nextAirway };
  return [{ point: convertFixToRoutePoint(fix), airwayLeg: null }];
}

/** Lists every point of `route`, with the fixes along its airways, or returns the first fault. */
export function expandRoute(route: FiledRoute, start: RouteStart, data: RouteData): ExpandedPoint[] | RouteFault {
  const { steps, arrivalProcedure } = route;
  const points: ExpandedPoint[] = [];
  let { speedAndLevel } = route;
  let { flightRules } = start;

  function expandStep({ airway, point }: RouteStep, stepIndex: number): StepPoint[] | RouteFault {
    const near = points.at(-1)?.point ?? start.position;
    const previousStep = steps[stepIndex - 1];
    if (airway === null) return resolveDirectPoint(point, steps[stepIndex + 1]?.airway ?? null, near, data);
    // A designator before the first point is an unknown site or a SID, and the data has no procedures.
    return previousStep
      ? expandAirway(airway, previousStep.point, point, near, data)
      : { kind: 'unknownPoint', point: airway };
  }

  for (const [stepIndex, step] of steps.entries()) {
    const stepPoints = expandStep(step, stepIndex);
    if ('kind' in stepPoints) return stepPoints;
    for (const stepPoint of stepPoints) points.push({ ...stepPoint, speedAndLevel, flightRules });
    if (points.length > MAX_WAYPOINT_COUNT) return { kind: 'tooManyWaypoints' };
    speedAndLevel = step.speedAndLevel ?? speedAndLevel;
    flightRules = step.flightRules ?? flightRules;
  }
  return arrivalProcedure === null ? points : { kind: 'missingExitFix', airway: arrivalProcedure };
}
