import { z } from 'zod';

import { SIGMET_HAZARDS, type AeroReport } from '../domain/weather/aeroReport';
import { positionShape } from './missionFieldSchemas';

const conditionsSchema = z.object({
  wind: z.object({ windDirDeg: z.number().nullable(), windKt: z.number(), gustKt: z.number().nullable() }).nullable(),
  visibility: z.object({ visKm: z.number(), isLowerBound: z.boolean() }).nullable(),
  ceilingFt: z.union([z.number(), z.literal('none')]).nullable(),
  weatherCodes: z.string().nullable(),
});

const validityShape = { validFrom: z.iso.datetime(), validTo: z.iso.datetime() };

const stationReportShape = {
  ...validityShape,
  ...positionShape,
  raw: z.string(),
  station: z.string(),
  stationName: z.string().nullable(),
  polygon: z.null(),
};

const tafPeriodSchema = z.object({
  ...validityShape,
  change: z.enum(['initial', 'from', 'becoming', 'temporary', 'probable']),
  probabilityPct: z.number().nullable(),
  establishedAt: z.iso.datetime().nullable(),
  conditions: conditionsSchema,
});

export const aeroReportSchema = z.discriminatedUnion('type', [
  z.object({
    ...stationReportShape,
    type: z.literal('METAR'),
    conditions: conditionsSchema,
    tempC: z.number().nullable(),
    dewPointC: z.number().nullable(),
    qnhHpa: z.number().nullable(),
  }),
  z.object({ ...stationReportShape, type: z.literal('TAF'), periods: z.array(tafPeriodSchema) }),
  z.object({
    ...validityShape,
    type: z.literal('SIGMET'),
    raw: z.string(),
    station: z.string().nullable(),
    polygon: z.array(z.object(positionShape)).min(4).nullable(),
    name: z.string(),
    hazard: z.enum(SIGMET_HAZARDS),
    baseFt: z.number().nullable(),
    topFt: z.number().nullable(),
  }),
]) satisfies z.ZodType<AeroReport>;
