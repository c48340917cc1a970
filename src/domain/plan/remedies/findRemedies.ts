import { MS_PER_MINUTE } from '../../units/conversionFactors';
import { computeMissionPlan } from '../computeMissionPlan';
import type { MissionPlan } from '../missionPlan';
import { computeDelayMin } from '../schedule';
import { roundUpMinimumFuelKg } from '../startFuelRange';
import type {
  FuelAboveCapacity,
  FuelShortfall,
  PowerExceeded,
  TimeConstraintMissed,
  VneExceeded,
  WarningCause,
} from '../warningCause';
import { findWeightRemedy } from './findWeightRemedy';
import { applyRemedy, type EditRemedy, type Remedy } from './remedy';

const SPEED_STEP_KT = 5;

function createFuelRemedy({ refuelAction, onBoardKg }: FuelShortfall | FuelAboveCapacity, fuelKg: number): Remedy {
  return {
    kind: 'changeFuel',
    changes: [{ refuelAction, fuelKg, changeKg: fuelKg - onBoardKg }],
    aboveReserveKg: null,
    isSizedForWorstCase: false,
  };
}

function listTimeRemedies({ mission }: MissionPlan, warning: TimeConstraintMissed): Remedy[] {
  const delayMs = computeDelayMin(warning) * MS_PER_MINUTE;
  const arrivalRemedies = warning.waypointIds.map((waypointId): Remedy => ({
    kind: 'acceptArrival',
    waypointId,
    arrivalAtMs: warning.requiredAtMs + delayMs,
  }));
  if (!warning.canMoveDeparture) return arrivalRemedies;
  return [{ kind: 'moveDeparture', departureAtMs: Date.parse(mission.departureAt) - delayMs }, ...arrivalRemedies];
}

/** The highest multiple of 5 kt that clears the warning. A leg that is already slower keeps its speed. */
function findSpeedRemedy(plan: MissionPlan, warning: PowerExceeded | VneExceeded): Remedy | null {
  const namedIds = new Set(warning.waypointIds);
  const legSpeeds = plan.rows.flatMap(({ waypoint, leg }) =>
    leg?.flight && namedIds.has(waypoint.id) ? [{ id: waypoint.id, speedKt: leg.flight.trueAirspeedKt }] : [],
  );
  const fastestKt = Math.max(0, ...legSpeeds.map(({ speedKt }) => speedKt));
  const firstSpeedKt = (Math.ceil(fastestKt / SPEED_STEP_KT) - 1) * SPEED_STEP_KT;

  for (let speedKt = firstSpeedKt; speedKt >= plan.aircraft.minCruiseSpeedKt; speedKt -= SPEED_STEP_KT) {
    const waypointIds = legSpeeds.filter((leg) => leg.speedKt > speedKt).map(({ id }) => id);
    const remedy: EditRemedy = { kind: 'reduceSpeed', waypointIds, speedKt };
    const { warnings } = computeMissionPlan({ ...plan, mission: applyRemedy(plan.mission, remedy) });
    if (!warnings.some(({ kind }) => kind === warning.kind || kind === 'legNotFlyable')) return remedy;
  }
  return null;
}

function findTemperatureRemedy({ rows }: MissionPlan, warning: WarningCause): Remedy | null {
  const namedIds = new Set<string>(warning.waypointIds);
  const waypointIds = rows
    .filter(
      ({ waypoint, estimate }) => namedIds.has(waypoint.id) && estimate?.governingHover.air?.tempSource === 'standard',
    )
    .map(({ waypoint }) => waypoint.id);
  return waypointIds.length > 0 ? { kind: 'enterTemperature', waypointIds } : null;
}

/** Returns the remedies of a warning, the preferred one first. It can compute the plan again, so call it on demand. */
export function findRemedies(plan: MissionPlan, warning: WarningCause): Remedy[] {
  switch (warning.kind) {
    case 'fuelExhausted':
    case 'fuelBelowReserve':
    case 'belowMinimumFuel': {
      const fuelKg = roundUpMinimumFuelKg(warning);
      return fuelKg <= plan.aircraft.maxFuelKg ? [createFuelRemedy(warning, fuelKg)] : [];
    }
    case 'fuelAboveCapacity':
      return [createFuelRemedy(warning, warning.capacityKg)];
    case 'overMtow':
      return [findWeightRemedy(plan, warning)].filter((remedy) => remedy !== null);
    case 'hoverLimit':
      return [findWeightRemedy(plan, warning), findTemperatureRemedy(plan, warning)].filter(
        (remedy) => remedy !== null,
      );
    case 'hoverWorstCase':
      return [findTemperatureRemedy(plan, warning), findWeightRemedy(plan, warning)].filter(
        (remedy) => remedy !== null,
      );
    case 'hoverNotSubstantiated':
      return [findTemperatureRemedy(plan, warning)].filter((remedy) => remedy !== null);
    case 'powerExceeded':
    case 'vneExceeded':
      return [findSpeedRemedy(plan, warning)].filter((remedy) => remedy !== null);
    case 'timeConstraintMissed':
      return listTimeRemedies(plan, warning);
    case 'belowSafeAltitude':
      return [{ kind: 'raiseAltitude', conflict: warning }];
    default:
      return [];
  }
}
