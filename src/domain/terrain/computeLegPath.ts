import type { DistanceRange, ProfilePoint } from './routeProfile';

/** The least altitude over a part of a leg. */
export interface AltitudeFloor extends DistanceRange {
  readonly altFt: number;
}

export interface LegPathInput extends DistanceRange {
  readonly startAltFt: number;
  readonly cruiseAltFt: number;
  /** Altitude of the hover or landing at the end of the leg; null when the flight goes on. */
  readonly siteAltFt: number | null;
  readonly climbFtPerNm: number;
  readonly descentFtPerNm: number;
  /** None is above `cruiseAltFt`. */
  readonly floors: readonly AltitudeFloor[];
}

export interface LegPath {
  readonly points: readonly ProfilePoint[];
  readonly overheadClimbFt: number;
  readonly overheadDescentFt: number;
}

/** The altitude `altFt + slopeFtPerNm * distance`, with the distance measured from the start of the leg. */
interface Line {
  readonly altFt: number;
  readonly slopeFtPerNm: number;
}

/** The lowest altitude from which a climb at the aircraft's rate clears every floor and reaches the site. */
function computeInitialAltFt(input: LegPathInput): number {
  const { startNm, endNm, siteAltFt, climbFtPerNm } = input;
  const siteLimitFt = siteAltFt === null ? -Infinity : siteAltFt - climbFtPerNm * (endNm - startNm);
  return input.floors.reduce(
    (altFt, floor) => Math.max(altFt, floor.altFt - climbFtPerNm * (floor.startNm - startNm)),
    Math.max(input.startAltFt, siteLimitFt),
  );
}

/** The lowest altitude over the site that a descent at the aircraft's rate reaches while clearing every floor. */
function computeArrivalAltFt(input: LegPathInput, siteAltFt: number, initialAltFt: number): number {
  const { startNm, endNm, descentFtPerNm } = input;
  return input.floors.reduce(
    (altFt, floor) => Math.max(altFt, floor.altFt - descentFtPerNm * (endNm - floor.endNm)),
    Math.max(siteAltFt, initialAltFt - descentFtPerNm * (endNm - startNm)),
  );
}

/** Returns 0, `lengthNm` and each distance between them at which two of the lines meet, in ascending order. */
function listCornerOffsetsNm(lines: readonly Line[], lengthNm: number): number[] {
  const intersectionsNm = lines.flatMap((first, index) =>
    lines.slice(index + 1).map((second) => (second.altFt - first.altFt) / (first.slopeFtPerNm - second.slopeFtPerNm)),
  );
  const innerOffsetsNm = intersectionsNm.filter((offsetNm) => offsetNm > 0 && offsetNm < lengthNm);
  return [0, ...innerOffsetsNm.sort((first, second) => first - second), lengthNm];
}

/**
 * The path stays as near the cruise altitude as the rates allow: within the steepest climb and descent from its
 * initial altitude and, before a site, within the steepest climb and descent to its arrival altitude.
 */
export function computeLegPath(input: LegPathInput): LegPath {
  const { startNm, endNm, startAltFt, cruiseAltFt, siteAltFt, climbFtPerNm, descentFtPerNm } = input;
  const lengthNm = endNm - startNm;
  const initialAltFt = computeInitialAltFt(input);
  const upperLimits: Line[] = [{ altFt: initialAltFt, slopeFtPerNm: climbFtPerNm }];
  const lowerLimits: Line[] = [{ altFt: initialAltFt, slopeFtPerNm: -descentFtPerNm }];
  let overheadDescentFt = 0;
  if (siteAltFt !== null) {
    const arrivalAltFt = computeArrivalAltFt(input, siteAltFt, initialAltFt);
    upperLimits.push({ altFt: arrivalAltFt + descentFtPerNm * lengthNm, slopeFtPerNm: -descentFtPerNm });
    lowerLimits.push({ altFt: arrivalAltFt - climbFtPerNm * lengthNm, slopeFtPerNm: climbFtPerNm });
    overheadDescentFt = arrivalAltFt - siteAltFt;
  }

  const lines = [...upperLimits, ...lowerLimits, { altFt: cruiseAltFt, slopeFtPerNm: 0 }];
  const points = listCornerOffsetsNm(lines, lengthNm).map((offsetNm) => {
    const evaluateLine = (line: Line): number => line.altFt + line.slopeFtPerNm * offsetNm;
    const altFt = Math.max(Math.min(cruiseAltFt, ...upperLimits.map(evaluateLine)), ...lowerLimits.map(evaluateLine));
    return { distanceNm: startNm + offsetNm, altFt };
  });
  if (initialAltFt > startAltFt) points.unshift({ distanceNm: startNm, altFt: startAltFt });
  if (siteAltFt !== null && overheadDescentFt > 0) points.push({ distanceNm: startNm + lengthNm, altFt: siteAltFt });
  return { points, overheadClimbFt: initialAltFt - startAltFt, overheadDescentFt };
}
