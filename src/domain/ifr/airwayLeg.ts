import type { RoutePoint } from '../mission/mission';
import type { AirwayFix, AirwaySegment } from '../navdb/airway';

/** An airway segment in the direction flown. */
export type AirwayLeg = Pick<AirwaySegment, 'airway' | 'from' | 'to' | 'isRnav' | 'meaFt' | 'maxAltFt'>;

/** Returns both directions of every segment, each with its own MEA. */
export function listAirwayLegs(segments: readonly AirwaySegment[]): AirwayLeg[] {
  return segments.flatMap(({ airway, from, to, isRnav, meaFt, reverseMeaFt, maxAltFt }) => [
    { airway, from, to, isRnav, meaFt, maxAltFt },
    { airway, from: to, to: from, isRnav, meaFt: reverseMeaFt, maxAltFt },
  ]);
}

export function formatFixKey({ ident, lat, lon }: AirwayFix): string {
  return `${ident}:${lat}:${lon}`;
}

export function convertFixToRoutePoint({ ident, kind, lat, lon }: AirwayFix): RoutePoint {
  return { name: ident, navRef: ident, kind, lat, lon, description: null, elevationFt: null };
}
