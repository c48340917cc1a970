import { describe, expect, it } from 'vitest';

import { createKmlText, parseRouteFileText } from '../../../dev/testing/routeFileFixtures';

function createPlacemark(name: string, geometry: string, coordinates: string, description = ''): string {
  return `<Placemark><name>${name}</name><description>${description}</description>
    <${geometry}><coordinates>${coordinates}</coordinates></${geometry}></Placemark>`;
}

function parsePlacemarks(...placemarks: string[]) {
  return parseRouteFileText(createKmlText(`<Folder>${placemarks.join('')}</Folder>`));
}

const BASE = createPlacemark('BASE', 'Point', '7.5,46.25,1500');

describe('KML import', () => {
  it.each(['7.5,46.25 8,47', '\n\t7.5,46.25,0\n\t8,47,0\n', '7.5, 46.25, 0 8, 47, 0'])(
    'reads %j as longitude first',
    (coordinates) => {
      const { routes } = parsePlacemarks(createPlacemark('Patrol', 'LineString', coordinates));

      expect(routes).toMatchObject([
        {
          name: 'Patrol',
          waypoints: [
            { lat: 46.25, lon: 7.5 },
            { lat: 47, lon: 8 },
          ],
        },
      ]);
    },
  );

  it('names a vertex after the point that lies on it', () => {
    const { routes } = parsePlacemarks(createPlacemark('Patrol', 'LineString', '7.5,46.25 8,47 7.5,46.25'), BASE);

    expect(routes[0]?.waypoints.map(({ name }) => name)).toEqual(['BASE', 'WP2', 'BASE']);
  });

  it('does not take the altitude of a point as its elevation', () => {
    expect(parsePlacemarks(BASE).userPoints).toMatchObject([{ name: 'BASE', elevationFt: null }]);
  });

  it('converts an HTML description to plain notes', () => {
    const { userPoints } = parsePlacemarks(
      createPlacemark('LZ', 'Point', '7,46', '<![CDATA[<b>Wires</b> &amp; mast<br/>]]>'),
    );

    expect(userPoints[0]?.notes).toBe('Wires & mast');
  });

  it.each([
    ['Polygon', '7,46 8,46 8,47', 'unsupportedGeometry'],
    ['Point', '7,5,46,25,0', 'invalidCoordinates'],
    ['Point', '39.5,-105.2', 'coordinatesOutOfRange'],
    ['Point', '', 'missingCoordinates'],
  ])('skips a %s at "%s" as %s', (geometry, coordinates, reason) => {
    const { skippedEntries } = parsePlacemarks(BASE, createPlacemark('Area', geometry, coordinates));

    expect(skippedEntries).toMatchObject([{ kind: 'placemark', ordinal: 2, name: 'Area', reason }]);
  });
});
