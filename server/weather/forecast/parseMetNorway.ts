import { z } from 'zod';

import { METRES_PER_FOOT, METRES_PER_NM, SECONDS_PER_HOUR } from '../../../src/domain/units/conversionFactors';
import type { PointForecast } from './ForecastProvider';

const KNOTS_PER_METRE_PER_SECOND = SECONDS_PER_HOUR / METRES_PER_NM;

const featureSchema = z.object({
  /** Longitude, latitude, and the ground elevation in metres that the temperatures apply to. */
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number(), z.number()]) }),
  properties: z.object({ timeseries: z.array(z.unknown()) }),
});

const detailsSchema = z.object({
  air_temperature: z.number(),
  wind_speed: z.number(),
  wind_from_direction: z.number(),
  air_pressure_at_sea_level: z.number(),
});

const stepSchema = z.object({
  time: z.iso.datetime(),
  data: z.object({ instant: z.object({ details: detailsSchema }) }),
});

/** Parses a Locationforecast 2.0 reply, `compact` or `complete`. A malformed step is left out. */
export function parseMetNorway(json: unknown): PointForecast {
  const feature = featureSchema.safeParse(json).data;
  if (!feature) return [];

  const altFt = feature.geometry.coordinates[2] / METRES_PER_FOOT;
  return feature.properties.timeseries.flatMap((record) => {
    const step = stepSchema.safeParse(record).data;
    if (!step) return [];
    const { details } = step.data.instant;
    const windKt = details.wind_speed * KNOTS_PER_METRE_PER_SECOND;
    return {
      timeMs: Date.parse(step.time),
      levels: [{ altFt, tempC: details.air_temperature, windDirDeg: details.wind_from_direction, windKt }],
      qnhHpa: details.air_pressure_at_sea_level,
      visKm: null,
    };
  });
}
