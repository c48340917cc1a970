/** Absorbs the error of unit conversions and floating-point sums. */
export const WEIGHT_TOLERANCE_KG = 0.001;

export function roundLimitDown(limitKg: number): number {
  return Math.floor(limitKg + WEIGHT_TOLERANCE_KG);
}

/** Returns the amount over `limitKg`, rounded up, or 0. */
export function computeExcessKg(weightKg: number, limitKg: number): number {
  return Math.max(0, Math.ceil(weightKg - limitKg - WEIGHT_TOLERANCE_KG));
}
