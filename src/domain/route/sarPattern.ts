import { RADIANS_PER_DEGREE } from '../geodesy/angles';
import { computeDestination } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import type { SarPattern } from '../mission/legAction';

/** Offset of a turn point from the start point: along the first course, and towards the side of the first turn. */
type Offset = readonly [alongNm: number, acrossNm: number];

function listExpandingSquareOffsets(trackSpacingNm: number, legCount: number): Offset[] {
  const offsets: Offset[] = [];
  let [alongNm, acrossNm] = [0, 0];
  for (let legIndex = 0; legIndex < legCount; legIndex++) {
    const pairIndex = Math.floor(legIndex / 2);
    const signedLengthNm = (pairIndex + 1) * trackSpacingNm * (pairIndex % 2 === 0 ? 1 : -1);
    if (legIndex % 2 === 0) alongNm += signedLengthNm;
    else acrossNm += signedLengthNm;
    offsets.push([alongNm, acrossNm]);
  }
  return offsets;
}

function listSectorSearchOffsets(radiusNm: number): Offset[] {
  const turnPointBearingsDeg = [0, 60, 240, 300, 120, 180];
  const turnPoints = turnPointBearingsDeg.map((bearingDeg): Offset => {
    const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
    return [radiusNm * Math.cos(bearingRad), radiusNm * Math.sin(bearingRad)];
  });
  return [...turnPoints, [0, 0]];
}

function listParallelOffsets(trackSpacingNm: number, legLengthNm: number, legCount: number): Offset[] {
  const offsets: Offset[] = [];
  for (let legIndex = 0; legIndex < legCount; legIndex++) {
    const acrossNm = legIndex * trackSpacingNm;
    const [startNm, endNm] = legIndex % 2 === 0 ? [0, legLengthNm] : [legLengthNm, 0];
    if (legIndex > 0) offsets.push([startNm, acrossNm]);
    offsets.push([endNm, acrossNm]);
  }
  return offsets;
}

function listTrackLineOffsets(trackSpacingNm: number, legLengthNm: number, isReturn: boolean): Offset[] {
  const outAndBack = listParallelOffsets(trackSpacingNm, legLengthNm, 2);
  return isReturn ? outAndBack : [...outAndBack, [0, -trackSpacingNm], [legLengthNm, -trackSpacingNm]];
}

/** Leg sequences of the IAMSAR Manual, Volume III. Turn radius is ignored. */
function listOffsets(pattern: SarPattern): Offset[] {
  switch (pattern.type) {
    case 'expandingSquare':
      return listExpandingSquareOffsets(pattern.trackSpacingNm, pattern.legCount);
    case 'sectorSearch':
      return listSectorSearchOffsets(pattern.radiusNm);
    case 'parallelTrack':
    case 'creepingLine':
      return listParallelOffsets(pattern.trackSpacingNm, pattern.legLengthNm, pattern.legCount);
    case 'trackLine':
      return listTrackLineOffsets(pattern.trackSpacingNm, pattern.legLengthNm, pattern.isReturn);
  }
}

/** Returns the end point of each leg of a pattern that commences at `start`. `start` itself is not included. */
export function expandSarPattern(start: LatLon, pattern: SarPattern): LatLon[] {
  const turnSign = pattern.turnDirection === 'right' ? 1 : -1;
  return listOffsets(pattern).map(([alongNm, acrossNm]) => {
    const relativeBearingDeg = Math.atan2(turnSign * acrossNm, alongNm) / RADIANS_PER_DEGREE;
    return computeDestination(start, pattern.courseTrueDeg + relativeBearingDeg, Math.hypot(alongNm, acrossNm));
  });
}

export function computeSarPatternLengthNm(pattern: SarPattern): number {
  let lengthNm = 0;
  let previous: Offset = [0, 0];
  for (const offset of listOffsets(pattern)) {
    lengthNm += Math.hypot(offset[0] - previous[0], offset[1] - previous[1]);
    previous = offset;
  }
  return lengthNm;
}
