import type { LatLon } from '../geodesy/latLon';

export type ObstacleType = 'tower' | 'windTurbine' | 'powerLine' | 'building' | 'stack' | 'pole' | 'other';

export interface Obstacle extends LatLon {
  /** The publisher's number, such as "08-000066". */
  readonly id: string;
  readonly type: ObstacleType;
  readonly heightAglFt: number;
  /** Elevation of the top above mean sea level. */
  readonly topElevationFt: number;
  /** Null is unknown. */
  readonly isLighted: boolean | null;
  readonly isVerified: boolean;
}
