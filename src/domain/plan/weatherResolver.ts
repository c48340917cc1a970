import { computeIsaTempC, computePressureAltFt, LAPSE_RATE_C_PER_FT, STANDARD_QNH_HPA } from '../atmosphere/atmosphere';
import type { LatLon } from '../geodesy/latLon';
import type { ManualWeather, Waypoint } from '../mission/mission';
import { getForecastSampler, type ForecastSample } from '../weather/forecastSampler';
import type { WeatherSet } from '../weather/weatherSet';
import type { PlanAir, PlanWeather, PlanWind, WeatherSource } from './planStep';

type WaypointEntries = Pick<Waypoint, 'tempC' | 'qnhHpa'>;

export type WeatherResolver = (
  position: LatLon,
  altFt: number | null,
  timeMs: number,
  entries?: WaypointEntries,
) => PlanWeather;

const CALM_WIND: PlanWind = { windDirDeg: 0, windKt: 0, source: 'standard' };
const NO_ENTRIES: WaypointEntries = { tempC: null, qnhHpa: null };

function selectSource(
  waypointValue: number | null,
  manualValue: number | null,
  forecast: ForecastSample | null,
): WeatherSource {
  if (waypointValue !== null) return 'waypoint';
  if (manualValue !== null) return 'manual';
  return forecast ? 'forecast' : 'standard';
}

/** Each value comes from the waypoint's entry, else the mission's manual weather, else the forecast, else ISA. */
export function createWeatherResolver(
  manual: ManualWeather,
  weatherSet: WeatherSet | null,
  departureElevationFt: number | null,
): WeatherResolver {
  const sampleForecast = weatherSet && getForecastSampler(weatherSet.grid);
  const manualWind: PlanWind | null = manual.wind && { ...manual.wind, source: 'manual' };

  function resolveWind(forecast: ForecastSample | null): PlanWind {
    if (manualWind) return manualWind;
    return forecast ? { windDirDeg: forecast.windDirDeg, windKt: forecast.windKt, source: 'forecast' } : CALM_WIND;
  }

  function computeManualTempC(altFt: number): number | null {
    if (manual.tempC === null || departureElevationFt === null) return manual.tempC;
    return manual.tempC - LAPSE_RATE_C_PER_FT * (altFt - departureElevationFt);
  }

  function resolveAir(altFt: number, entries: WaypointEntries, forecast: ForecastSample | null): PlanAir {
    const qnhHpa = entries.qnhHpa ?? manual.qnhHpa ?? forecast?.qnhHpa ?? STANDARD_QNH_HPA;
    const pressureAltFt = computePressureAltFt(altFt, qnhHpa);
    return {
      altFt,
      pressureAltFt,
      tempC: entries.tempC ?? computeManualTempC(altFt) ?? forecast?.tempC ?? computeIsaTempC(pressureAltFt),
      tempSource: selectSource(entries.tempC, manual.tempC, forecast),
      qnhHpa,
      qnhSource: selectSource(entries.qnhHpa, manual.qnhHpa, forecast),
    };
  }

  return function resolveWeather(position, altFt, timeMs, entries = NO_ENTRIES) {
    // Sea level selects the forecast's lowest level, which supplies the wind when `altFt` is unknown.
    const forecast = sampleForecast ? sampleForecast(position.lat, position.lon, altFt ?? 0, timeMs) : null;
    return { wind: resolveWind(forecast), air: altFt === null ? null : resolveAir(altFt, entries, forecast) };
  };
}
