import type { Aircraft } from '../../src/domain/aircraft/aircraft';
import { getTypeModel } from '../../src/domain/aircraft/typeModels';
import {
  createConfigChangeAction,
  createHoverAction,
  createLandingAction,
  createSarPatternAction,
  saveAction,
} from '../../src/domain/mission/actionEdits';
import type {
  ConfigChangeParams,
  HoverParams,
  LandingParams,
  SarPatternParams,
} from '../../src/domain/mission/legAction';
import type { Mission } from '../../src/domain/mission/mission';
import { computeMissionPlan } from '../../src/domain/plan/computeMissionPlan';
import type { MissionPlan, PlanInput } from '../../src/domain/plan/missionPlan';
import type { PlanWarning } from '../../src/domain/plan/planWarning';
import { MS_PER_MINUTE } from '../../src/domain/units/conversionFactors';
import { createAircraftFixture } from './aircraftFixtures';
import { FIXTURE_DEPARTURE_AT } from './missionFixtures';

type Timed<Params> = Partial<Params> & { readonly durationMin?: number };

/** An H225 of 6,700 kg that flies 2 NM and burns 10 kg per minute, so the default reserve is 300 kg. */
export const ROUND_FIGURE_AIRCRAFT = createAircraftFixture({
  id: 'aircraft-1',
  cruiseSpeedKt: 120,
  fuelBurnKgPerH: 600,
});

/** Its OGE limit is 10,000 kg, less 200 kg per 1,000 ft up to 10,000 ft, and less 20 kg per °C. */
export const LINEAR_HOVER_AIRCRAFT: Aircraft = {
  ...ROUND_FIGURE_AIRCRAFT,
  operatorData: {
    ...ROUND_FIGURE_AIRCRAFT.operatorData,
    hoverOge: {
      pressureAltsFt: [0, 10_000],
      tempsC: [-20, 50],
      limitsKg: [
        [10_400, 9000],
        [8400, 7000],
      ],
    },
  },
};

export function computePlanFixture(mission: Mission, overrides: Partial<PlanInput> = {}): MissionPlan {
  const aircraft = overrides.aircraft ?? ROUND_FIGURE_AIRCRAFT;
  return computeMissionPlan({
    mission,
    aircraft,
    typeModel: getTypeModel(aircraft.typeModelId),
    weather: null,
    terrain: null,
    ...overrides,
  });
}

/** The action's id is `hover-<waypointIndex>`. The other three kinds follow the same scheme. */
export function addHover(
  mission: Mission,
  waypointIndex: number,
  { durationMin = 10, ...params }: Timed<HoverParams> = {},
): Mission {
  const action = createHoverAction(`hover-${waypointIndex}`, `waypoint-${waypointIndex}`);
  return saveAction(mission, { ...action, durationMin, params: { ...action.params, ...params } });
}

export function addLanding(
  mission: Mission,
  waypointIndex: number,
  { durationMin = 0, ...params }: Timed<LandingParams> = {},
): Mission {
  const action = createLandingAction(`landing-${waypointIndex}`, `waypoint-${waypointIndex}`);
  return saveAction(mission, { ...action, durationMin, params: { ...action.params, ...params } });
}

export function addSearch(mission: Mission, waypointIndex: number, params: Partial<SarPatternParams> = {}): Mission {
  const action = createSarPatternAction(`search-${waypointIndex}`, `waypoint-${waypointIndex}`);
  return saveAction(mission, { ...action, params: { ...action.params, ...params } });
}

export function addConfigChange(
  mission: Mission,
  waypointIndex: number,
  params: Partial<ConfigChangeParams> = {},
): Mission {
  const action = createConfigChangeAction(`config-${waypointIndex}`, `waypoint-${waypointIndex}`, 'Doors open');
  return saveAction(mission, { ...action, params: { ...action.params, ...params } });
}

export function getTimeAfterDeparture(elapsedMin: number): string {
  return new Date(Date.parse(FIXTURE_DEPARTURE_AT) + elapsedMin * MS_PER_MINUTE).toISOString();
}

/** Minutes from the departure to the arrival at each waypoint. */
export function listArrivalMinutes({ rows, takeOff }: MissionPlan): (number | null)[] {
  return rows.map(({ estimate }) => estimate && (estimate.arrival.timeMs - takeOff.timeMs) / MS_PER_MINUTE);
}

export function listArrivalFuelKg({ rows }: MissionPlan): (number | null)[] {
  return rows.map(({ estimate }) => estimate && Math.round(estimate.arrival.fuelKg));
}

/** Errors and warnings, without cautions. */
export function listWarningKinds({ warnings }: MissionPlan): PlanWarning['kind'][] {
  return warnings.filter(({ severity }) => severity !== 'caution').map(({ kind }) => kind);
}

export function getWarning({ warnings }: MissionPlan, kind: PlanWarning['kind']): PlanWarning {
  const warning = warnings.find((candidate) => candidate.kind === kind);
  if (!warning) throw new Error(`the plan has no ${kind} warning, got [${warnings.map(({ id }) => id).join(', ')}]`);
  return warning;
}
