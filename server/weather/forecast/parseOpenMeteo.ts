import { z } from 'zod';

import {
  METRES_PER_FOOT,
  METRES_PER_KM,
  METRES_PER_NM,
  MS_PER_SECOND,
} from '../../../src/domain/units/conversionFactors';
import type { SoundingLevel } from '../../../src/domain/weather/sounding';
import { parseJsonText } from '../createProviderClient';
import type { ForecastStep, PointForecast } from './ForecastProvider';

/** Factors to knots and metres. A variable in any other unit, such as "undefined", is not read. */
const FACTOR_BY_UNIT: Readonly<Record<string, number>> = {
  kn: 1,
  'km/h': METRES_PER_KM / METRES_PER_NM,
  m: 1,
  hPa: 1,
  '°': 1,
  '°C': 1,
};
/** The service has written a bare `nan`, which is not JSON, for a position that a model does not cover. */
const BARE_NAN = /(?<=[:,[]\s*)-?nan(?=\s*[,\]}])/g;

const locationSchema = z.object({
  elevation: z.number(),
  utc_offset_seconds: z.number().default(0),
  hourly_units: z.record(z.string(), z.string()),
  hourly: z.object({ time: z.array(z.union([z.number(), z.string()])) }).catchall(z.array(z.unknown())),
});

type Location = z.infer<typeof locationSchema>;
type PartialLevel = { readonly [Key in keyof SoundingLevel]: number | null };

export function listOpenMeteoVariables(levelsHpa: readonly number[]): string[] {
  const levelVariables = ['temperature', 'wind_speed', 'wind_direction', 'geopotential_height'];
  return [
    ...['temperature_2m', 'wind_speed_10m', 'wind_direction_10m', 'pressure_msl', 'visibility'],
    ...levelsHpa.flatMap((levelHpa) => levelVariables.map((variable) => `${variable}_${levelHpa}hPa`)),
  ];
}

function isCompleteLevel(level: PartialLevel): level is SoundingLevel {
  return Object.values(level).every((value) => value !== null);
}

function parseStep(
  location: Location,
  levelsHpa: readonly number[],
  time: number | string,
  index: number,
): ForecastStep {
  function readValue(variable: string, factor = 1): number | null {
    const value = location.hourly[variable]?.[index];
    const unitFactor = FACTOR_BY_UNIT[location.hourly_units[variable] ?? ''];
    return typeof value === 'number' && unitFactor !== undefined ? value * unitFactor * factor : null;
  }

  const surface = {
    altFt: location.elevation / METRES_PER_FOOT,
    tempC: readValue('temperature_2m'),
    windKt: readValue('wind_speed_10m'),
    windDirDeg: readValue('wind_direction_10m'),
  };
  // Pressure levels below the ground carry extrapolated values.
  const levelsAloft = levelsHpa
    .map((levelHpa) => ({
      altFt: readValue(`geopotential_height_${levelHpa}hPa`, 1 / METRES_PER_FOOT),
      tempC: readValue(`temperature_${levelHpa}hPa`),
      windKt: readValue(`wind_speed_${levelHpa}hPa`),
      windDirDeg: readValue(`wind_direction_${levelHpa}hPa`),
    }))
    .filter(({ altFt }) => altFt !== null && altFt > surface.altFt);

  return {
    // An ISO time has no zone, and is local to the reply's UTC offset.
    timeMs:
      typeof time === 'number'
        ? time * MS_PER_SECOND
        : Date.parse(`${time}Z`) - location.utc_offset_seconds * MS_PER_SECOND,
    levels: [surface, ...levelsAloft].filter(isCompleteLevel),
    qnhHpa: readValue('pressure_msl'),
    visKm: readValue('visibility', 1 / METRES_PER_KM),
  };
}

/** Returns one forecast for each location of the reply, in request order. `levelsHpa` is in descending pressure. */
export function parseOpenMeteo(text: string, levelsHpa: readonly number[]): PointForecast[] {
  const records = [parseJsonText(text.replace(BARE_NAN, 'null'))].flat();
  return records.map((record) => {
    const location = locationSchema.safeParse(record).data;
    return location?.hourly.time.map((time, index) => parseStep(location, levelsHpa, time, index)) ?? [];
  });
}
