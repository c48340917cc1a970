import { describe, expect, it } from 'vitest';

import { getRouteFileFailure, parseRouteFileText } from '../../../dev/testing/routeFileFixtures';

describe('waypoint CSV import', () => {
  it.each([
    ['a ForeFlight header', 'Waypoint,Description,LAT,LONG\nLZ,NA,46.5,-7.75\n'],
    ['ForeFlight columns without a header', 'LZ,Meadow,46.5,-7.75\r\n'],
    ['three columns without a header', 'LZ,46.5,-7.75'],
    ['a fractional fourth column without a header', 'LZ,46.5,-7.75,12.5'],
    ['coordinates before the name', '46.5,-7.75,LZ'],
    ['the longitude column first', 'Longitude (deg),Latitude (deg),Site name\n-7.75,46.5,LZ'],
    ['semicolons and decimal commas', 'sep=;\nName;Lat;Lon\nLZ;46,5;-7,75'],
    ['semicolons without a header', 'LZ;;46,5;-7,75'],
    ['exponents', 'name,lat,lon\nLZ,4.65E+01,-7.75'],
    ['tabs', 'name\tlat\tlon\nLZ\t46.5\t-7.75'],
    ['title rows, blank rows and CR line ends', 'Landing zones (lat/lon),,\r\rname,lat,lon\r,,\r LZ , 46.5 , -7.75\r'],
    ['degrees and minutes', 'E,WPT,FIX,LAT,LON\nX,LZ,NA,N 46 30.00,W 007 45.00'],
    ['unquoted second marks', 'name,lat,lon\nLZ,46°30\'00"N,7°45\'00"W'],
    ['one column for the position', 'Name,Coordinates\nLZ,"46.5, -7.75"'],
  ])('reads %s', (_description, text) => {
    expect(parseRouteFileText(text)).toMatchObject({
      routes: [],
      userPoints: [{ name: 'LZ', lat: 46.5, lon: -7.75 }],
      skippedEntries: [],
    });
  });

  it.each([
    ['Elevation', '5885', 5885],
    ['Elevation', '"5,885"', 5885],
    ['Elevation', '304.8m', 1000],
    ['Elevation (m)', '304.8', 1000],
    ['Elevation (m)', '1000 ft', 1000],
    ['Elevation', '', null],
  ])('reads the column %s with the value %s as %s ft', (heading, cell, expectedElevationFt) => {
    const { userPoints } = parseRouteFileText(`name,lat,lon,${heading}\nLZ,46.5,7.75,${cell}`);

    expect(userPoints[0]?.elevationFt).toBe(expectedElevationFt);
  });

  it.each([
    ['BAD,,7.75', 'missingCoordinates'],
    ['BAD,4o.5,7.75', 'invalidCoordinates'],
    ['BAD,39.5,(105.2)', 'invalidCoordinates'],
    ['BAD,46.30.00,7.45.00', 'ambiguousCoordinates'],
    ['BAD,-105.2,39.5', 'coordinatesOutOfRange'],
    ['BAD,46,5,7,75', 'extraColumns'],
    ['BAD,46.5,7.75,high', 'invalidElevation'],
  ])('skips the row "%s" as %s, with its row number', (row, reason) => {
    const { skippedEntries } = parseRouteFileText(`name,lat,lon,elevation\nLZ,46.5,7.75\n\n${row}`);

    expect(skippedEntries).toMatchObject([{ kind: 'row', ordinal: 4, name: 'BAD', reason }]);
  });

  it('refuses a file in which an unclosed quote hides later rows', () => {
    expect(getRouteFileFailure('name,lat,lon\nA,1,2\n"B,3,4\nC,5,6')).toEqual({
      code: 'malformedQuotes',
      lineNumber: 3,
    });
  });

  it('refuses degrees and minutes in separate columns', () => {
    const text = 'Name,Lat deg,Lat min,Lon deg,Lon min\nLZ,46,30.5,7,45.5';

    expect(getRouteFileFailure(text)).toEqual({ code: 'unknownFormat' });
  });
});
