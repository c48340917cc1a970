import { z } from 'zod';

import { MAX_LATITUDE_DEG, MAX_LONGITUDE_DEG } from '../domain/geodesy/latLon';
import { MISSION_RANGES } from '../domain/mission/missionLimits';

export const idSchema = z.string().min(1);

export const marginBasisSchema = z.enum(['ige', 'oge', 'categoryA']);

export const positionShape = {
  lat: z.number().min(-MAX_LATITUDE_DEG).max(MAX_LATITUDE_DEG),
  lon: z.number().min(-MAX_LONGITUDE_DEG).max(MAX_LONGITUDE_DEG),
};

/** One number schema for each entry of `MISSION_RANGES`. */
export const rangeSchemas = Object.fromEntries(
  Object.entries(MISSION_RANGES).map(([name, { min, max }]) => [name, z.number().min(min).max(max)]),
) as Record<keyof typeof MISSION_RANGES, z.ZodNumber>;
