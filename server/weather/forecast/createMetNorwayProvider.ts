import { setTimeout } from 'node:timers/promises';

import { HOURS_PER_DAY, MS_PER_MINUTE } from '../../../src/domain/units/conversionFactors';
import { createProviderClient, parseJsonText, type ProviderClientOptions } from '../createProviderClient';
import type { ForecastProvider } from './ForecastProvider';
import { parseMetNorway } from './parseMetNorway';

/** One request for each position. */
const MAX_POSITION_COUNT = 30;
/** The terms allow 20 requests a second over all instances. */
const REQUEST_INTERVAL_MS = 100;
const CACHE_LIFETIME_MS = 30 * MS_PER_MINUTE;
/** The service refuses coordinates with more decimals. */
const COORDINATE_DECIMAL_COUNT = 4;

function createRequestThrottle(): () => Promise<void> {
  let nextSlotMs = 0;
  return () => {
    const slotMs = Math.max(nextSlotMs, performance.now());
    nextSlotMs = slotMs + REQUEST_INTERVAL_MS;
    return setTimeout(Math.max(slotMs - performance.now(), 0));
  };
}

/** `url` is the address of the `/locationforecast/2.0/compact` endpoint. */
export function createMetNorwayProvider(
  url: string,
  clientOptions: Pick<ProviderClientOptions, 'userAgent' | 'getNowMs'>,
): ForecastProvider {
  const name = 'MET Norway';
  const client = createProviderClient({
    ...clientOptions,
    serviceName: name,
    cacheLifetimeMs: CACHE_LIFETIME_MS,
    waitForRequestSlot: createRequestThrottle(),
  });
  return {
    info: {
      id: 'metNorway',
      name,
      attribution: 'Weather data from MET Norway (CC BY 4.0)',
      isSurfaceOnly: true,
      pastHours: 0,
      forecastHours: 8 * HOURS_PER_DAY,
    },
    maxPositionCount: MAX_POSITION_COUNT,

    fetchPointForecasts: (positions, _period, signal) =>
      Promise.all(
        positions.map(async ({ lat, lon }) => {
          const query = `lat=${lat.toFixed(COORDINATE_DECIMAL_COUNT)}&lon=${lon.toFixed(COORDINATE_DECIMAL_COUNT)}`;
          return parseMetNorway(parseJsonText((await client.fetchText(`${url}?${query}`, signal)) ?? ''));
        }),
      ),
  };
}
