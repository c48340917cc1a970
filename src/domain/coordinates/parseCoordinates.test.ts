import { describe, expect, it } from 'vitest';

import { parseCoordinates } from './parseCoordinates';

function matchPosition(lat: number, lon: number, digitCount = 6) {
  return { lat: expect.closeTo(lat, digitCount), lon: expect.closeTo(lon, digitCount) };
}

describe('parseCoordinates', () => {
  it.each([
    ['N51 28.00 W000 27.00', 51 + 28 / 60, -0.45],
    ['51 28.00 -0 27.00', 51 + 28 / 60, -0.45],
    ['023000N 1031500E', 2.5, 103.25],
    ['58N002E', 58, 2],
    ['S33 51.0 E151 12.0', -33.85, 151.2],
    ['46.5N-7.75E', 46.5, 7.75],
    ['463000N 074500E', 46.5, 7.75],
    ['46,5 7,75', 46.5, 7.75],
    ['46 30,7 45', 46.5, 7.75],
    ["46°30',7°45'", 46.5, 7.75],
    ['46 7', 46, 7],
    ['0, 0', 0, 0],
    ['-90, 180', -90, 180],
  ])('parses %s', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual([matchPosition(lat, lon)]);
  });

  // 39°30′36″ = 39°30.6′ = 39.51°, and 105°12′18″ = 105°12.3′ = 105.205°.
  it.each([
    '39.51, -105.205',
    '39.51,-105.205',
    '39.51\t−105.205\n',
    '+39.51-105.205',
    '39.51/-105.205',
    '(39.51, -105.205)',
    '39,51; -105,205',
    '39,51, -105,205',
    '39.51° N, 105.205° W',
    '\u200e39.51°N\u00a0105.205°W',
    'n39.51 w105.205',
    '39.51N -105.205W',
    'W105.205 N39.51',
    '39.51 North 105.205 West',
    'Lat: 39.51 Long: -105.205',
    'lng=-105.205, lat=39.51',
    'Lat/Lon: 39.51, -105.205',
    'N39 30.6 W105 12.3',
    "N 39°30.6' - W 105°12.3'",
    "39°30'.6N 105°12'.3W",
    '39 30,6 N 105 12,3 W',
    '39 30.6 -105 12.3',
    '39 deg 30.6 min N, 105 deg 12.3 min W',
    '39°30\'36"N 105°12\'18"W',
    '39º30’36”N 105º12’18”W',
    '39° 30′ 36″ N, 105° 12′ 18″ W',
    "39*30'36''N 105*12'18''W",
    '39-30-36.0000N 105-12-18.0000W',
    '39:30:36N 105:12:18W',
    '39d30m36sN 105d12m18sW',
    '39 30 36 -105 12 18',
    '393036N1051218W',
    'N393036.00 W1051218.00',
    '3930.6N/10512.3W',
    '3930.600,N,10512.300,W',
    'N39306W105123',
    'geo:39.51,-105.205;u=30',
    'https://maps.apple.com/?ll=39.51,-105.205&q=Dropped%20Pin',
    'https://www.google.com/maps/search/?api=1&query=39.51%2C-105.205',
    'https://www.google.com/maps/place/Pine/@39.4,-105.1,12z/data=!8m2!3d39.51!4d-105.205',
    'Subject at 39.5100, -105.2050. Two injured',
  ])('reads %j as N39 30.6 W105 12.3', (text) => {
    expect(parseCoordinates(text)).toEqual([matchPosition(39.51, -105.205)]);
  });

  // The Washington Monument: 38.8895°N 77.0352°W.
  it.each(['18SUJ2348306479', '18S UJ 23483 06479', '18s uj 2348 0647'])('parses the MGRS reference %s', (text) => {
    expect(parseCoordinates(text)).toEqual([matchPosition(38.8895, -77.0352, 3)]);
  });

  it('returns both readings of 46.30.00 7.45.00', () => {
    expect(parseCoordinates('46.30.00 7.45.00')).toEqual([matchPosition(46.3, 7.45), matchPosition(46.5, 7.75)]);
  });

  it('returns a third reading when the last group can be seconds or a fraction of a minute', () => {
    expect(parseCoordinates('46.30.36 7.45.18')).toEqual([
      matchPosition(46.3036, 7.4518),
      matchPosition(46.506, 7.753),
      matchPosition(46.51, 7.755),
    ]);
  });

  it.each([
    ['empty text', ''],
    ['an identifier', 'KAPA'],
    ['an identifier with digits', '19CO'],
    ['a name with numbers', 'Highway 24 7'],
    ['one number', '39.51'],
    ['a latitude alone', 'N46 30'],
    ['a latitude alone with marks', "46° 30.5'"],
    ['a time of day', '16:30'],
    ['a latitude above 90', '91, 10'],
    ['a longitude above 180', '45, 180.1'],
    ['60 minutes', 'N46 60.0 E007 45.0'],
    ['60 seconds', '463060N 0074500E'],
    ['two latitudes', 'N46 30 S07 45'],
    ['a sign that contradicts the hemisphere', '-39.5N 105.2W'],
    ['a fraction before minutes', 'N46.5 30 E7.5 45'],
    ['three numbers', '46 30 7'],
    ['an odd MGRS digit count', '18SUJ234830647'],
    ['an MGRS square outside its zone', '18SAJ2348306479'],
    ['an MGRS square outside its band', '18SUQ2348306479'],
    ['MGRS zone 0', '00SUJ2348306479'],
    ['a link without a position', 'https://maps.app.goo.gl/a1b2'],
  ])('returns no position for %s', (_description, text) => {
    expect(parseCoordinates(text)).toEqual([]);
  });
});
