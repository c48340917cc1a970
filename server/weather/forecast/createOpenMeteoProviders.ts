import { HOURS_PER_DAY, MS_PER_MINUTE } from '../../../src/domain/units/conversionFactors';
import { createProviderClient, type ProviderClientOptions } from '../createProviderClient';
import type { ForecastProvider } from './ForecastProvider';
import { listOpenMeteoVariables, parseOpenMeteo } from './parseOpenMeteo';

/** Each position is billed as one call for every ten variables. */
const MAX_POSITION_COUNT = 90;
const CACHE_LIFETIME_MS = 10 * MS_PER_MINUTE;
const PAST_HOURS = 7 * HOURS_PER_DAY;
const FINE_LEVELS_HPA = [1000, 950, 900, 850, 800, 700, 600, 500];

/** `forecastHours` is about a day less than each model's run, which is that old by the time it is replaced. */
const MODELS = [
  { id: 'gfs', name: 'GFS', modelId: 'gfs_seamless', forecastHours: 15 * HOURS_PER_DAY, levelsHpa: FINE_LEVELS_HPA },
  { id: 'icon', name: 'ICON', modelId: 'icon_seamless', forecastHours: 6 * HOURS_PER_DAY, levelsHpa: FINE_LEVELS_HPA },
  {
    id: 'ecmwf',
    name: 'ECMWF',
    modelId: 'ecmwf_ifs025',
    forecastHours: 14 * HOURS_PER_DAY,
    levelsHpa: [1000, 925, 850, 700, 600, 500],
  },
  {
    id: 'meteoFrance',
    name: 'Météo-France',
    modelId: 'meteofrance_seamless',
    forecastHours: 3 * HOURS_PER_DAY,
    levelsHpa: FINE_LEVELS_HPA,
  },
];

export interface OpenMeteoSettings {
  /** Address of the `/v1/forecast` endpoint. */
  readonly url: string;
  readonly apiKey: string;
}

/** `2027-01-10T16:00`, which the service reads as UTC. */
function formatHour(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16);
}

export function createOpenMeteoProviders(
  { url, apiKey }: OpenMeteoSettings,
  clientOptions: Pick<ProviderClientOptions, 'userAgent' | 'getNowMs'>,
): ForecastProvider[] {
  const client = createProviderClient({
    ...clientOptions,
    serviceName: 'Open-Meteo',
    cacheLifetimeMs: CACHE_LIFETIME_MS,
  });
  return MODELS.map(({ id, name, modelId, forecastHours, levelsHpa }) => ({
    info: {
      id,
      name,
      attribution: 'Weather data by Open-Meteo.com (CC BY 4.0)',
      isSurfaceOnly: false,
      pastHours: PAST_HOURS,
      forecastHours,
    },
    maxPositionCount: MAX_POSITION_COUNT,

    async fetchPointForecasts(positions, { startMs, endMs }, signal) {
      const query = new URLSearchParams({
        latitude: positions.map(({ lat }) => lat).join(),
        longitude: positions.map(({ lon }) => lon).join(),
        hourly: listOpenMeteoVariables(levelsHpa).join(),
        models: modelId,
        start_hour: formatHour(startMs),
        end_hour: formatHour(endMs),
        wind_speed_unit: 'kn',
        timeformat: 'unixtime',
        cell_selection: 'nearest',
        apikey: apiKey,
      });
      return parseOpenMeteo((await client.fetchText(`${url}?${query}`, signal)) ?? '', levelsHpa);
    },
  }));
}
