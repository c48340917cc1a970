import { z } from 'zod';

import { MAX_QUERY_SITE_COUNT, STATION_PATTERN, type WeatherQuery } from '../domain/weather/weatherQuery';
import type { ForecastProviderInfo, WeatherSet } from '../domain/weather/weatherSet';
import type { Endpoint } from './endpoint';
import { idSchema, positionShape } from './missionFieldSchemas';
import { weatherSetSchema } from './weatherSetSchema';

export interface WeatherDownload extends WeatherQuery {
  readonly missionId: string;
  /** `ForecastProviderInfo.id`. */
  readonly provider: string;
}

export interface WeatherRequest {
  /** Null only lists the configured providers. */
  readonly download: WeatherDownload | null;
}

export interface WeatherResponse {
  readonly providers: readonly ForecastProviderInfo[];
  /** Null when `download` is null. */
  readonly weatherSet: WeatherSet | null;
}

export const forecastProviderInfoSchema = z.object({
  id: idSchema,
  name: z.string(),
  attribution: z.string(),
  isSurfaceOnly: z.boolean(),
  pastHours: z.number(),
  forecastHours: z.number(),
}) satisfies z.ZodType<ForecastProviderInfo>;

const downloadSchema = z
  .object({
    missionId: idSchema.max(100),
    provider: idSchema,
    bounds: z
      .object({ west: positionShape.lon, south: positionShape.lat, east: positionShape.lon, north: positionShape.lat })
      .refine(({ south, north }) => south <= north, 'south must be <= north'),
    startAt: z.iso.datetime(),
    endAt: z.iso.datetime(),
    sites: z
      .array(z.object({ ...positionShape, station: z.string().regex(STATION_PATTERN).nullable() }))
      .min(1)
      .max(MAX_QUERY_SITE_COUNT),
  })
  .refine(({ startAt, endAt }) => Date.parse(startAt) <= Date.parse(endAt), 'startAt must be <= endAt');

export const weatherEndpoint: Endpoint<WeatherRequest, WeatherResponse> = {
  name: 'weather',
  requestSchema: z.object({ download: downloadSchema.nullable() }),
  responseSchema: z.object({ providers: z.array(forecastProviderInfoSchema), weatherSet: weatherSetSchema.nullable() }),
};
