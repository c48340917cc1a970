import { findRouteFaults, type RouteContext } from '../../domain/ifr/validation/findRouteFaults';
import type { FlightPlanFault } from '../../domain/ifr/validation/flightPlanFault';
import { findItemFaults, getInitialRules } from './findItemFaults';
import { parseFlightPlan } from './parseFlightPlan';
import { parseRouteText } from './parseRouteText';

/** Checks the text of an FPL message. Without `routeContext`, item 15 is not checked against navigation data. */
export function validateFlightPlan(text: string, routeContext: RouteContext | null): FlightPlanFault[] {
  const message = parseFlightPlan(text);
  if (Array.isArray(message)) return message;

  const route = parseRouteText(message.route);
  if ('kind' in route) return [route];
  if (!route.speedAndLevel) return [{ kind: 'malformedItem', item: 15 }];

  const routeFaults = routeContext ? findRouteFaults(route, getInitialRules(message), routeContext) : [];
  return [...findItemFaults(message, route), ...routeFaults];
}
