import { z } from 'zod';

import { AIRCRAFT_RANGES } from './aircraftRanges';
import {
  checkAscending,
  createRangeSchema,
  envelopeSchema,
  fuelArmsSchema,
  hoverLimitTableSchema,
  lateralEnvelopeSchema,
  nameSchema,
  stationsSchema,
  weightSchema,
} from './loadingDataSchemas';
import { HOVER_BASES, type LookupTable, type TypeModelData } from './typeModel';

const altitudeSchema = createRangeSchema(AIRCRAFT_RANGES.pressureAltFt);
const temperatureSchema = createRangeSchema(AIRCRAFT_RANGES.tempC);
const speedSchema = createRangeSchema(AIRCRAFT_RANGES.speedKt);

const sourceSchema = z.object({
  origin: z.literal('manual'),
  document: z.string().min(1),
  location: z.string().nullable(),
  seenIn: z.string().min(1),
});

function createLookupTableSchema(axisCount: number): z.ZodType<LookupTable> {
  const valueSchema = axisCount === 1 ? z.number().positive() : createLookupTableSchema(axisCount - 1);
  return z
    .object({ keys: z.array(z.number()).min(1).superRefine(checkAscending), values: z.array(valueSchema.nullable()) })
    .refine(({ keys, values }) => keys.length === values.length, 'keys and values must have equal lengths');
}

const curveSchema = z
  .object({ tempC: temperatureSchema, pressureAltsFt: z.array(altitudeSchema).min(2), limitsKg: z.array(weightSchema) })
  .refine(
    ({ pressureAltsFt, limitsKg }) =>
      pressureAltsFt.length === limitsKg.length &&
      pressureAltsFt.every((altFt, index) => altFt >= (pressureAltsFt[index - 1] ?? altFt)) &&
      limitsKg.every((limitKg, index) => limitKg <= (limitsKg[index - 1] ?? limitKg)),
    'pressureAltsFt must ascend and limitsKg must descend, with equal lengths',
  );

const ceilingRowSchema = z.object({
  weightKg: weightSchema,
  cells: z.array(
    z.object({
      reference: z.enum(['absolute', 'isa']),
      tempC: temperatureSchema,
      ceilingFt: altitudeSchema.nullable(),
    }),
  ),
});

const hoverChartSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('curves'),
    source: sourceSchema,
    discontinuityDensityAltFt: altitudeSchema.nullable(),
    curves: z.array(curveSchema).superRefine((curves, context) => {
      const tempsC = curves.map((curve) => curve.tempC);
      checkAscending(tempsC, context, 'tempC');
    }),
  }),
  hoverLimitTableSchema.safeExtend({ kind: z.literal('grid'), source: sourceSchema }),
  z.object({
    kind: z.literal('ceilings'),
    source: sourceSchema,
    rows: z.array(ceilingRowSchema).superRefine((rows, context) => {
      const weightsKg = rows.map((row) => row.weightKg);
      checkAscending(weightsKg, context, 'weightKg');
    }),
  }),
]);

const perfTableRowSchema = z.object({
  altFt: altitudeSchema,
  tempC: temperatureSchema,
  weightKg: weightSchema,
  maxPowerPct: z.number().positive(),
  requiredPowerPct: z.number().positive().nullable(),
});

const powerChartsSchema = z.object({
  source: sourceSchema,
  continuousPowerPct: createLookupTableSchema(2),
  cruisePowerPct: createLookupTableSchema(4),
  fuelFlowByPowerKgPerH: createLookupTableSchema(3),
});

const vneChartSchema = z.object({
  source: sourceSchema,
  speedsKt: createLookupTableSchema(2),
  weightCorrection: z
    .object({ applies: z.enum(['above', 'below']), weightKg: weightSchema, correctionKt: z.number() })
    .nullable(),
});

export const typeModelSchema = z.strictObject({
  id: z.string().min(1),
  name: nameSchema,
  manufacturer: nameSchema,
  icaoTypeDesignator: z.string().regex(/^[A-Z][A-Z0-9]{1,3}$/),
  mtowKg: weightSchema,
  fuelBurnKgPerH: z.number().positive().nullable(),
  fuelCapacityKg: z.number().positive(),
  fuelDensityKgPerL: createRangeSchema(AIRCRAFT_RANGES.fuelDensityKgPerL).nullable(),
  planningSpeeds: z
    .object({ cruiseSpeedKt: speedSchema, minCruiseSpeedKt: speedSchema, maxCruiseSpeedKt: speedSchema })
    .nullable(),
  envelope: z.union([z.tuple([]), envelopeSchema]),
  lateralEnvelope: lateralEnvelopeSchema.nullable(),
  externalLoadLimits: z.object({ maxInternalWeightKg: weightSchema, envelope: envelopeSchema }).nullable(),
  stations: stationsSchema,
  fuelArms: fuelArmsSchema,
  sources: z.record(z.enum(['envelope', 'lateralEnvelope', 'stations', 'fuelArms']), sourceSchema.nullable()),
  maxSubstantiatedDensityAltFt: altitudeSchema.nullable(),
  hoverCharts: z.partialRecord(z.enum(HOVER_BASES), hoverChartSchema),
  perfTable: z.array(perfTableRowSchema),
  powerCharts: powerChartsSchema.nullable(),
  cruiseFuelFlowChart: z
    .object({ source: sourceSchema, airspeed: z.enum(['true', 'indicated']), flowsKgPerH: createLookupTableSchema(4) })
    .nullable(),
  vneChart: vneChartSchema.nullable(),
}) satisfies z.ZodType<TypeModelData>;
