import type { Aircraft } from '../aircraft/aircraft';
import type { AircraftModel } from '../aircraft/mergeOperatorData';
import type { TypeModel } from '../aircraft/typeModel';
import type { LandingAction } from '../mission/legAction';
import type { LoadItem, Mission } from '../mission/mission';
import type { RouteTerrain } from '../terrain/routeTerrain';
import type { WeatherSet } from '../weather/weatherSet';
import type { PlanRow } from './planRow';
import type { PlanLeg, PlanState, PlanStep } from './planStep';
import type { PlanWarning } from './planWarning';

export interface PlanInput {
  readonly mission: Mission;
  readonly aircraft: Aircraft;
  readonly typeModel: TypeModel;
  readonly weather: WeatherSet | null;
  readonly terrain: RouteTerrain | null;
}

/** The flight from one take-off to the next landing. */
export interface PlanSector {
  readonly index: number;
  readonly fromWaypointIndex: number;
  readonly toWaypointIndex: number;
  /** Landing actions that begin and end the sector. Null is the departure, or the end of the mission. */
  readonly startAction: LandingAction | null;
  readonly endAction: LandingAction | null;
  /** Every item except fuel that is on board at some time in the sector, including hoisted ones. */
  readonly items: readonly LoadItem[];
  readonly distanceNm: number;
  readonly takeOff: PlanState;
  /** Null when a leg of the sector cannot be flown. */
  readonly landing: PlanState | null;
}

/** Fuel from engine start or an uplift to the next uplift or the end. The six parts add up to `onBoardKg`. */
export interface FuelBreakdown {
  readonly fromWaypointIndex: number;
  readonly toWaypointIndex: number;
  /** Landing action at which this fuel is taken on; null is the departure. */
  readonly refuelAction: LandingAction | null;
  readonly steps: readonly PlanStep[];
  readonly onBoardKg: number;
  readonly taxiKg: number;
  readonly tripKg: number;
  readonly contingencyKg: number;
  readonly alternateKg: number;
  readonly reserveKg: number;
  /** Negative below minimum fuel. */
  readonly extraKg: number;
  readonly minimumKg: number;
  /** Time until the fuel at take-off is used up, at the aircraft's planning rate. */
  readonly enduranceMin: number;
}

/** A figure is null when the route is empty, a leg cannot be flown, or its data is missing. */
export interface PlanTotals {
  readonly distanceNm: number;
  /** From the departure time to the final landing, with ground time. */
  readonly durationMin: number | null;
  readonly flightTimeMin: number | null;
  readonly landingAtMs: number | null;
  readonly takeOffWeightKg: number;
  readonly tripFuelKg: number | null;
  readonly landingFuelKg: number | null;
  readonly reserveFuelKg: number;
  /** The least of any hover or search; null when the mission has neither. */
  readonly extraTimeOnSceneMin: number | null;
  /** The least of any take-off, hover or landing. Null when one has no figure, unless another is negative. */
  readonly hoverMarginKg: number | null;
  /** True when `hoverMarginKg` is read at a chart's edge, and so is a lower bound. */
  readonly isHoverMarginAtChartEdge: boolean;
  /** The worst status of those hover checks. */
  readonly hoverStatus: PlanRow['status'];
}

export interface MissionPlan extends PlanInput {
  /** The type model with the aircraft's operator data. */
  readonly model: AircraftModel;
  /** One for each waypoint, in the same order. */
  readonly rows: readonly PlanRow[];
  /** The flown path, with SAR patterns expanded. */
  readonly legs: readonly PlanLeg[];
  /** Everything that takes time, in order. Steps, states and sectors stop before a leg that cannot be flown. */
  readonly steps: readonly PlanStep[];
  /** The aircraft after the taxi fuel is burned. It exists for an empty route too. */
  readonly takeOff: PlanState;
  /** The trace of fuel, weight and CG from `takeOff` on. Each state has its zero-fuel point in `load`. */
  readonly states: readonly PlanState[];
  readonly sectors: readonly PlanSector[];
  readonly fuelBreakdowns: readonly FuelBreakdown[];
  readonly totals: PlanTotals;
  /** Errors first, then warnings, then cautions. */
  readonly warnings: readonly PlanWarning[];
}
