import { expect, it } from 'vitest';

import { serializeTraceCsv } from './serializeTraceCsv';

it('writes a header and one numbered row per point, with empty cells for unknown values', () => {
  const t = Date.parse('2027-01-10T09:00:00Z');

  const csv = serializeTraceCsv([
    { t, lat: 39.5, lon: -105.25, altFt: 9000, gsKt: 120.5, isAfterGap: false },
    { t: t + 30_000, lat: 39.6, lon: -105.25, altFt: null, gsKt: null, isAfterGap: true },
  ]);

  expect(csv.split('\r\n')).toEqual([
    'time_utc,latitude_deg,longitude_deg,altitude_ft_msl,ground_speed_kt,segment',
    '2027-01-10T09:00:00.000Z,39.5,-105.25,9000,120.5,1',
    '2027-01-10T09:00:30.000Z,39.6,-105.25,,,2',
    '',
  ]);
});
