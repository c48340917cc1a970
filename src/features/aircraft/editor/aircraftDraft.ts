import type { z } from 'zod';

import { aircraftSchema } from '../../../contract/aircraftSchema';
import { NO_OPERATOR_DATA, type Aircraft, type OperatorData } from '../../../domain/aircraft/aircraft';
import type { TypeModel } from '../../../domain/aircraft/typeModel';

const DEFAULT_FUEL_DENSITY_KG_PER_L = 0.8;
const DEFAULT_VERTICAL_RATE_FT_PER_MIN = 1000;
/** A starting point for a type with no charted speeds. */
const DEFAULT_SPEEDS = { cruiseSpeedKt: 100, minCruiseSpeedKt: 60, maxCruiseSpeedKt: 110 };

/** A value while it is being typed: any number can still be empty. */
export type Draft<Value> = Value extends number ? number | null : { readonly [Key in keyof Value]: Draft<Value[Key]> };

/** Stations and the usual load are edited in sheets, which return complete values. */
export interface AircraftDraft
  extends Draft<Omit<Aircraft, 'standardLoad' | 'operatorData'>>, Pick<Aircraft, 'standardLoad'> {
  readonly operatorData: Draft<Omit<OperatorData, 'stations'>> & Pick<OperatorData, 'stations'>;
}

type TypeDefaults = Pick<
  AircraftDraft,
  'typeModelId' | 'maxFuelKg' | 'fuelDensityKgPerL' | 'fuelBurnKgPerH' | keyof typeof DEFAULT_SPEEDS
>;

export function getTypeDefaults(typeModel: TypeModel): TypeDefaults {
  return {
    ...(typeModel.planningSpeeds ?? DEFAULT_SPEEDS),
    typeModelId: typeModel.id,
    maxFuelKg: Math.floor(typeModel.fuelCapacityKg),
    fuelDensityKgPerL: typeModel.fuelDensityKgPerL ?? DEFAULT_FUEL_DENSITY_KG_PER_L,
    fuelBurnKgPerH: null,
  };
}

export function createAircraftDraft(id: string, userId: string, typeModel: TypeModel): AircraftDraft {
  return {
    ...getTypeDefaults(typeModel),
    id,
    userId,
    registration: '',
    emptyWeightKg: null,
    emptyArmM: null,
    emptyLateralArmM: 0,
    climbRateFtPerMin: DEFAULT_VERTICAL_RATE_FT_PER_MIN,
    descentRateFtPerMin: DEFAULT_VERTICAL_RATE_FT_PER_MIN,
    icao: { equipment: '', surveillance: '', pbn: '' },
    standardLoad: [],
    operatorData: NO_OPERATOR_DATA,
  };
}

function normalizeCodes(text: string): string {
  return text.replace(/[\s,]/g, '').toUpperCase();
}

export function parseAircraftDraft(draft: AircraftDraft): z.ZodSafeParseResult<Aircraft> {
  const { equipment, surveillance, pbn } = draft.icao;
  return aircraftSchema.safeParse({
    ...draft,
    registration: normalizeCodes(draft.registration),
    icao: {
      equipment: normalizeCodes(equipment),
      surveillance: normalizeCodes(surveillance),
      pbn: normalizeCodes(pbn),
    },
  });
}
