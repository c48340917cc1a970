import { z } from 'zod';

import { positionShape } from '../../src/contract/missionFieldSchemas';
import { computePressureAltFt } from '../../src/domain/atmosphere/atmosphere';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import { METRES_PER_FOOT, METRES_PER_KM, MS_PER_HOUR, MS_PER_SECOND } from '../../src/domain/units/conversionFactors';
import { roundNumber } from '../../src/domain/units/formatNumber';
import {
  estimateGroundElevationFt,
  simulateWeather,
  type SimulatedWeather,
  type SimulationContext,
} from './simulateWeather';

/** Models disagree by running `leadHours` apart. */
const MODELS = {
  gfs_seamless: { leadHours: 0, hasVisibility: true },
  icon_seamless: { leadHours: 2, hasVisibility: false },
  ecmwf_ifs025: { leadHours: -2, hasVisibility: false },
  meteofrance_seamless: { leadHours: 4, hasVisibility: false },
};

interface Variable {
  readonly unit: string;
  readonly getValue: (weather: SimulatedWeather, altFt: number) => number;
}

const VARIABLES: Readonly<Record<string, Variable>> = {
  temperature: { unit: '°C', getValue: ({ tempC }) => tempC },
  wind_speed: { unit: 'kn', getValue: ({ windKt }) => windKt },
  wind_direction: { unit: '°', getValue: ({ windDirDeg }) => Math.round(windDirDeg) },
  geopotential_height: { unit: 'm', getValue: (_weather, altFt) => Math.round(altFt * METRES_PER_FOOT) },
  pressure_msl: { unit: 'hPa', getValue: ({ qnhHpa }) => qnhHpa },
  visibility: { unit: 'm', getValue: ({ visKm }) => Math.round(visKm * METRES_PER_KM) },
};

const listSchema = z.string().transform((text) => text.split(','));
const numberListSchema = listSchema.transform((items) => items.map(Number));
const hourSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT\d\d:00$/)
  .transform((hour) => Date.parse(`${hour}Z`));

/** Only the parameter values that the stand-in implements. */
export const openMeteoQuerySchema = z.object({
  latitude: numberListSchema.pipe(z.array(positionShape.lat)),
  longitude: numberListSchema.pipe(z.array(positionShape.lon)),
  hourly: listSchema,
  models: z.enum(Object.keys(MODELS) as (keyof typeof MODELS)[]),
  start_hour: hourSchema,
  end_hour: hourSchema,
  wind_speed_unit: z.literal('kn'),
  timeformat: z.literal('unixtime'),
});

type OpenMeteoQuery = z.infer<typeof openMeteoQuerySchema>;

function simulateLocation({ navdb }: SimulationContext, query: OpenMeteoQuery, position: LatLon): object {
  const { leadHours, hasVisibility } = MODELS[query.models];
  const groundElevationFt = estimateGroundElevationFt(navdb, position);
  const hourCount = (query.end_hour - query.start_hour) / MS_PER_HOUR + 1;
  const timesMs = Array.from({ length: hourCount }, (_, index) => query.start_hour + index * MS_PER_HOUR);
  const units: Record<string, string> = { time: 'unixtime' };
  const hourly: Record<string, (number | null)[]> = { time: timesMs.map((timeMs) => timeMs / MS_PER_SECOND) };

  for (const name of query.hourly) {
    const [, quantity = name, levelHpa] = /^(.+)_(?:(\d+)hPa|\d+m)$/.exec(name) ?? [];
    const variable = quantity === 'visibility' && !hasVisibility ? undefined : VARIABLES[quantity];
    const altFt = levelHpa ? computePressureAltFt(0, Number(levelHpa)) : groundElevationFt;
    units[name] = variable?.unit ?? 'undefined';
    hourly[name] = timesMs.map((timeMs) => {
      const weather = simulateWeather(position, altFt, groundElevationFt, timeMs + leadHours * MS_PER_HOUR);
      return variable ? roundNumber(variable.getValue(weather, altFt), 1) : null;
    });
  }
  return {
    latitude: position.lat,
    longitude: position.lon,
    utc_offset_seconds: 0,
    timezone: 'GMT',
    elevation: Math.round(groundElevationFt * METRES_PER_FOOT),
    hourly_units: units,
    hourly,
  };
}

/** One location gives an object, and several give an array. */
export function simulateOpenMeteo(context: SimulationContext, query: OpenMeteoQuery): object {
  const locations = query.latitude.map((lat, index) =>
    simulateLocation(context, query, { lat, lon: Number(query.longitude[index]) }),
  );
  return locations.length === 1 ? { ...locations[0] } : locations;
}
