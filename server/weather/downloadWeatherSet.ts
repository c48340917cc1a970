import { randomUUID } from 'node:crypto';

import type { WeatherDownload } from '../../src/contract/weatherEndpoint';
import { getGridBounds } from '../../src/domain/weather/gridExtent';
import { computeForecastArea, computeForecastPeriod, findQueryProblem } from '../../src/domain/weather/weatherQuery';
import type { WeatherSet } from '../../src/domain/weather/weatherSet';
import { HttpError } from '../http/HttpError';
import { addReports } from './addReports';
import type { WeatherSources } from './createWeatherSources';
import { fetchForecastGrid } from './forecast/fetchForecastGrid';
import { planGridAxes } from './forecast/planGridAxes';

/** A forecast failure rejects. A report failure does not: the set then names the incomplete report types. */
export async function downloadWeatherSet(
  sources: WeatherSources,
  download: WeatherDownload,
  nowMs: number,
): Promise<WeatherSet> {
  const provider = sources.forecastProviders.find(({ info }) => info.id === download.provider);
  if (!provider) throw new HttpError('notFound', `provider "${download.provider}" is not configured`);
  const { info } = provider;
  const problem = findQueryProblem(download, info, nowMs);
  if (problem) throw new HttpError('invalidRequest', `provider "${info.id}" cannot answer the query: ${problem}`);

  const axes = planGridAxes(computeForecastArea(download), provider.maxPositionCount);
  const stations = download.sites.flatMap(({ station }) => station ?? []);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), sources.timeoutMs);
  try {
    const [grid, feeds] = await Promise.all([
      fetchForecastGrid(provider, axes, computeForecastPeriod(download, info, nowMs), controller.signal),
      sources.reportProvider.fetchReports(getGridBounds(axes), stations, controller.signal),
    ]);
    const forecast = {
      id: randomUUID(),
      missionId: download.missionId,
      provider: info.id,
      providerName: info.name,
      attribution: info.attribution,
      fetchedAt: new Date(nowMs).toISOString(),
      grid,
    };
    return addReports(forecast, feeds, download.sites);
  } finally {
    clearTimeout(timer);
    // After a refusal, the requests that the throttle has queued must not be sent.
    controller.abort();
  }
}
