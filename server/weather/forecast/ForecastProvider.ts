import type { LatLon } from '../../../src/domain/geodesy/latLon';
import type { TimeRange } from '../../../src/domain/weather/gridExtent';
import type { SoundingLevel } from '../../../src/domain/weather/sounding';
import type { ForecastProviderInfo } from '../../../src/domain/weather/weatherSet';

/** One time of one position, in the app's units. Null is a value that the provider did not supply. */
export interface ForecastStep {
  readonly timeMs: number;
  /** The complete levels above the ground, ascending. */
  readonly levels: readonly SoundingLevel[];
  readonly qnhHpa: number | null;
  readonly visKm: number | null;
}

/** Ascending in time. It is empty when the position is not covered or its record is malformed. */
export type PointForecast = readonly ForecastStep[];

export interface ForecastProvider {
  readonly info: ForecastProviderInfo;
  readonly maxPositionCount: number;
  /** Resolves to one forecast for each position, in the same order. */
  fetchPointForecasts(positions: readonly LatLon[], period: TimeRange, signal: AbortSignal): Promise<PointForecast[]>;
}
