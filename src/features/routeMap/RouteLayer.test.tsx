import { State } from 'react-native-gesture-handler';

import { captureMapPixels, dragOnMap, matchPoint, renderMap } from '../../../dev/testing/jest/renderMap';
import { createMissionFixture, createRoutePointFixture } from '../../../dev/testing/missionFixtures';
import { MapGestureSurface } from '../../components/map';
import type { LatLon } from '../../domain/geodesy/latLon';
import type { Waypoint } from '../../domain/mission/mission';
import { RouteLayer, useFitRoute } from '.';

function createWaypoints(positions: LatLon[]): readonly Waypoint[] {
  return createMissionFixture({ points: positions.map((position) => createRoutePointFixture(position)) }).waypoints;
}

/** Northbound through the centre of the canvas; each leg is about 190 dp long. */
const WAYPOINTS = createWaypoints([38.8, 39, 39.2].map((lat) => ({ lat, lon: -105 })));
const ON_FIRST_LEG = { x: 400, y: 400 };
const ON_SECOND_WAYPOINT = { x: 405, y: 303 };
const ON_SECOND_LEG = { x: 400, y: 200 };
const DROP_POINT = { x: 600, y: 250 };
const MAGENTA = [0xd1, 0x19, 0xb8, 255];

function FittedRoute({ waypoints }: { waypoints: readonly Waypoint[] }) {
  useFitRoute('mission', waypoints);
  return null;
}

async function renderDraggableRoute(isEditable = true) {
  const drag = { onMove: jest.fn(), onEnd: jest.fn(), onCancel: jest.fn() };
  const map = await renderMap(
    <>
      <RouteLayer waypoints={WAYPOINTS} isEditable={isEditable} />
      <MapGestureSurface drag={drag} />
    </>,
  );
  return { ...map, drag };
}

jest.useFakeTimers();

describe('RouteLayer', () => {
  it('draws the selected waypoint gold', async () => {
    await renderMap(<RouteLayer waypoints={WAYPOINTS} selectedWaypointId={WAYPOINTS[1].id} />);

    expect(captureMapPixels().getPixel(ON_SECOND_WAYPOINT)).toEqual([0xf4, 0xc1, 0x0c, 255]);
  });

  it('draws only the active leg magenta in flight', async () => {
    await renderMap(<RouteLayer waypoints={WAYPOINTS} activeLegIndex={1} />);

    expect([ON_FIRST_LEG, ON_SECOND_LEG].map(captureMapPixels().getPixel)).toEqual([[0x7c, 0x5a, 0xa6, 255], MAGENTA]);
  });

  it('draws the active leg above the leg that returns along it', async () => {
    const outAndBack = createWaypoints([38.8, 39, 38.8].map((lat) => ({ lat, lon: -105 })));

    await renderMap(<RouteLayer waypoints={outAndBack} activeLegIndex={0} />);

    expect(captureMapPixels().getPixel(ON_FIRST_LEG)).toEqual(MAGENTA);
  });
});

describe('dragging', () => {
  it.each([
    ['waypoint', ON_SECOND_WAYPOINT, 1],
    ['leg', ON_SECOND_LEG, 2],
  ])('reports the %s on which the drag began', async (kind, start, waypointIndex) => {
    const { drag } = await renderDraggableRoute();

    await dragOnMap(start, DROP_POINT);

    expect(drag.onEnd.mock.calls[0][0].target).toEqual({ kind, id: WAYPOINTS[waypointIndex].id, waypointIndex });
  });

  it('does not pan the map', async () => {
    const { projectPosition } = await renderDraggableRoute();

    await dragOnMap(ON_SECOND_WAYPOINT, DROP_POINT);

    expect(projectPosition(WAYPOINTS[1])).toEqual(matchPoint({ x: 400, y: 300 }));
  });

  it('pans the map when the route is not editable', async () => {
    const { projectPosition } = await renderDraggableRoute(false);

    await dragOnMap({ x: 400, y: 300 }, DROP_POINT);

    expect(projectPosition(WAYPOINTS[1])).toEqual(matchPoint(DROP_POINT));
  });

  it('is cancelled, not ended, by an interruption', async () => {
    const { drag } = await renderDraggableRoute();

    await dragOnMap(ON_SECOND_WAYPOINT, DROP_POINT, { state: State.CANCELLED });

    expect(drag.onCancel).toHaveBeenCalled();
    expect(drag.onEnd).not.toHaveBeenCalled();
  });
});

describe('useFitRoute', () => {
  it('fits a route across the antimeridian to its one degree', async () => {
    const waypoints = createWaypoints([179.5, -179.5].map((lon) => ({ lat: -17, lon })));

    const { projectPosition } = await renderMap(<FittedRoute waypoints={waypoints} />);

    expect(waypoints.map((waypoint) => Math.round(projectPosition(waypoint).x))).toEqual([96, 704]);
  });
});
