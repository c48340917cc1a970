import { z } from 'zod';

import type { ForecastGrid, WeatherSet } from '../domain/weather/weatherSet';
import { aeroReportSchema } from './aeroReportSchema';

/** `z.array` allocates a result for each element, which is slow on Hermes for the 70,000 values of a large grid. */
const columnSchema = z.custom<readonly (number | null)[]>(
  (column) => Array.isArray(column) && column.every((value) => value === null || Number.isFinite(value)),
  'expected an array of finite numbers and nulls',
);

function hasConsistentColumns(grid: ForecastGrid): boolean {
  const soundingCount = grid.lat.length * grid.lon.length * grid.time.length;
  const levelColumns = [grid.altFt, grid.windDirDeg, grid.windKt, grid.tempC];
  return (
    [grid.qnhHpa, grid.visKm].every((column) => column.length === soundingCount) &&
    levelColumns.every((column) => column.length === soundingCount * grid.levelCount)
  );
}

const forecastGridSchema = z
  .object({
    lat: z.array(z.number()).min(2),
    lon: z.array(z.number()).min(2),
    time: z.array(z.iso.datetime()).min(2),
    levelCount: z.int().positive(),
    qnhHpa: columnSchema,
    visKm: columnSchema,
    altFt: columnSchema,
    windDirDeg: columnSchema,
    windKt: columnSchema,
    tempC: columnSchema,
  })
  .refine(hasConsistentColumns, 'column lengths must match the lat, lon and time axes and levelCount');

export const weatherSetSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  missionId: z.string().min(1),
  provider: z.string().min(1),
  providerName: z.string(),
  attribution: z.string(),
  fetchedAt: z.iso.datetime(),
  grid: forecastGridSchema,
  reports: z.array(aeroReportSchema),
  incompleteReportTypes: z.array(z.enum(['METAR', 'TAF', 'SIGMET'])),
}) satisfies z.ZodType<WeatherSet>;
