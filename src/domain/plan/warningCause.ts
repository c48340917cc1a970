import type { Station } from '../aircraft/loadingData';
import type { AirspaceWarning } from '../airspace/airspaceWarning';
import type { Balance } from '../loading/assessBalance';
import type { LandingAction } from '../mission/legAction';
import type { HoverAssessment } from '../performance/assessHover';
import type { VneAssessment } from '../performance/vne';
import type { Wind } from '../route/windTriangle';
import type { TerrainWarning } from '../terrain/terrainWarning';
import type { WeatherWarning } from '../weather/weatherWarning';
import type { CruiseCheck, HoverCheck, HoverWorstCase } from './planRow';
import type { PlanAir } from './planStep';

/** `waypointIds` are in route order. The figures are those of the worst waypoint. */
interface Cause<Kind extends string> {
  readonly kind: Kind;
  readonly waypointIds: readonly string[];
}

export interface LegNotFlyable extends Cause<'legNotFlyable'> {
  readonly legKind: 'transit' | 'pattern' | 'alternate';
  readonly trueAirspeedKt: number;
  readonly wind: Wind;
}

export interface FuelShortfall extends Cause<'fuelExhausted' | 'fuelBelowReserve' | 'belowMinimumFuel'> {
  /** Landing at which the fuel is taken on; null is the departure. */
  readonly refuelAction: LandingAction | null;
  readonly onBoardKg: number;
  readonly minimumKg: number;
  readonly reserveKg: number;
  readonly lowestFuelKg: number;
}

export interface FuelAboveCapacity extends Cause<'fuelAboveCapacity'> {
  readonly refuelAction: LandingAction | null;
  readonly onBoardKg: number;
  readonly capacityKg: number;
}

export interface OverMtow extends Cause<'overMtow'> {
  readonly balance: Balance;
}

export interface OutsideEnvelope extends Cause<'outsideEnvelope'> {
  readonly direction: 'forward' | 'aft' | 'left' | 'right' | 'overweight' | 'underweight' | 'outside';
  readonly balance: Balance;
  /** True when every planned state is inside and only a zero-fuel point is outside. */
  readonly isZeroFuelOnly: boolean;
}

export interface StationOverload extends Cause<'stationOverload'> {
  readonly station: Station;
  readonly weightKg: number;
  readonly maxWeightKg: number;
}

export interface SharedSeat extends Cause<'sharedSeat'> {
  readonly station: Station;
  readonly itemNames: readonly string[];
}

export interface NoItemArm extends Cause<'noItemArm'> {
  readonly itemNames: readonly string[];
}

export interface NoCgData extends Cause<'noCgData'> {
  readonly missing: 'envelope' | 'lateralEnvelope' | 'fuelArm' | 'lateralArm';
}

export interface HoverLimit extends Cause<'hoverLimit'> {
  readonly check: HoverCheck;
  readonly air: PlanAir;
  readonly assessment: HoverAssessment;
}

export interface HoverWorstCaseCause extends Cause<'hoverWorstCase'> {
  /** `temperature` is ISA + 25 °C where ISA is assumed. `weight` is fuel that may remain unburned. */
  readonly reason: 'temperature' | 'weight';
  readonly check: HoverCheck;
  readonly worstCase: HoverWorstCase;
}

export interface HoverNotSubstantiated extends Cause<'hoverNotSubstantiated'> {
  readonly densityAltFt: number;
  /** True when only the worst case of an assumed temperature is above the substantiated density altitude. */
  readonly isWorstCaseOnly: boolean;
}

export interface NoHoverData extends Cause<'noHoverData'> {
  readonly missing: 'elevation' | 'chart' | 'chartCell';
}

export interface PowerExceeded extends Cause<'powerExceeded'> {
  readonly check: CruiseCheck;
}

export interface VneExceeded extends Cause<'vneExceeded'> {
  readonly trueAirspeedKt: number;
  readonly vne: VneAssessment;
}

export interface OutsideVneChart extends Cause<'outsideVneChart'> {
  readonly air: PlanAir;
}

export interface TimeConstraintMissed extends Cause<'timeConstraintMissed'> {
  readonly requiredAtMs: number;
  readonly earliestAtMs: number;
  /** False when an earlier time constraint would absorb an earlier departure. */
  readonly canMoveDeparture: boolean;
}

export interface NoWeather extends Cause<'noWeather'> {
  readonly assumed: 'windAndTemperature' | 'wind' | 'temperature';
}

export interface NavdbNotCurrent extends Cause<'navdbNotCurrent'> {
  readonly regionNames: readonly string[];
}

export type WarningCause =
  | Cause<'tooFewWaypoints' | 'noCrew' | 'outsideForecast'>
  | LegNotFlyable
  | FuelShortfall
  | FuelAboveCapacity
  | OverMtow
  | OutsideEnvelope
  | StationOverload
  | SharedSeat
  | NoItemArm
  | NoCgData
  | HoverLimit
  | HoverWorstCaseCause
  | HoverNotSubstantiated
  | NoHoverData
  | PowerExceeded
  | VneExceeded
  | OutsideVneChart
  | TimeConstraintMissed
  | NoWeather
  | NavdbNotCurrent
  | TerrainWarning
  | AirspaceWarning
  | WeatherWarning;
