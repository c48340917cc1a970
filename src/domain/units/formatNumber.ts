/** Limits and margins round `down` and weights round `up`, so that rounding never hides an exceedance. */
export type Rounding = 'nearest' | 'up' | 'down';

export interface NumberFormat {
  readonly decimals?: number;
  readonly rounding?: Rounding;
  /** Prefixes a positive value with `+`. */
  readonly isSigned?: boolean;
  /** Separates thousands. Defaults to true. */
  readonly isGrouped?: boolean;
}

const MINUS_SIGN = '−';
/** Absorbs the floating-point error of a unit conversion, so that 2000 lb does not round up to 2001. */
const ROUNDING_TOLERANCE = 1e-6;

export function roundNumber(value: number, decimals: number, rounding: Rounding = 'nearest'): number {
  const factor = 10 ** decimals;
  if (rounding === 'up') return Math.ceil(value * factor - ROUNDING_TOLERANCE) / factor;
  if (rounding === 'down') return Math.floor(value * factor + ROUNDING_TOLERANCE) / factor;
  return Math.round(value * factor) / factor;
}

export function formatNumber(
  value: number,
  { decimals = 0, rounding, isSigned = false, isGrouped = true }: NumberFormat = {},
): string {
  const rounded = roundNumber(value, decimals, rounding);
  const digits = Math.abs(rounded)
    .toFixed(decimals)
    .replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, isGrouped ? ',' : ''));
  if (rounded < 0) return MINUS_SIGN + digits;
  return isSigned && rounded > 0 ? `+${digits}` : digits;
}
