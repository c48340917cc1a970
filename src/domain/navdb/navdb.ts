import type { BoundingBox } from '../geodesy/boundingBox';
import type { LatLon } from '../geodesy/latLon';
import type { Airspace } from './airspace';
import type { AirwaySegment } from './airway';
import type { NavPoint, NavPointKind, Site } from './navPoint';
import type { Obstacle } from './obstacle';

export interface SearchOptions {
  /** Orders equal matches by distance. When null they are ordered by display priority. */
  readonly near: LatLon | null;
  readonly limit: number;
}

export interface NearestSiteOptions {
  readonly limit: number;
  readonly kinds?: readonly Site['kind'][];
  readonly maxDistanceNm?: number;
}

export interface PointFilter {
  readonly kinds?: readonly NavPointKind[];
  /** See `computeDisplayPriority`. */
  readonly minPriority?: number;
  readonly limit?: number;
}

export interface ObstacleFilter {
  readonly minHeightAglFt?: number;
  readonly limit?: number;
}

/** Synchronous queries of a navigation database. Every box may cross the antimeridian. */
export interface Navdb {
  /**
   * Finds the points in which every word of `query` is a prefix of a code or of a word of the name, ignoring case and
   * accents. An exact identifier or town name ranks first, then whole-word matches, then prefix matches.
   */
  searchPoints(query: string, options: SearchOptions): NavPoint[];
  /** Returns every site, navaid and fix whose `ident` equals the argument, ignoring case, nearest first. */
  findPointsByIdent(ident: string, near: LatLon | null): NavPoint[];
  /** Nearest first, by great-circle distance. */
  findNearestSites(position: LatLon, options: NearestSiteOptions): Site[];
  /** Highest display priority first, in an order that does not depend on the box. */
  findPointsInBox(box: BoundingBox, filter?: PointFilter): NavPoint[];
  /** Returns the segments of every airway of that name, ignoring case, in no particular order. */
  findAirwaySegments(airway: string): AirwaySegment[];
  /** Returns the segments whose bounding box intersects `box`. */
  findAirwaySegmentsInBox(box: BoundingBox): AirwaySegment[];
  /** Returns the volumes whose bounding box intersects `box`. */
  findAirspacesInBox(box: BoundingBox): Airspace[];
  /** Tallest above ground first. */
  findObstaclesInBox(box: BoundingBox, filter?: ObstacleFilter): Obstacle[];
  /** Where this is false, obstacles are unknown rather than absent. */
  hasObstacleCoverage(position: LatLon): boolean;
  /** Where this is false, airspace is unknown rather than absent. */
  hasAirspaceCoverage(position: LatLon): boolean;
}

/** Everything that one navdb file holds. */
export interface NavdbContent {
  readonly points: readonly NavPoint[];
  readonly airwaySegments: readonly AirwaySegment[];
  readonly airspaces: readonly Airspace[];
  readonly obstacles: readonly Obstacle[];
  readonly obstacleCoverage: readonly BoundingBox[];
  readonly airspaceCoverage: readonly BoundingBox[];
}

export const EMPTY_NAVDB_CONTENT: NavdbContent = {
  points: [],
  airwaySegments: [],
  airspaces: [],
  obstacles: [],
  obstacleCoverage: [],
  airspaceCoverage: [],
};
