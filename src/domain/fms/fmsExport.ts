import type { LatLon } from '../geodesy/latLon';

export const FMS_VERSIONS = ['gtn', 'g1000'] as const;
export type FmsVersion = (typeof FMS_VERSIONS)[number];

/** The G1000H holds 99 waypoints in a flight plan and the NXi 100; `g1000` serves both. */
export const MAX_PART_POINT_COUNTS: Readonly<Record<FmsVersion, number>> = { gtn: 100, g1000: 99 };
export const MAX_USER_WAYPOINT_COUNT = 1000;

/** A point as the unit stores it. Every type but `user` refers to the unit's own navigation database. */
export interface FmsWaypoint extends LatLon {
  readonly identifier: string;
  readonly type: 'airport' | 'vor' | 'ndb' | 'intersection' | 'user';
  /** ARINC 424 region, such as "K2". */
  readonly icaoRegion: string | null;
  /** The point's name in the app, unmodified. */
  readonly name: string;
  readonly isPatternPoint: boolean;
}

export interface FmsRoutePoint {
  readonly waypoint: FmsWaypoint;
  /** Airway from the previous point. Set only when both points are published fixes or navaids. */
  readonly airway: string | null;
}

export interface FmsExport {
  readonly version: FmsVersion;
  readonly missionName: string;
  /** ISO 8601. */
  readonly missionUpdatedAt: string;
  /** One flight plan each. A part starts at the last point of the previous part. */
  readonly parts: readonly (readonly FmsRoutePoint[])[];
  /** The chosen user points that the route does not contain. */
  readonly offRouteWaypoints: readonly FmsWaypoint[];
  /** The distinct waypoints of type `user`, on and off the route. */
  readonly userWaypoints: readonly FmsWaypoint[];
}
