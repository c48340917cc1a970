import type { Balance } from '../loading/assessBalance';
import type { ZeroFuelLoad } from '../loading/zeroFuelLoad';
import type { Alternate, ConfigChangeParams, LegAction } from '../mission/legAction';
import type { LoadItem } from '../mission/mission';
import type { PathLeg } from '../route/routePath';
import type { Wind } from '../route/windTriangle';

/** `standard` is calm wind and the standard atmosphere, assumed where nothing else is known. */
export type WeatherSource = 'waypoint' | 'manual' | 'forecast' | 'standard';

export interface PlanWind extends Wind {
  readonly source: WeatherSource;
}

export interface PlanAir {
  readonly altFt: number;
  readonly pressureAltFt: number;
  readonly tempC: number;
  readonly tempSource: WeatherSource;
  readonly qnhHpa: number;
  readonly qnhSource: WeatherSource;
}

export interface PlanWeather {
  readonly wind: PlanWind;
  /** Null when the altitude is unknown. */
  readonly air: PlanAir | null;
}

/** Weather and heading are those of the leg's first segment. Ground speed is the mean over the leg. */
export interface LegFlight extends PlanWeather {
  readonly startTimeMs: number;
  readonly durationMin: number;
  readonly trueAirspeedKt: number;
  readonly groundSpeedKt: number;
  readonly headingTrueDeg: number;
  readonly fuelUsedKg: number;
}

export interface PlanLeg extends PathLeg {
  /** Cruise or search altitude above sea level; null when no elevation is known to derive it from. */
  readonly altFt: number | null;
  /** At the start of the leg. */
  readonly variationDeg: number;
  readonly courseMagneticDeg: number;
  /** Null from the first leg that cannot be flown. */
  readonly flight: LegFlight | null;
}

export interface AlternateLeg {
  readonly alternate: Alternate;
  readonly distanceNm: number;
  readonly courseTrueDeg: number;
  readonly trueAirspeedKt: number;
  readonly wind: PlanWind;
  /** Null when the leg cannot be flown. */
  readonly flight: LegFlight | null;
}

/** Everything on board except fuel. Consecutive states share one instance until the load changes. */
export interface PlanLoad {
  readonly items: readonly LoadItem[];
  readonly personCount: number;
  /** The last configuration change, or null before the first. */
  readonly configuration: ConfigChangeParams | null;
  readonly zeroFuelLoad: ZeroFuelLoad;
  readonly zeroFuelBalance: Balance;
}

/** The aircraft at one instant. */
export interface PlanState {
  readonly waypointIndex: number;
  readonly timeMs: number;
  /** Negative when the plan needs more than is on board. */
  readonly fuelKg: number;
  readonly weightKg: number;
  /** With earlier search patterns unflown and 70% of the burn. */
  readonly worstCaseWeightKg: number;
  readonly balance: Balance;
  readonly load: PlanLoad;
}

export type StepKind =
  LegAction['kind'] | 'transit' | 'holding' | 'patternReturn' | 'overheadDescent' | 'overheadClimb';

export interface TimeOnScene {
  /** Time beyond the planned duration until the fuel falls to the minimum. Negative when it already has. */
  readonly extraTimeMin: number;
  readonly leaveAtMs: number;
  readonly leaveFuelKg: number;
}

export interface PlanStep {
  readonly kind: StepKind;
  /** The waypoint at which the step takes place, or to which the transit leads. */
  readonly waypointIndex: number;
  /** Null for a step that is not one of the waypoint's actions. */
  readonly action: LegAction | null;
  /** One for each leg that the step flies. */
  readonly flights: readonly LegFlight[];
  readonly distanceNm: number;
  readonly durationMin: number;
  readonly fuelBurnKgPerH: number;
  readonly fuelUsedKg: number;
  readonly upliftKg: number;
  readonly itemsOn: readonly LoadItem[];
  readonly itemsOff: readonly LoadItem[];
  readonly start: PlanState;
  /** For a hover that takes a load on: that load with the fuel of `start`, as it can come on in the first minute. */
  readonly loaded: PlanState | null;
  readonly end: PlanState;
  readonly alternateLeg: AlternateLeg | null;
  /** Minimum fuel at the end of the step; null when a later leg cannot be flown. */
  readonly minimumFuelKg: number | null;
  /** For a hover or a SAR pattern. */
  readonly timeOnScene: TimeOnScene | null;
}
