import { z } from 'zod';

import type { LoadItem, Mission, Waypoint } from '../domain/mission/mission';
import { MAX_WAYPOINT_COUNT } from '../domain/mission/missionLimits';
import { aircraftSchema } from './aircraftSchema';
import { legActionSchema } from './legActionSchema';
import { idSchema, marginBasisSchema, positionShape, rangeSchemas } from './missionFieldSchemas';

const waypointSchema = z.object({
  ...positionShape,
  id: idSchema,
  missionId: idSchema,
  seq: z.int().nonnegative(),
  name: z.string(),
  kind: z.enum(['airport', 'heliport', 'userSite', 'navaid', 'fix', 'town', 'userPoint', 'position']),
  navRef: z.string().nullable(),
  description: z.string().nullable(),
  elevationFt: rangeSchemas.altitudeFt.nullable(),
  altFt: rangeSchemas.altitudeFt.nullable(),
  cruiseAltFt: rangeSchemas.altitudeFt.nullable(),
  airway: z.string().nullable(),
  flightRules: z.enum(['vfr', 'ifr']),
  tempC: rangeSchemas.tempC.nullable(),
  qnhHpa: rangeSchemas.qnhHpa.nullable(),
  marginBasis: marginBasisSchema.nullable(),
  overheadDescentMin: rangeSchemas.durationMin,
  overheadClimbMin: rangeSchemas.durationMin,
  actions: z.array(legActionSchema),
  constraint: z.object({
    waypointId: idSchema,
    timeAt: z.iso.datetime().nullable(),
    speedKt: rangeSchemas.speedKt.nullable(),
  }),
}) satisfies z.ZodType<Waypoint>;

const loadItemSchema = z.object({
  id: idSchema,
  missionId: idSchema,
  kind: z.enum(['crew', 'passenger', 'baggage', 'cargo', 'fuel']),
  name: z.string(),
  weightKg: rangeSchemas.weightKg,
  seat: z.string().nullable(),
  armM: rangeSchemas.armM.nullable(),
  lateralArmM: rangeSchemas.lateralArmM.nullable(),
  isExternal: z.boolean(),
  onActionId: idSchema.nullable(),
  offActionId: idSchema.nullable(),
}) satisfies z.ZodType<LoadItem>;

export const planningSettingsSchema = z.object({
  reserveMin: rangeSchemas.reserveMin,
  contingencyPct: rangeSchemas.contingencyPct,
  taxiFuelKg: rangeSchemas.taxiFuelKg,
  corridorHalfWidthNm: rangeSchemas.corridorHalfWidthNm,
  clearanceFt: rangeSchemas.clearanceFt,
});

export const missionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  aircraftId: idSchema,
  departureAt: z.iso.datetime(),
  status: z.enum(['draft', 'planned', 'flown', 'archived']),
  updatedAt: z.iso.datetime(),
  syncState: z.enum(['local', 'synced', 'conflict']),
  waypoints: z
    .array(waypointSchema)
    .max(MAX_WAYPOINT_COUNT)
    .refine((waypoints) => waypoints.every(({ seq }, index) => seq === index), 'seq must equal the waypoint index'),
  loadItems: z
    .array(loadItemSchema)
    .refine((items) => items.filter(({ kind }) => kind === 'fuel').length === 1, 'exactly one item must be fuel'),
  settings: planningSettingsSchema,
  manualWeather: z.object({
    wind: z.object({ windDirDeg: rangeSchemas.courseDeg, windKt: rangeSchemas.windKt }).nullable(),
    tempC: rangeSchemas.tempC.nullable(),
    qnhHpa: rangeSchemas.qnhHpa.nullable(),
  }),
  appliedWeatherSetId: idSchema.nullable(),
  acknowledgement: z
    .object({
      acknowledgedAt: z.iso.datetime(),
      warnings: z.array(z.object({ id: z.string(), title: z.string(), detail: z.string() })),
    })
    .nullable(),
  aircraftSnapshot: aircraftSchema.nullable(),
}) satisfies z.ZodType<Mission>;
