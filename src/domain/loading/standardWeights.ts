import { AIRCRAFT_RANGES, type ValueRange } from '../aircraft/aircraftRanges';
import type { StationKind } from '../aircraft/loadingData';
import { isSeat, type StationModel } from './stations';

export const PERSON_WEIGHT_RANGE_KG: ValueRange = { min: 2, max: 250 };
export const MAX_ITEM_NAME_LENGTH = 80;

export type StandardWeights = Readonly<Record<'male' | 'female' | 'child' | 'crew', number>>;

// Standard masses of the French helicopter rules OPS 3.615 and 3.620 (arrêté du 21 mars 2011).
export const STANDARD_CREW_WEIGHT_KG = 85;
export const STANDARD_ALLOWANCES_KG = { handBaggage: 6, survivalSuit: 3 } as const;
const CHILD_WEIGHT_KG = 35;
const SMALL_CABIN_WEIGHTS_KG = { male: 98, female: 80 };
const LARGER_CABIN_WEIGHTS_KG = [
  { minSeatCount: 20, male: 82, female: 64 },
  { minSeatCount: 10, male: 86, female: 68 },
  { minSeatCount: 6, male: 90, female: 72 },
];

export function getItemWeightRangeKg(kind: StationKind): ValueRange {
  return isSeat({ kind }) ? PERSON_WEIGHT_RANGE_KG : AIRCRAFT_RANGES.itemWeightKg;
}

/** The adult weights depend on the number of passenger seats. */
export function getStandardWeightsKg({ stations }: StationModel): StandardWeights {
  const seatCount = stations.filter((station) => station.kind === 'passenger').length;
  const { male, female } =
    LARGER_CABIN_WEIGHTS_KG.find((row) => seatCount >= row.minSeatCount) ?? SMALL_CABIN_WEIGHTS_KG;
  return { male, female, child: CHILD_WEIGHT_KG, crew: STANDARD_CREW_WEIGHT_KG };
}
