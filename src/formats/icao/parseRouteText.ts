import type { FiledRoute, FlightRules, RouteStep } from '../../domain/ifr/filedRoute';
import type { RouteFault } from '../../domain/ifr/validation/flightPlanFault';
import { DESIGNATOR_PATTERN, NAMED_POINT_PATTERN, parseSpeedAndLevel, POSITION_PATTERN } from './icaoFields';

const FLIGHT_RULES = new Map<string | undefined, FlightRules>([
  ['IFR', 'ifr'],
  ['VFR', 'vfr'],
]);

export function isIcaoPoint(name: string): boolean {
  return NAMED_POINT_PATTERN.test(name) || POSITION_PATTERN.test(name);
}

/**
 * Parses the upper-case elements of item 15. `isPoint` can admit identifiers that ICAO does not, such as `19CO`.
 * Cruise climbs (`C/`) and the IFPS extensions are reported as unexpected.
 */
export function parseRouteText(
  text: string,
  isPoint: (name: string, elementIndex: number) => boolean = isIcaoPoint,
): FiledRoute | RouteFault {
  const elements = text.trim().split(/\s+/);
  const initialSpeedAndLevel = parseSpeedAndLevel(elements[0] ?? '');
  const steps: RouteStep[] = [];
  /** `DCT` or the designator that leads to the next point. */
  let connector: string | null = null;

  for (let index = initialSpeedAndLevel ? 1 : 0; index < elements.length; index++) {
    const element = elements[index] ?? '';
    const [point = '', change, ...surplus] = element.split('/');
    const airway = connector === 'DCT' ? null : connector;

    if (isPoint(point, index)) {
      const speedAndLevel = change === undefined ? null : parseSpeedAndLevel(change);
      const isChangeMalformed = change !== undefined && (!speedAndLevel || surplus.length > 0);
      if (isChangeMalformed) return { kind: 'unexpectedElement', element };
      if (airway !== null && POSITION_PATTERN.test(point)) return { kind: 'notOnAirway', point, airway };

      const flightRules = FLIGHT_RULES.get(elements[index + 1]) ?? null;
      if (flightRules) index++;
      steps.push({ airway, point, speedAndLevel, flightRules });
      connector = null;
    } else if (connector === null && (element === 'DCT' || DESIGNATOR_PATTERN.test(element))) {
      connector = element;
    } else {
      return airway === null ? { kind: 'unexpectedElement', element } : { kind: 'missingExitFix', airway };
    }
  }
  return { speedAndLevel: initialSpeedAndLevel, steps, arrivalProcedure: connector === 'DCT' ? null : connector };
}
