import { containsPosition } from '../geodesy/boundingBox';
import { splitIntoChords } from '../geodesy/chords';
import { clipChordsToRing } from '../geodesy/clipChordsToRing';
import type { FlownRoute } from '../route/flownRoute';
import { MS_PER_MINUTE } from '../units/conversionFactors';
import type { AeroReport, Sigmet } from './aeroReport';
import { getGridBounds, type TimeRange } from './gridExtent';
import { isWeatherStale, type WeatherSet } from './weatherSet';
import type { SigmetsUnknownWarning, SigmetWarning, WeatherWarning } from './weatherWarning';

export function isValidDuring(
  report: Pick<AeroReport, 'validFrom' | 'validTo'>,
  { startMs, endMs }: TimeRange,
): boolean {
  return Date.parse(report.validFrom) <= endMs && Date.parse(report.validTo) >= startMs;
}

export function listSigmets({ reports }: WeatherSet): Sigmet[] {
  return reports.filter((report) => report.type === 'SIGMET');
}

/** A route with a leg that cannot be flown has no landing time, so its period is open-ended. */
function getFlightPeriod({ mission, totals }: FlownRoute): TimeRange {
  const startMs = Date.parse(mission.departureAt);
  return { startMs, endMs: startMs + (totals.durationMin ?? Infinity) * MS_PER_MINUTE };
}

/** Levels are not compared: the warning shows them, and the pilot decides. */
export function findSigmetWarnings(route: FlownRoute, weather: WeatherSet): SigmetWarning[] {
  const flightPeriod = getFlightPeriod(route);
  const sigmets = listSigmets(weather).filter((sigmet) => isValidDuring(sigmet, flightPeriod));
  if (sigmets.length === 0) return [];

  const legs = route.legs.map((leg) => ({ waypointId: leg.waypointId, chords: splitIntoChords(leg) }));
  return sigmets.flatMap((sigmet) => {
    const { polygon } = sigmet;
    const crossingLegs = polygon ? legs.filter(({ chords }) => clipChordsToRing(chords, polygon).length > 0) : [];
    const waypointIds = [...new Set(crossingLegs.map((leg) => leg.waypointId))];
    return waypointIds.length > 0 ? [{ kind: 'sigmet', waypointIds, sigmet }] : [];
  });
}

/** Returns why the set's SIGMETs may be incomplete for the route, or null when they are complete. */
export function findSigmetGap(route: FlownRoute, weather: WeatherSet): SigmetsUnknownWarning['reason'] | null {
  if (weather.incompleteReportTypes.includes('SIGMET')) return 'requestFailed';
  const bounds = getGridBounds(weather.grid);
  const isInArea = route.legs.every(({ from, to }) => containsPosition(bounds, from) && containsPosition(bounds, to));
  return isInArea ? null : 'outsideArea';
}

export function findWeatherWarnings(route: FlownRoute, weather: WeatherSet | null, nowMs: number): WeatherWarning[] {
  if (!weather) return [];
  const warnings: WeatherWarning[] = findSigmetWarnings(route, weather);
  const reason = findSigmetGap(route, weather);
  if (reason) warnings.push({ kind: 'sigmetsUnknown', waypointIds: [], reason });
  if (isWeatherStale(weather, nowMs))
    warnings.push({ kind: 'staleWeather', waypointIds: [], fetchedAt: weather.fetchedAt });
  return warnings;
}
