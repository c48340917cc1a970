import type { LatLon } from '../geodesy/latLon';

export interface UserPoint extends LatLon {
  readonly id: string;
  readonly userId: string;
  readonly name: string;
  readonly createdAt: string;
  readonly source: 'manual' | 'inflightMark';
  readonly isLandingSite: boolean;
  readonly elevationFt: number | null;
  readonly notes: string;
}
