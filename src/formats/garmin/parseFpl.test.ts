import { describe, expect, it } from 'vitest';

import { getRouteFileFailure, parseRouteFileText } from '../../../dev/testing/routeFileFixtures';

/** The latitude of each table row is its one-based index. */
function createFplText(tableIdentifiers: readonly string[], routeIdentifiers: readonly string[]): string {
  const rows = tableIdentifiers.map(
    (identifier, index) =>
      `<waypoint><identifier>${identifier}</identifier><type/><lat>${index + 1}</lat><lon>7</lon></waypoint>`,
  );
  const references = routeIdentifiers.map(
    (identifier) =>
      `<route-point><waypoint-identifier>${identifier}</waypoint-identifier><waypoint-type/></route-point>`,
  );
  return `<flight-plan xmlns="http://www8.garmin.com/xmlschemas/FlightPlan/v1">
    <waypoint-table>${rows.join('')}</waypoint-table>
    <route><route-name>PATROL</route-name>${references.join('')}</route></flight-plan>`;
}

function parseRouteLatitudes(text: string) {
  return parseRouteFileText(text).routes[0]?.waypoints.map(({ lat }) => lat);
}

describe('FPL import', () => {
  it('takes the order from the route, not from the table', () => {
    expect(parseRouteLatitudes(createFplText(['LZ', 'BASE'], ['BASE', 'LZ', 'BASE']))).toEqual([2, 1, 2]);
  });

  it('returns the table rows outside the route as user points', () => {
    const { userPoints } = parseRouteFileText(createFplText(['A', 'SPARE', 'B'], ['A', 'B']));

    expect(userPoints).toMatchObject([{ name: 'SPARE', lat: 2, lon: 7 }]);
  });

  it('keeps three positions for three rows and three route points named LZ', () => {
    expect(parseRouteLatitudes(createFplText(['LZ', 'LZ', 'LZ'], ['LZ', 'LZ', 'LZ']))).toEqual([1, 2, 3]);
  });

  it.each([
    [['A', 'LZ', 'LZ'], 'duplicateIdentifier'],
    [['A'], 'notInWaypointTable'],
  ])('skips the route point LZ when the table is %j', (tableIdentifiers, reason) => {
    const { skippedEntries } = parseRouteFileText(createFplText(tableIdentifiers, ['A', 'LZ']));

    expect(skippedEntries).toMatchObject([{ kind: 'routePoint', ordinal: 2, name: 'LZ', reason }]);
  });

  it('refuses a route without a waypoint table', () => {
    expect(getRouteFileFailure(createFplText([], ['A', 'B']))).toEqual({ code: 'noWaypointTable' });
  });
});
