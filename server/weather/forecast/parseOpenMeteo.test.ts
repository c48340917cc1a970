import { describe, expect, it } from 'vitest';

import { parseOpenMeteo } from './parseOpenMeteo';

const LEVELS_HPA = [850];

function serializeLocation(elevation: number, windUnit = 'kn') {
  const variables = [
    ['time', 'unixtime', 1_799_596_800],
    ['temperature_2m', '°C', 10],
    ['wind_speed_10m', windUnit, 18.52],
    ['wind_direction_10m', '°', 270],
    ['pressure_msl', 'hPa', 1020],
    ['visibility', 'undefined', null],
    ['temperature_850hPa', '°C', 0],
    ['wind_speed_850hPa', windUnit, 0],
    ['wind_direction_850hPa', '°', 0],
    ['geopotential_height_850hPa', 'm', 1524],
  ];
  return JSON.stringify({
    elevation,
    hourly_units: Object.fromEntries(variables),
    hourly: Object.fromEntries(variables.map(([name, , value]) => [name, [value]])),
  });
}

function parseFirstStep(text: string) {
  return parseOpenMeteo(text, LEVELS_HPA)[0]?.[0];
}

describe('parseOpenMeteo', () => {
  it('keeps a level whose values are zero', () => {
    expect(parseFirstStep(serializeLocation(0))?.levels[1]).toEqual({
      altFt: expect.closeTo(5000),
      tempC: 0,
      windKt: 0,
      windDirDeg: 0,
    });
  });

  it('drops a pressure level below the ground', () => {
    expect(parseFirstStep(serializeLocation(1905))?.levels).toMatchObject([{ altFt: 6250 }]);
  });

  it('converts a wind in km/h to knots', () => {
    expect(parseFirstStep(serializeLocation(0, 'km/h'))?.levels[0]?.windKt).toBeCloseTo(10);
  });

  it('does not read a wind in an unknown unit', () => {
    expect(parseFirstStep(serializeLocation(0, 'mp/h'))?.levels).toEqual([]);
  });

  it('keeps the other locations, at their indexes, when one holds a bare nan', () => {
    const forecasts = parseOpenMeteo(`[{"latitude":nan,"longitude":nan},${serializeLocation(0)}]`, LEVELS_HPA);

    expect(forecasts).toMatchObject([[], [{ qnhHpa: 1020, visKm: null }]]);
  });
});
