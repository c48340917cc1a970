import { MS_PER_HOUR } from '../units/conversionFactors';
import type { AeroReport } from './aeroReport';

export const MAX_WEATHER_SET_BYTES = 500_000;
const STALE_WEATHER_AGE_MS = 6 * MS_PER_HOUR;

/** Each axis has at least two entries. */
export interface GridAxes {
  /** Evenly spaced, northwards. */
  readonly lat: readonly number[];
  /** Evenly spaced, eastwards, each within ±180. */
  readonly lon: readonly number[];
  /** Ascending. */
  readonly time: readonly string[];
}

/**
 * A sounding is the forecast of one position at one time, and has the index
 * `(latIndex * lon.length + lonIndex) * time.length + timeIndex`. Null is a value that the provider did not supply.
 */
export interface ForecastGrid extends GridAxes {
  /** The surface, then the pressure levels upwards. A surface-only provider has one level. */
  readonly levelCount: number;
  /** Indexed by sounding. */
  readonly qnhHpa: readonly (number | null)[];
  readonly visKm: readonly (number | null)[];
  /** Indexed by `soundingIndex * levelCount + levelIndex`. A level below the ground is null. */
  readonly altFt: readonly (number | null)[];
  readonly windDirDeg: readonly (number | null)[];
  readonly windKt: readonly (number | null)[];
  readonly tempC: readonly (number | null)[];
}

export interface ForecastProviderInfo {
  readonly id: string;
  /** Short name of the model, such as "GFS". */
  readonly name: string;
  /** The credit that the data licence requires. */
  readonly attribution: string;
  readonly isSurfaceOnly: boolean;
  /** How far before and after the present the provider has data. */
  readonly pastHours: number;
  readonly forecastHours: number;
}

/** One download. It is never modified. */
export interface WeatherSet {
  readonly id: string;
  readonly missionId: string;
  /** `ForecastProviderInfo.id`. */
  readonly provider: string;
  readonly providerName: string;
  readonly attribution: string;
  readonly fetchedAt: string;
  readonly grid: ForecastGrid;
  readonly reports: readonly AeroReport[];
  /** Report types of which a request failed or a record was unreadable, so that `reports` may lack some. */
  readonly incompleteReportTypes: readonly AeroReport['type'][];
}

export function isWeatherStale({ fetchedAt }: Pick<WeatherSet, 'fetchedAt'>, nowMs: number): boolean {
  return nowMs - Date.parse(fetchedAt) > STALE_WEATHER_AGE_MS;
}
