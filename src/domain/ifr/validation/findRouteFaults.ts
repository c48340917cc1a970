import type { RoutePoint } from '../../mission/mission';
import type { FiledRoute, FlightRules } from '../filedRoute';
import { type ExpandedPoint, expandRoute, type RouteData } from './expandRoute';
import { findLegFaults, type LegConditions } from './findLegFaults';
import type { FlightPlanFault } from './flightPlanFault';

export interface RouteContext extends LegConditions {
  readonly departure: RoutePoint;
  readonly destination: RoutePoint;
  readonly data: RouteData;
}

/** Checks item 15 against the navigation data, from the departure to the destination. */
export function findRouteFaults(
  route: FiledRoute,
  initialRules: FlightRules,
  context: RouteContext,
): FlightPlanFault[] {
  const { departure, destination, data } = context;
  const points = expandRoute(route, { position: departure, flightRules: initialRules }, data);
  if ('kind' in points) return [points];

  const start: ExpandedPoint = {
    point: departure,
    airwayLeg: null,
    speedAndLevel: route.speedAndLevel,
    flightRules: initialRules,
  };
  const lastPoint = points.at(-1) ?? start;
  const lastStep = route.steps.at(-1);
  const end: ExpandedPoint = {
    point: destination,
    airwayLeg: null,
    speedAndLevel: lastStep?.speedAndLevel ?? lastPoint.speedAndLevel,
    flightRules: lastStep?.flightRules ?? lastPoint.flightRules,
  };
  return findLegFaults([start, ...points, end], context);
}
