import type { LatLon } from '../geodesy/latLon';
import type { RoutePoint } from '../mission/mission';

export const MAX_POINT_NAME_LENGTH = 60;
export const MAX_USER_POINT_NOTES_LENGTH = 2000;

/** The fields that the pilot enters or a file supplies. */
export interface UserPointFields extends LatLon {
  readonly name: string;
  readonly isLandingSite: boolean;
  readonly elevationFt: number | null;
  readonly notes: string;
}

export interface UserPoint extends UserPointFields {
  readonly id: string;
  readonly userId: string;
  readonly createdAt: string;
  readonly source: 'manual' | 'inflightMark';
}

export function convertUserPointToRoutePoint(userPoint: UserPointFields): RoutePoint {
  const { name, lat, lon, elevationFt, isLandingSite } = userPoint;
  return {
    name,
    lat,
    lon,
    elevationFt,
    kind: isLandingSite ? 'userSite' : 'userPoint',
    navRef: null,
    description: null,
  };
}
