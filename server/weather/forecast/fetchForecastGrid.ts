import { listGridPositions, type TimeRange } from '../../../src/domain/weather/gridExtent';
import { createForecastGrid, type Sounding } from '../../../src/domain/weather/sounding';
import type { ForecastGrid, GridAxes } from '../../../src/domain/weather/weatherSet';
import { HttpError } from '../../http/HttpError';
import type { ForecastProvider, PointForecast } from './ForecastProvider';
import { selectGridTimesMs } from './planGridAxes';

function indexSoundingsByTime(forecast: PointForecast): Map<number, Sounding> {
  return new Map(
    forecast.flatMap(({ timeMs, levels, qnhHpa, visKm }) =>
      qnhHpa === null || levels.length === 0 ? [] : [[timeMs, { levels, qnhHpa, visKm }] as const],
    ),
  );
}

export async function fetchForecastGrid(
  provider: ForecastProvider,
  axes: Pick<GridAxes, 'lat' | 'lon'>,
  period: TimeRange,
  signal: AbortSignal,
): Promise<ForecastGrid> {
  const positions = listGridPositions(axes);
  const forecasts = (await provider.fetchPointForecasts(positions, period, signal)).map(indexSoundingsByTime);
  const availableTimesMs = [...new Set(forecasts.flatMap((forecast) => [...forecast.keys()]))];
  const timesMs = selectGridTimesMs(
    availableTimesMs.sort((first, second) => first - second),
    period,
  );
  // Forecasts are matched to positions by index, so a reply of another length cannot be used.
  if (forecasts.length !== positions.length || timesMs.length < 2) {
    throw new HttpError('providerFailed', `${provider.info.name} sent no usable forecast for this route and time.`);
  }

  return createForecastGrid(
    { ...axes, time: timesMs.map((timeMs) => new Date(timeMs).toISOString()) },
    forecasts.flatMap((forecast) => timesMs.map((timeMs) => forecast.get(timeMs) ?? null)),
  );
}
