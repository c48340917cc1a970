import type { TypeModel } from './typeModel';

export interface ValueRange {
  readonly min: number;
  readonly max: number;
}

/** Plausible values for any helicopter. The schemas and the profile's fields share them. */
export const AIRCRAFT_RANGES = {
  armM: { min: -5, max: 20 },
  lateralArmM: { min: -3, max: 3 },
  weightKg: { min: 100, max: 30_000 },
  itemWeightKg: { min: 0.1, max: 10_000 },
  fuelKg: { min: 0, max: 10_000 },
  fuelDensityKgPerL: { min: 0.65, max: 0.9 },
  speedKt: { min: 20, max: 200 },
  verticalRateFtPerMin: { min: 100, max: 4000 },
  pressureAltFt: { min: -3000, max: 25_000 },
  tempC: { min: -60, max: 60 },
} as const satisfies Record<string, ValueRange>;

export const MAX_NAME_LENGTH = 40;
export const MAX_TABLE_ROW_COUNT = 100;
export const MAX_TABLE_COLUMN_COUNT = 25;

/** Plausible values in proportion to the type's MTOW: narrow enough to reject pounds entered as kilograms. */
export function getTypeRanges({
  mtowKg,
}: Pick<TypeModel, 'mtowKg'>): Record<'emptyWeightKg' | 'maxFuelKg' | 'fuelBurnKgPerH' | 'grossWeightKg', ValueRange> {
  const scaleRange = (minFraction: number, maxFraction: number): ValueRange => ({
    min: Math.round(mtowKg * minFraction),
    max: Math.round(mtowKg * maxFraction),
  });
  return {
    emptyWeightKg: scaleRange(0.35, 0.95),
    maxFuelKg: scaleRange(0.02, 0.45),
    fuelBurnKgPerH: scaleRange(0.01, 0.13),
    grossWeightKg: scaleRange(0.3, 1.3),
  };
}
