import { computeLongitudeSpanDeg, computePathBounds, type BoundingBox } from '../geodesy/boundingBox';
import { splitIntoChords } from '../geodesy/chords';
import { expandBox } from '../geodesy/expandBox';
import type { LatLon } from '../geodesy/latLon';
import type { FlownRoute } from '../route/flownRoute';
import { MINUTES_PER_HOUR, MS_PER_HOUR, MS_PER_MINUTE } from '../units/conversionFactors';
import type { TimeRange } from './gridExtent';
import { listRouteSites } from './routeSites';
import type { ForecastProviderInfo } from './weatherSet';

export const MAX_QUERY_SITE_COUNT = 100;

const AREA_MARGIN_NM = 30;
const MAX_AREA_SPAN_DEG = 50;
/** The departure can move by this much, or the flight take longer, without a new download. */
const PERIOD_MARGIN_MS = 6 * MS_PER_HOUR;

export interface QuerySite extends LatLon {
  /** ICAO location indicator, where the site may have reports of its own. */
  readonly station: string | null;
}

/** The area and period of a flight, without margins. */
export interface WeatherQuery {
  readonly bounds: BoundingBox;
  readonly startAt: string;
  readonly endAt: string;
  readonly sites: readonly QuerySite[];
}

export type QueryProblem = 'areaTooLarge' | 'inThePast' | 'tooFarAhead';

export const STATION_PATTERN = /^[A-Z][A-Z0-9]{3}$/;

/** Returns null for a route without legs. A route that cannot be flown in its present wind is timed in still air. */
export function createWeatherQuery({ legs, rows, mission, aircraft, totals }: FlownRoute): WeatherQuery | null {
  const sites = listRouteSites(rows);
  const bounds = computePathBounds([...legs.flatMap(splitIntoChords), ...sites]);
  if (!bounds || legs.length === 0) return null;

  const durationMin = totals.durationMin ?? (totals.distanceNm / aircraft.cruiseSpeedKt) * MINUTES_PER_HOUR;
  return {
    bounds,
    startAt: mission.departureAt,
    endAt: new Date(Date.parse(mission.departureAt) + durationMin * MS_PER_MINUTE).toISOString(),
    sites: sites.slice(0, MAX_QUERY_SITE_COUNT).map(({ lat, lon, navRef }) => ({
      lat,
      lon,
      station: STATION_PATTERN.test(navRef ?? '') ? navRef : null,
    })),
  };
}

export function computeForecastArea({ bounds }: WeatherQuery): BoundingBox {
  return expandBox(bounds, AREA_MARGIN_NM);
}

/** Whole hours, within what the provider has. */
export function computeForecastPeriod(query: WeatherQuery, provider: ForecastProviderInfo, nowMs: number): TimeRange {
  const startMs = Math.max(Date.parse(query.startAt) - PERIOD_MARGIN_MS, nowMs - provider.pastHours * MS_PER_HOUR);
  const endMs = Math.min(Date.parse(query.endAt) + PERIOD_MARGIN_MS, nowMs + provider.forecastHours * MS_PER_HOUR);
  return {
    startMs: Math.floor(startMs / MS_PER_HOUR) * MS_PER_HOUR,
    endMs: Math.ceil(endMs / MS_PER_HOUR) * MS_PER_HOUR,
  };
}

/** Returns why `provider` cannot answer the query, or null when it can. The app and the server both apply it. */
export function findQueryProblem(
  query: WeatherQuery,
  provider: ForecastProviderInfo,
  nowMs: number,
): QueryProblem | null {
  const area = computeForecastArea(query);
  if (Math.max(computeLongitudeSpanDeg(area), area.north - area.south) > MAX_AREA_SPAN_DEG) return 'areaTooLarge';
  if (Date.parse(query.endAt) < nowMs - provider.pastHours * MS_PER_HOUR) return 'inThePast';
  return Date.parse(query.startAt) > nowMs + provider.forecastHours * MS_PER_HOUR ? 'tooFarAhead' : null;
}
