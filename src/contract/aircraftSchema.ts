import { z } from 'zod';

import type { Aircraft } from '../domain/aircraft/aircraft';
import { reportFault, type AircraftFault } from '../domain/aircraft/aircraftFault';
import { AIRCRAFT_RANGES, MAX_TABLE_ROW_COUNT } from '../domain/aircraft/aircraftRanges';
import { checkAircraft } from '../domain/aircraft/checkAircraft';
import {
  armSchema,
  createRangeSchema,
  envelopeSchema,
  fuelArmsSchema,
  hoverLimitTableSchema,
  itemWeightSchema,
  lateralArmSchema,
  lateralEnvelopeSchema,
  nameSchema,
  stationIdSchema,
  stationsSchema,
} from '../domain/aircraft/loadingDataSchemas';

const REGISTRATION_PATTERN = /^[A-Z0-9][A-Z0-9+-]{1,9}$/;
// Codes of ICAO Doc 4444, Appendix 2, items 10 and 18.
const EQUIPMENT_PATTERN = /^(N|([A-DF-IKLORS-Z]|E[1-3]|J[1-7]|M[1-3]|P[1-9]){0,40})$/;
const SURVEILLANCE_PATTERN = /^(N|([ACEHILPSX]|[BUV][12]|[DG]1){0,10})$/;
const PBN_PATTERN = /^(A1|B[1-6]|[CDO][1-4]|L1|[ST][12]){0,8}$/;

const idSchema = z.string().min(1).max(128);
const speedSchema = createRangeSchema(AIRCRAFT_RANGES.speedKt);
const verticalRateSchema = createRangeSchema(AIRCRAFT_RANGES.verticalRateFtPerMin);

function createPatternSchema(pattern: RegExp, fault: AircraftFault): z.ZodString {
  return z.string().superRefine((text, context) => {
    if (!pattern.test(text)) reportFault(context, [], fault);
  });
}

const icaoSchema = z
  .object({
    equipment: createPatternSchema(EQUIPMENT_PATTERN, 'unknownCode'),
    surveillance: createPatternSchema(SURVEILLANCE_PATTERN, 'unknownCode'),
    pbn: createPatternSchema(PBN_PATTERN, 'unknownCode'),
  })
  .superRefine(({ equipment, pbn }, context) => {
    if (equipment.includes('R') !== (pbn !== '')) reportFault(context, ['pbn'], 'pbnMismatch');
  });

export const standardLoadItemSchema = z.object({
  kind: z.enum(['crew', 'cargo']),
  name: nameSchema,
  weightKg: itemWeightSchema,
  seat: stationIdSchema.nullable(),
  armM: armSchema.nullable(),
  lateralArmM: lateralArmSchema.nullable(),
});

const operatorDataSchema = z.object({
  stations: stationsSchema.nullable(),
  envelope: envelopeSchema.nullable(),
  lateralEnvelope: lateralEnvelopeSchema.nullable(),
  fuelArms: fuelArmsSchema.nullable(),
  hoverIge: hoverLimitTableSchema.nullable(),
  hoverOge: hoverLimitTableSchema.nullable(),
});

/** `checkAircraft` has the ranges that depend on the type model. */
export const aircraftSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    registration: createPatternSchema(REGISTRATION_PATTERN, 'registrationFormat'),
    typeModelId: idSchema,
    emptyWeightKg: z.number(),
    emptyArmM: armSchema,
    emptyLateralArmM: lateralArmSchema,
    maxFuelKg: z.number(),
    fuelDensityKgPerL: createRangeSchema(AIRCRAFT_RANGES.fuelDensityKgPerL),
    fuelBurnKgPerH: z.number().nullable(),
    cruiseSpeedKt: speedSchema,
    minCruiseSpeedKt: speedSchema,
    maxCruiseSpeedKt: speedSchema,
    climbRateFtPerMin: verticalRateSchema,
    descentRateFtPerMin: verticalRateSchema,
    icao: icaoSchema,
    standardLoad: z.array(standardLoadItemSchema).max(MAX_TABLE_ROW_COUNT),
    operatorData: operatorDataSchema,
  })
  .superRefine(checkAircraft) satisfies z.ZodType<Aircraft>;
