/** A WGS 84 position in decimal degrees. */
export interface LatLon {
  readonly lat: number;
  readonly lon: number;
}

export const MAX_LATITUDE_DEG = 90;
export const MAX_LONGITUDE_DEG = 180;

export function isValidLatLon({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= MAX_LATITUDE_DEG && Math.abs(lon) <= MAX_LONGITUDE_DEG;
}

/** Compares exactly. Two undefined positions are equal. */
export function isSamePosition(first: LatLon | undefined, second: LatLon | undefined): boolean {
  return first?.lat === second?.lat && first?.lon === second?.lon;
}
