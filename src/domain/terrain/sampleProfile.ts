import { computeDestination } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import { MS_PER_MINUTE } from '../units/conversionFactors';
import { interpolateAltFt, type ProfileLeg, type ProfilePoint, type RouteProfile } from './routeProfile';
import { getSectionIndex } from './scanCorridorCells';

/** The route at one distance from the departure. A null figure is unknown. */
export interface ProfileSample {
  readonly distanceNm: number;
  readonly profileLeg: ProfileLeg;
  readonly position: LatLon;
  readonly timeMs: number | null;
  readonly altFt: number | null;
  readonly groundElevationFt: number | null;
}

function findAltFt(path: readonly ProfilePoint[], distanceNm: number): number | null {
  const endIndex = path.findIndex((point) => point.distanceNm > distanceNm);
  const [start, end] = [path[endIndex - 1], path[endIndex]];
  if (start && end) return interpolateAltFt(start, end, distanceNm);
  return (end ?? path[path.length - 1])?.altFt ?? null;
}

/** Returns null for a route without legs. */
export function sampleProfile({ legs }: RouteProfile, distanceNm: number): ProfileSample | null {
  const profileLeg =
    legs.find(({ leg }) => leg.startDistanceNm + leg.distanceNm >= distanceNm) ?? legs[legs.length - 1];
  if (!profileLeg) return null;

  const { leg, scan, path } = profileLeg;
  const offsetNm = distanceNm - leg.startDistanceNm;
  const legFraction = leg.distanceNm === 0 ? 0 : offsetNm / leg.distanceNm;
  return {
    distanceNm,
    profileLeg,
    position: computeDestination(leg.from, leg.courseTrueDeg, offsetNm),
    timeMs: leg.flight && leg.flight.startTimeMs + legFraction * leg.flight.durationMin * MS_PER_MINUTE,
    altFt: findAltFt(path, distanceNm),
    groundElevationFt: scan?.sections[getSectionIndex(legFraction, scan.sections.length)]?.groundElevationFt ?? null,
  };
}

/** The least height of a cruise or search altitude over its corridor's highest known point; null when there is none. */
export function computeCruiseClearanceFt({ legs }: RouteProfile): number | null {
  const clearancesFt = legs.flatMap(({ leg, clearance, heightAboveGroundFt }) =>
    heightAboveGroundFt === null && leg.altFt !== null && clearance?.highestPoint
      ? [leg.altFt - clearance.highestPoint.elevationFt]
      : [],
  );
  return clearancesFt.length === 0 ? null : Math.min(...clearancesFt);
}
