export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180): a longitude, or a signed difference of two bearings. */
export function normalizeSignedAngleDeg(angleDeg: number): number {
  'worklet';
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}
