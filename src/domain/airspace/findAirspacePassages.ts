import type { Airspace } from '../navdb/airspace';
import {
  convertFractionToDistanceNm,
  interpolateAltFt,
  type DistanceRange,
  type ProfileLeg,
  type ProfilePoint,
  type RouteProfile,
} from '../terrain/routeProfile';
import type { AirspaceCrossing } from '../terrain/routeTerrain';
import { computeAirspaceLimits, type AltitudeRange } from './airspaceLimits';

/** Passages of one volume that are closer than this, as at a waypoint inside it, are one passage. */
const JOIN_TOLERANCE_NM = 1e-6;

/** A part of the route within a volume's lateral limits. The altitudes are the extremes of its limits on that part. */
export interface AirspacePassage extends DistanceRange, AltitudeRange {
  readonly airspace: Airspace;
  /** The waypoints whose legs or patterns are also within the vertical limits. Empty when the path is above or below. */
  readonly enteringWaypointIds: readonly string[];
  /** Where the path is first inside the volume; null when it never is. */
  readonly entryNm: number | null;
}

function isPathWithin(
  path: readonly ProfilePoint[],
  { startNm, endNm }: DistanceRange,
  limits: AltitudeRange,
): boolean {
  return path.some((end, index) => {
    const start = path[index - 1];
    if (!start || end.distanceNm < startNm || start.distanceNm > endNm + JOIN_TOLERANCE_NM) return false;
    const isVertical = start.distanceNm === end.distanceNm;
    const firstAltFt = isVertical ? start.altFt : interpolateAltFt(start, end, Math.max(start.distanceNm, startNm));
    const lastAltFt = isVertical ? end.altFt : interpolateAltFt(start, end, Math.min(end.distanceNm, endNm));
    return Math.max(firstAltFt, lastAltFt) >= limits.lowerFt && Math.min(firstAltFt, lastAltFt) <= limits.upperFt;
  });
}

function createPassage(
  profileLeg: ProfileLeg,
  { airspace, startFraction, endFraction }: AirspaceCrossing,
): AirspacePassage {
  const { leg, scan, path } = profileLeg;
  const sections = scan?.sections ?? [];
  const air = leg.flight?.air;
  const altitudeMinusPressureAltFt = air ? air.altFt - air.pressureAltFt : 0;
  let [lowerFt, upperFt] = [Infinity, -Infinity];
  let entryNm: number | null = null;
  for (let index = Math.floor(startFraction * sections.length); index < endFraction * sections.length; index++) {
    const limits = computeAirspaceLimits(
      airspace,
      sections[index]?.groundElevationFt ?? null,
      altitudeMinusPressureAltFt,
    );
    const startNm = convertFractionToDistanceNm(leg, Math.max(index / sections.length, startFraction));
    const endNm = convertFractionToDistanceNm(leg, Math.min((index + 1) / sections.length, endFraction));
    if (entryNm === null && isPathWithin(path, { startNm, endNm }, limits)) entryNm = startNm;
    lowerFt = Math.min(lowerFt, limits.lowerFt);
    upperFt = Math.max(upperFt, limits.upperFt);
  }

  const startNm = convertFractionToDistanceNm(leg, startFraction);
  // A leg without an altitude may be at any level.
  if (path.length === 0) entryNm = startNm;
  return {
    airspace,
    startNm,
    endNm: convertFractionToDistanceNm(leg, endFraction),
    lowerFt,
    upperFt,
    entryNm,
    enteringWaypointIds: entryNm === null ? [] : [leg.waypointId],
  };
}

function joinPassages(first: AirspacePassage, second: AirspacePassage): AirspacePassage {
  return {
    ...first,
    endNm: second.endNm,
    lowerFt: Math.min(first.lowerFt, second.lowerFt),
    upperFt: Math.max(first.upperFt, second.upperFt),
    entryNm: first.entryNm ?? second.entryNm,
    enteringWaypointIds: [...new Set([...first.enteringWaypointIds, ...second.enteringWaypointIds])],
  };
}

/** Returns every volume that the route passes through, over or under, in the order reached. A limit counts as inside. */
export function findAirspacePassages(profile: RouteProfile): AirspacePassage[] {
  const passages: AirspacePassage[] = [];
  const lastIndexByAirspaceId = new Map<string, number>();
  for (const profileLeg of profile.legs) {
    for (const crossing of profileLeg.scan?.airspaceCrossings ?? []) {
      const passage = createPassage(profileLeg, crossing);
      const lastIndex = lastIndexByAirspaceId.get(crossing.airspace.id) ?? -1;
      const lastPassage = passages[lastIndex];
      if (lastPassage && passage.startNm - lastPassage.endNm < JOIN_TOLERANCE_NM) {
        passages[lastIndex] = joinPassages(lastPassage, passage);
      } else {
        lastIndexByAirspaceId.set(crossing.airspace.id, passages.length);
        passages.push(passage);
      }
    }
  }
  return passages;
}
