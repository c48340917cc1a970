import type { Waypoint } from '../mission/mission';

export type FlightRules = Waypoint['flightRules'];

export interface SpeedAndLevel {
  /** True airspeed. Null for a Mach number, and where the text gives none. */
  readonly speedKt: number | null;
  /** Null for the level `VFR`. */
  readonly levelFt: number | null;
}

/** A point that a route text names, with the way to it and the changes that begin there. */
export interface RouteStep {
  /** Null is direct. */
  readonly airway: string | null;
  readonly point: string;
  readonly speedAndLevel: SpeedAndLevel | null;
  readonly flightRules: FlightRules | null;
}

/** Item 15 of a flight plan, or a route that a pilot typed. */
export interface FiledRoute {
  readonly speedAndLevel: SpeedAndLevel | null;
  readonly steps: readonly RouteStep[];
  /** A designator after the last point, which item 15 allows for a STAR. */
  readonly arrivalProcedure: string | null;
}
