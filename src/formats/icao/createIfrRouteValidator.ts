import { groupBy } from '../../domain/collections/groupBy';
import type { IfrRoute, IfrRouteQuery } from '../../domain/ifr/ifrRoute';
import { findRouteFaults } from '../../domain/ifr/validation/findRouteFaults';
import type { FlightPlanFault } from '../../domain/ifr/validation/flightPlanFault';
import type { AirwaySegment } from '../../domain/navdb/airway';
import { createPositionPoint } from '../../domain/route/positionPoint';
import { parseRouteText } from './parseRouteText';
import { serializeRouteText } from './serializeRouteText';

type IfrRouteValidator = (route: IfrRoute, query: IfrRouteQuery) => FlightPlanFault[];

function serializeIfrRoute({ waypoints, arrivalAltFt }: IfrRoute, speedKt: number): string {
  const legs = [...waypoints, { ident: '', airway: null, altFt: arrivalAltFt }];
  return serializeRouteText(
    legs.map(({ ident, airway, altFt }) => ({ point: ident, airway, speedKt, levelFt: altFt, flightRules: 'ifr' })),
  );
}

/** The validator reads a route as ATC would, from its item 15 and the published segments. It never sees the graph. */
export function createIfrRouteValidator(segments: readonly AirwaySegment[], timeMs: number): IfrRouteValidator {
  const segmentsByAirway = groupBy(segments, ({ airway }) => airway);

  return (route, { departure, destination, cruiseSpeedKt, hasGnss }) => {
    const filedRoute = parseRouteText(serializeIfrRoute(route, cruiseSpeedKt));
    if ('kind' in filedRoute) return [filedRoute];
    return findRouteFaults(filedRoute, 'ifr', {
      departure: createPositionPoint('departure', departure),
      destination: createPositionPoint('destination', destination),
      data: { findAirwaySegments: (airway) => segmentsByAirway.get(airway) ?? [], findPoint: () => null },
      hasGnss,
      timeMs,
    });
  };
}
