import { z } from 'zod';

import { forecastProviderInfoSchema } from '../../contract/weatherEndpoint';
import type { ForecastProviderInfo } from '../../domain/weather/weatherSet';
import { memoizeByScope } from '../../services/UserScope';
import { createPersistedStore } from '../records';

export const OVERLAY_LAYERS = ['wind', 'visibility', 'stations', 'sigmets'] as const;

export type OverlayLayer = (typeof OVERLAY_LAYERS)[number];

const weatherStateSchema = z.object({
  /** The server's last list, so that the picker works offline. */
  providers: z.array(forecastProviderInfoSchema).readonly(),
  selectedProviderId: z.string().nullable(),
  hiddenLayers: z.array(z.enum(OVERLAY_LAYERS)),
  queuedMissionIds: z.array(z.string()),
  /** This device's latest download for each mission, and the set that was applied before it. */
  downloadByMissionId: z.record(
    z.string(),
    z.object({ weatherSetId: z.string(), previousWeatherSetId: z.string().nullable() }),
  ),
});

type WeatherState = z.infer<typeof weatherStateSchema>;

export const getWeatherStore = memoizeByScope((scope) =>
  createPersistedStore<WeatherState>(scope, {
    name: 'weather',
    formatVersion: 1,
    schema: weatherStateSchema,
    initialValue: {
      providers: [],
      selectedProviderId: null,
      hiddenLayers: [],
      queuedMissionIds: [],
      downloadByMissionId: {},
    },
  }),
);

/** Falls back to the server's first provider. */
export function selectProvider({ providers, selectedProviderId }: WeatherState): ForecastProviderInfo | null {
  return providers.find(({ id }) => id === selectedProviderId) ?? providers[0] ?? null;
}
