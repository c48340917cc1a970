import { expandBox } from '../../domain/geodesy/expandBox';
import { hasGnss } from '../../domain/ifr/aircraftEquipment';
import { getSectorSites } from '../../domain/ifr/sectorSites';
import type { RouteContext } from '../../domain/ifr/validation/findRouteFaults';
import type { FlightPlanFault } from '../../domain/ifr/validation/flightPlanFault';
import type { Waypoint } from '../../domain/mission/mission';
import type { Navdb } from '../../domain/navdb/navdb';
import type { MissionPlan, PlanSector } from '../../domain/plan/missionPlan';
import { padDigits } from '../../domain/text/padDigits';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../domain/units/conversionFactors';
import { buildFlightPlan, type FilingDetails } from './buildFlightPlan';
import type { FlightPlanMessage } from './flightPlanMessage';
import { formatElapsedTime } from './icaoFields';
import { type FlownSector, formatRoutePoint } from './listFiledLegs';
import { serializeFlightPlan } from './serializeFlightPlan';
import { validateFlightPlan } from './validateFlightPlan';

export interface PreparedFlightPlan {
  readonly message: FlightPlanMessage;
  readonly messageText: string;
  /** Item 19, which is given to the filing office and is not part of the message. */
  readonly supplementaryText: string;
  readonly enduranceMin: number;
  /** At take-off. */
  readonly personCount: number;
  readonly faults: readonly FlightPlanFault[];
  /** False when the route follows an airway where no installed pack has airways. */
  readonly isRouteChecked: boolean;
}

function createRouteContext(plan: MissionPlan, sector: PlanSector, navdb: Navdb): RouteContext | null {
  const waypoints = plan.mission.waypoints.slice(sector.fromWaypointIndex, sector.toWaypointIndex + 1);
  const hasAirwayData = ({ lat, lon }: Waypoint): boolean =>
    navdb.findAirwaySegmentsInBox(expandBox({ west: lon, south: lat, east: lon, north: lat }, 1)).length > 0;
  const airwayFixes = waypoints.filter(({ airway }, index) => (index > 0 && airway) || waypoints[index + 1]?.airway);
  if (!airwayFixes.every(hasAirwayData)) return null;

  const waypointsByPoint = new Map(waypoints.map((waypoint) => [formatRoutePoint(waypoint), waypoint]));
  return {
    ...getSectorSites(plan, sector),
    hasGnss: hasGnss(plan.aircraft),
    timeMs: sector.takeOff.timeMs,
    data: {
      findAirwaySegments: (airway) => navdb.findAirwaySegments(airway),
      findPoint: (name) => waypointsByPoint.get(name) ?? null,
    },
  };
}

/** The planned flight, and then the landing fuel at the planning rate. */
function computeEnduranceMin({ model }: MissionPlan, { takeOff, landing }: FlownSector): number {
  const remainingMin = (landing.fuelKg / model.fuelBurnKgPerH) * MINUTES_PER_HOUR;
  const enduranceMs = landing.timeMs - takeOff.timeMs + remainingMin * MS_PER_MINUTE;
  return Math.max(0, Math.floor(Math.round(enduranceMs) / MS_PER_MINUTE));
}

function formatSupplementaryText(
  { states }: MissionPlan,
  { takeOff, landing }: FlownSector,
  enduranceMin: number,
): string {
  const { personCount } = takeOff.load;
  const airborneStates = states.filter(({ timeMs }) => timeMs > takeOff.timeMs && timeMs < landing.timeMs);
  const maxPersonCount = Math.max(...[landing, ...airborneStates].map(({ load }) => load.personCount));
  return [
    `E/${formatElapsedTime(enduranceMin)}`,
    `P/${personCount > 0 ? padDigits(personCount, 3) : 'TBN'}`,
    ...(maxPersonCount > personCount ? [`N/UP TO ${maxPersonCount} PERSONS AFTER HOIST`] : []),
  ].join(' ');
}

/** Writes and checks the flight plan of one sector. Returns null when a leg of the sector cannot be flown. */
export function prepareFlightPlan(
  plan: MissionPlan,
  sectorIndex: number,
  details: FilingDetails,
  navdb: Navdb | null,
): PreparedFlightPlan | null {
  const sector = plan.sectors[sectorIndex];
  if (!sector?.landing) return null;

  const flownSector = { ...sector, landing: sector.landing };
  const message = buildFlightPlan(plan, flownSector, details);
  const messageText = serializeFlightPlan(message);
  const routeContext = navdb && createRouteContext(plan, sector, navdb);
  const faults = validateFlightPlan(messageText, routeContext);
  if (sector.landing.fuelKg <= 0) faults.push({ kind: 'enduranceTooShort' });
  const enduranceMin = computeEnduranceMin(plan, flownSector);
  return {
    message,
    messageText,
    supplementaryText: formatSupplementaryText(plan, flownSector, enduranceMin),
    enduranceMin,
    personCount: sector.takeOff.load.personCount,
    faults,
    isRouteChecked: routeContext !== null,
  };
}
