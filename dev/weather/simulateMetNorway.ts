import type { LatLon } from '../../src/domain/geodesy/latLon';
import {
  HOURS_PER_DAY,
  METRES_PER_FOOT,
  METRES_PER_NM,
  MS_PER_HOUR,
  SECONDS_PER_HOUR,
} from '../../src/domain/units/conversionFactors';
import { roundNumber } from '../../src/domain/units/formatNumber';
import { estimateGroundElevationFt, simulateWeather, type SimulationContext } from './simulateWeather';

const FORECAST_HOUR_COUNT = 9 * HOURS_PER_DAY;
const HOURLY_STEP_COUNT = 60;
const LATE_STEP_HOURS = 6;

export function simulateMetNorway({ navdb, nowMs }: SimulationContext, position: LatLon): object {
  const elevationFt = estimateGroundElevationFt(navdb, position);
  const firstHour = Math.floor(nowMs / MS_PER_HOUR);
  const timeseries = Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => firstHour + index)
    .filter((hour, index) => index < HOURLY_STEP_COUNT || hour % LATE_STEP_HOURS === 0)
    .map((hour) => {
      const { tempC, windKt, windDirDeg, qnhHpa } = simulateWeather(
        position,
        elevationFt,
        elevationFt,
        hour * MS_PER_HOUR,
      );
      const details = {
        air_pressure_at_sea_level: roundNumber(qnhHpa, 1),
        air_temperature: roundNumber(tempC, 1),
        wind_from_direction: roundNumber(windDirDeg, 1),
        wind_speed: roundNumber((windKt * METRES_PER_NM) / SECONDS_PER_HOUR, 1),
      };
      return { time: new Date(hour * MS_PER_HOUR).toISOString().replace('.000', ''), data: { instant: { details } } };
    });
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [position.lon, position.lat, Math.round(elevationFt * METRES_PER_FOOT)] },
    properties: { meta: { updated_at: timeseries[0]?.time }, timeseries },
  };
}
