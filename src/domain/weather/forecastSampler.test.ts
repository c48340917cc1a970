import { describe, expect, it } from 'vitest';

import { normalizeSignedAngleDeg } from '../geodesy/angles';
import { getForecastSampler } from './forecastSampler';
import { listGridPositions } from './gridExtent';
import { createForecastGrid, type Sounding, type SoundingLevel } from './sounding';

const TIMES = ['2027-01-10T12:00:00Z', '2027-01-10T13:00:00Z', '2027-01-10T19:00:00Z'];
const NOON_MS = Date.parse('2027-01-10T12:00:00Z');

function createSounding(...levels: Partial<SoundingLevel>[]): Sounding {
  return {
    levels: levels.map((level) => ({ altFt: 0, windDirDeg: 0, windKt: 0, tempC: 15, ...level })),
    qnhHpa: 1013,
    visKm: 10,
  };
}

function createSampler(
  getSounding: (node: { lat: number; lon: number; hour: number }) => Sounding | null,
  lon = [0, 1],
) {
  const axes = { lat: [0, 1], lon, time: TIMES };
  const soundings = listGridPositions(axes).flatMap((position) =>
    TIMES.map((time) => getSounding({ ...position, hour: new Date(time).getUTCHours() })),
  );
  return getForecastSampler(createForecastGrid(axes, soundings));
}

describe('getForecastSampler', () => {
  it('gives 360° at 19.7 kt midway between 350/20 and 010/20', () => {
    const sample = createSampler(({ lon }) => createSounding({ windDirDeg: lon === 0 ? 350 : 10, windKt: 20 }))(
      0.5,
      0.5,
      0,
      NOON_MS,
    );

    expect(normalizeSignedAngleDeg(Number(sample?.windDirDeg))).toBeCloseTo(0);
    expect(sample?.windKt).toBeCloseTo(19.7, 1);
  });

  it('interpolates linearly in latitude, longitude and uneven time steps', () => {
    const sampleForecast = createSampler(({ lat, lon, hour }) => createSounding({ tempC: 8 * lat + 4 * lon + hour }));

    expect(sampleForecast(0.25, 0.75, 0, Date.parse('2027-01-10T15:30:00Z'))?.tempC).toBeCloseTo(2 + 3 + 15.5);
  });

  it.each([
    ['between levels', 6000, { tempC: 8, windKt: 15 }],
    ['below the lowest level by the standard lapse rate', 4000, { tempC: 11.98, windKt: 10 }],
    ['above the highest level by the standard lapse rate', 10_000, { tempC: 0.02, windKt: 30 }],
  ])('derives values %s', (_description, altFt, expected) => {
    const sampleForecast = createSampler(() =>
      createSounding({ altFt: 5000, tempC: 10, windKt: 10 }, { altFt: 9000, tempC: 2, windKt: 30 }),
    );

    expect(sampleForecast(0.5, 0.5, altFt, NOON_MS)).toMatchObject({
      tempC: expect.closeTo(expected.tempC),
      windKt: expect.closeTo(expected.windKt),
    });
  });

  it('interpolates across the antimeridian', () => {
    const sampleForecast = createSampler(({ lon }) => createSounding({ tempC: lon > 0 ? 10 : 30 }), [179.5, -179.5]);

    expect(sampleForecast(0.5, -179.75, 0, NOON_MS)?.tempC).toBeCloseTo(25);
  });

  it('includes the last position and time of the grid', () => {
    expect(createSampler(() => createSounding({}))(1, 1, 0, Date.parse('2027-01-10T19:00:00Z'))?.tempC).toBe(15);
  });

  it.each([
    ['north of the grid', 1.01, 0.5, '12:00'],
    ['west of the grid', 0.5, -0.01, '12:00'],
    ['east of the grid', 0.5, 1.01, '12:00'],
    ['before the period', 0.5, 0.5, '11:59'],
    ['after the period', 0.5, 0.5, '19:01'],
  ])('returns null %s', (_description, lat, lon, time) => {
    expect(createSampler(() => createSounding({}))(lat, lon, 0, Date.parse(`2027-01-10T${time}Z`))).toBeNull();
  });

  it('returns null beside a missing sounding', () => {
    expect(
      createSampler(({ lat, lon }) => (lat + lon === 2 ? null : createSounding({})))(0.1, 0.1, 0, NOON_MS),
    ).toBeNull();
  });

  it('keeps a missing visibility null', () => {
    expect(createSampler(() => ({ ...createSounding({}), visKm: null }))(0.5, 0.5, 0, NOON_MS)?.visKm).toBeNull();
  });
});
