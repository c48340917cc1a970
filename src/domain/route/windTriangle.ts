import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '../geodesy/angles';

/** A wind equal to the airspeed leaves a rounding residue in place of 0 kt, which would give an unbounded leg time. */
const MIN_GROUND_SPEED_KT = 0.01;

export interface Wind {
  /** True direction that the wind comes from. */
  readonly windDirDeg: number;
  readonly windKt: number;
}

export interface WindTriangleInput extends Wind {
  readonly courseTrueDeg: number;
  readonly trueAirspeedKt: number;
}

export interface WindTriangleSolution {
  readonly headingTrueDeg: number;
  readonly groundSpeedKt: number;
}

/** Returns null when the crosswind exceeds `trueAirspeedKt` or the ground speed is not positive. */
export function solveWindTriangle(input: WindTriangleInput): WindTriangleSolution | null {
  const { courseTrueDeg, trueAirspeedKt, windDirDeg, windKt } = input;
  const windAngleRad = (windDirDeg - courseTrueDeg) * RADIANS_PER_DEGREE;
  const crosswindKt = windKt * Math.sin(windAngleRad);
  if (Math.abs(crosswindKt) >= trueAirspeedKt) return null;

  const correctionRad = Math.asin(crosswindKt / trueAirspeedKt);
  const groundSpeedKt = trueAirspeedKt * Math.cos(correctionRad) - windKt * Math.cos(windAngleRad);
  if (groundSpeedKt < MIN_GROUND_SPEED_KT) return null;

  return { headingTrueDeg: normalizeBearingDeg(courseTrueDeg + correctionRad / RADIANS_PER_DEGREE), groundSpeedKt };
}
