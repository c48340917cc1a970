import type { HoverAction, LandingAction, MarginBasis } from '../mission/legAction';
import type { Waypoint } from '../mission/mission';
import type { HoverAssessment } from '../performance/assessHover';
import type { CruisePower, Power } from '../performance/power';
import type { VneAssessment } from '../performance/vne';
import type { SunTimes } from '../route/sunTimes';
import type { WaypointRole } from '../route/waypointRole';
import type { AlternateLeg, PlanAir, PlanLeg, PlanState, PlanStep, PlanWeather } from './planStep';

/** `marginal` is within the limit as planned, and its worst case does not pass or is not substantiated. */
export type CheckStatus = 'passed' | 'noData' | 'marginal' | 'failed';

export interface HoverWorstCase {
  readonly weightKg: number;
  readonly tempC: number;
  readonly assessment: HoverAssessment;
}

export interface HoverCheck extends PlanWeather {
  /** A `flyOver` check is for information: it has no worst case and does not affect the row's status. */
  readonly phase: 'takeOff' | 'hover' | 'landing' | 'flyOver';
  /** Null for the first take-off, the final landing and a fly-over. */
  readonly action: HoverAction | LandingAction | null;
  readonly basis: MarginBasis;
  readonly state: PlanState;
  /** Null when the altitude is unknown. */
  readonly assessment: HoverAssessment | null;
  readonly worstCase: HoverWorstCase | null;
  readonly status: CheckStatus;
}

/** Continuous power and Vne on a transit leg or a SAR pattern, at its initial weight. */
export interface CruiseCheck {
  readonly air: PlanAir;
  readonly trueAirspeedKt: number;
  readonly power: CruisePower;
  readonly vne: VneAssessment | null;
}

export interface RowEstimate {
  /** Before the first action. At the first waypoint it is the take-off. */
  readonly arrival: PlanState;
  /** After the last action. */
  readonly departure: PlanState;
  /** Every state from `arrival` to `departure`. */
  readonly states: readonly PlanState[];
  readonly heaviest: PlanState;
  /** Minimum fuel on arrival; null when a later leg cannot be flown. */
  readonly minimumFuelKg: number | null;
  /** One for each take-off, hover and landing at the waypoint, or a single `flyOver` check. */
  readonly hoverChecks: readonly HoverCheck[];
  /** The check with the worst status and the least margin. It supplies the row's wind and air. */
  readonly governingHover: HoverCheck;
  readonly cruiseChecks: readonly CruiseCheck[];
  /** Hover power out of ground effect at a site, and cruise power elsewhere. Null when the altitude is unknown. */
  readonly power: Power | null;
  readonly alternateLeg: AlternateLeg | null;
  /** At the departure and at each landing. */
  readonly sunTimes: SunTimes | null;
}

export interface PlanRow {
  readonly waypoint: Waypoint;
  readonly role: WaypointRole;
  /** Site elevation, hover altitude or cruise altitude, by role. Null when unknown. */
  readonly altFt: number | null;
  readonly groundElevationFt: number | null;
  /** The transit leg into the waypoint; null at the departure. */
  readonly leg: PlanLeg | null;
  /** From the transit into the waypoint to the departure from it. */
  readonly steps: readonly PlanStep[];
  /** Null from the first waypoint that cannot be reached. */
  readonly estimate: RowEstimate | null;
  readonly status: CheckStatus;
}
