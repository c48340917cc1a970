import { createMetNorwayProvider } from './forecast/createMetNorwayProvider';
import { createOpenMeteoProviders, type OpenMeteoSettings } from './forecast/createOpenMeteoProviders';
import type { ForecastProvider } from './forecast/ForecastProvider';
import { createAwcReportProvider, type AwcSettings, type ReportProvider } from './reports/createAwcReportProvider';

/** Leaves time to answer before the app's 20 s timeout. */
const PROVIDER_TIMEOUT_MS = 12_000;

/** A forecast service whose setting is null is not offered. */
export interface WeatherSettings {
  readonly openMeteo: OpenMeteoSettings | null;
  readonly metNorwayUrl: string | null;
  readonly awc: AwcSettings;
  /** Sent in the User-Agent header. */
  readonly contactEmail: string;
}

export interface WeatherSources {
  readonly forecastProviders: readonly ForecastProvider[];
  readonly reportProvider: ReportProvider;
  /** For all the requests of one download. */
  readonly timeoutMs: number;
}

export function createWeatherSources(settings: WeatherSettings, getNowMs: () => number): WeatherSources {
  const { openMeteo, metNorwayUrl, awc, contactEmail } = settings;
  const clientOptions = { userAgent: `Hoverline/1.0 ${contactEmail}`, getNowMs };
  return {
    forecastProviders: [
      ...(openMeteo ? createOpenMeteoProviders(openMeteo, clientOptions) : []),
      ...(metNorwayUrl ? [createMetNorwayProvider(metNorwayUrl, clientOptions)] : []),
    ],
    reportProvider: createAwcReportProvider(awc, clientOptions),
    timeoutMs: PROVIDER_TIMEOUT_MS,
  };
}
