import type { Sigmet } from './aeroReport';

export interface SigmetWarning {
  readonly kind: 'sigmet';
  /** The waypoints whose legs or patterns meet the polygon. */
  readonly waypointIds: readonly string[];
  readonly sigmet: Sigmet;
}

export interface StaleWeatherWarning {
  readonly kind: 'staleWeather';
  readonly waypointIds: readonly [];
  readonly fetchedAt: string;
}

/** `requestFailed`: a SIGMET feed failed. `outsideArea`: the route has left the area that was downloaded. */
export interface SigmetsUnknownWarning {
  readonly kind: 'sigmetsUnknown';
  readonly waypointIds: readonly [];
  readonly reason: 'requestFailed' | 'outsideArea';
}

export type WeatherWarning = SigmetWarning | StaleWeatherWarning | SigmetsUnknownWarning;
