import { z } from 'zod';

import type { LegAction } from '../domain/mission/legAction';
import { idSchema, marginBasisSchema, positionShape, rangeSchemas } from './missionFieldSchemas';

const actionShape = { id: idSchema, waypointId: idSchema, durationMin: rangeSchemas.durationMin };
const burnShape = { fuelBurnKgPerH: rangeSchemas.fuelBurnKgPerH.nullable() };
const orientationShape = { courseTrueDeg: rangeSchemas.courseDeg, turnDirection: z.enum(['left', 'right']) };

export const sarPatternSchema = z.discriminatedUnion('type', [
  z.object({
    ...orientationShape,
    type: z.literal('expandingSquare'),
    trackSpacingNm: rangeSchemas.trackSpacingNm,
    legCount: rangeSchemas.searchLegCount.int(),
  }),
  z.object({ ...orientationShape, type: z.literal('sectorSearch'), radiusNm: rangeSchemas.searchRadiusNm }),
  z.object({
    ...orientationShape,
    type: z.enum(['parallelTrack', 'creepingLine']),
    trackSpacingNm: rangeSchemas.trackSpacingNm,
    legLengthNm: rangeSchemas.searchLegLengthNm,
    legCount: rangeSchemas.searchLegCount.int(),
  }),
  z.object({
    ...orientationShape,
    type: z.literal('trackLine'),
    trackSpacingNm: rangeSchemas.trackSpacingNm,
    legLengthNm: rangeSchemas.searchLegLengthNm,
    isReturn: z.boolean(),
  }),
]);

export const legActionSchema = z.discriminatedUnion('kind', [
  z.object({
    ...actionShape,
    kind: z.literal('hover'),
    params: z.object({ ...burnShape, heightFt: rangeSchemas.hoverHeightFt, basis: z.enum(['ige', 'oge']) }),
  }),
  z.object({
    ...actionShape,
    kind: z.literal('landing'),
    params: z.object({
      ...burnShape,
      isRotorsRunning: z.boolean(),
      fillToFuelKg: rangeSchemas.weightKg.nullable(),
      basis: marginBasisSchema.nullable(),
      alternate: z.object({ ...positionShape, name: z.string(), navRef: z.string().nullable() }).nullable(),
    }),
  }),
  z.object({
    ...actionShape,
    kind: z.literal('sarPattern'),
    // Derived from the pattern and its speed, so the range of an entered duration does not apply.
    durationMin: z.number().nonnegative(),
    params: z.object({
      ...burnShape,
      pattern: sarPatternSchema,
      speedKt: rangeSchemas.speedKt,
      altitudeFt: rangeSchemas.altitudeFt,
      altitudeReference: z.enum(['msl', 'agl']),
    }),
  }),
  z.object({
    ...actionShape,
    kind: z.literal('configChange'),
    params: z.object({
      ...burnShape,
      name: z.string(),
      cruiseSpeedKt: rangeSchemas.speedKt.nullable(),
      hoverWeightPenaltyKg: rangeSchemas.weightKg.nullable(),
      weightChange: z.object({ weightKg: rangeSchemas.weightChangeKg, armM: rangeSchemas.armM }).nullable(),
    }),
  }),
]) satisfies z.ZodType<LegAction>;
