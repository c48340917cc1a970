import { describe, expect, it } from 'vitest';

import {
  createLoadItemFixture,
  createMissionFixture,
  createNorthboundPoints,
  createRoutePointFixture,
} from '../../../dev/testing/missionFixtures';
import { addHover, addLanding, addSearch } from '../../../dev/testing/planFixtures';
import { moveAction, removeAction } from './actionEdits';
import { removeLoadItem, saveLoadItem } from './loadEdits';
import { findRescheduledLoadItems } from './loadSchedule';
import type { Mission } from './mission';
import { raiseToSafeAltitude } from './profileEdits';
import {
  insertWaypoint,
  moveWaypoint,
  relocateWaypoint,
  removeWaypoint,
  reverseRoute,
  updateWaypoint,
} from './waypointEdits';

const ROUTE = createMissionFixture({ points: createNorthboundPoints([10, 10, 10]) });
const POINT_X = createRoutePointFixture({ name: 'X', lat: 44.5, lon: -35 });

function listSequence({ waypoints }: Mission): string {
  return waypoints.map(({ name, seq }) => `${name}${seq}`).join(' ');
}

describe('route edits', () => {
  it.each([
    ['append', insertWaypoint(ROUTE, 'x', POINT_X), 'A0 B1 C2 D3 X4'],
    ['insert', insertWaypoint(ROUTE, 'x', POINT_X, 1), 'A0 X1 B2 C3 D4'],
    ['move', moveWaypoint(ROUTE, 0, 2), 'B0 C1 A2 D3'],
    ['remove', removeWaypoint(ROUTE, 'waypoint-1'), 'A0 C1 D2'],
    ['reverse', reverseRoute(ROUTE), 'D0 C1 B2 A3'],
  ])('renumber the waypoints after %s', (_, mission, expectedSequence) => {
    expect(listSequence(mission)).toBe(expectedSequence);
  });

  it('give both halves of a split leg its altitude', () => {
    const mission = insertWaypoint(updateWaypoint(ROUTE, 'waypoint-1', { cruiseAltFt: 4500 }), 'x', POINT_X, 1);

    expect(mission.waypoints.map(({ cruiseAltFt }) => cruiseAltFt)).toEqual([null, 4500, 4500, null, null]);
  });

  it('keep an altitude on its leg when the route is reversed', () => {
    const mission = reverseRoute(updateWaypoint(ROUTE, 'waypoint-1', { cruiseAltFt: 4500 }));

    expect(mission.waypoints.map(({ cruiseAltFt }) => cruiseAltFt)).toEqual([null, null, null, 4500]);
  });

  it('make the two legs of a relocated waypoint direct', () => {
    const airwayRoute = {
      ...ROUTE,
      waypoints: ROUTE.waypoints.map((waypoint) => ({ ...waypoint, airway: waypoint.seq > 0 ? 'V1' : null })),
    };

    expect(relocateWaypoint(airwayRoute, 'waypoint-1', POINT_X).waypoints.map(({ airway }) => airway)).toEqual([
      null,
      null,
      null,
      'V1',
    ]);
  });

  it('clear the entered site altitude of a relocated waypoint', () => {
    const mission = relocateWaypoint(updateWaypoint(ROUTE, 'waypoint-3', { altFt: 150 }), 'waypoint-3', POINT_X);

    expect(mission.waypoints[3]?.altFt).toBeNull();
  });

  it('clear the entered temperature and QNH of a relocated waypoint', () => {
    const coldRoute = updateWaypoint(ROUTE, 'waypoint-3', { tempC: -5, qnhHpa: 1030 });

    expect(relocateWaypoint(coldRoute, 'waypoint-3', POINT_X).waypoints[3]).toMatchObject({
      tempC: null,
      qnhHpa: null,
    });
  });

  it('add the hover height to an entered deck height when the destination becomes a hover waypoint', () => {
    const deckRoute = updateWaypoint(addHover(ROUTE, 3, { heightFt: 200 }), 'waypoint-3', { altFt: 150 });

    expect(insertWaypoint(deckRoute, 'x', POINT_X).waypoints[3]?.altFt).toBe(150 + 200);
  });

  it('subtract the hover height from an entered hover altitude when a landing is added', () => {
    const hoverRoute = updateWaypoint(addHover(ROUTE, 1, { heightFt: 200 }), 'waypoint-1', { altFt: 5200 });

    expect(addLanding(hoverRoute, 1).waypoints[1]?.altFt).toBe(5200 - 200);
  });

  it('raise an entered hover altitude with the hover height', () => {
    const hoverRoute = updateWaypoint(addHover(ROUTE, 1, { heightFt: 50 }), 'waypoint-1', { altFt: 5050 });

    expect(addHover(hoverRoute, 1, { heightFt: 250 }).waypoints[1]?.altFt).toBe(5250);
  });

  it('treat an elevation outside the valid range as unknown', () => {
    expect(insertWaypoint(ROUTE, 'x', { ...POINT_X, elevationFt: -107_507 }).waypoints[4]?.elevationFt).toBeNull();
  });
});

describe('action edits', () => {
  it('store the still-air time of a pattern', () => {
    const pattern = { type: 'sectorSearch', courseTrueDeg: 0, turnDirection: 'right', radiusNm: 5 } as const;

    expect(addSearch(ROUTE, 1, { pattern, speedKt: 90 }).waypoints[1]?.actions[0]?.durationMin).toBeCloseTo(30);
  });

  it('reorder the actions of a waypoint', () => {
    const mission = moveAction(addLanding(addSearch(ROUTE, 1), 1), { id: 'landing-1', waypointId: 'waypoint-1' }, 0);

    expect(mission.waypoints[1]?.actions.map(({ id }) => id)).toEqual(['landing-1', 'search-1']);
  });

  it.each([
    [null, { cruiseAltFt: 9500 }],
    ['search-1', { cruiseAltFt: null, actions: [{ params: { altitudeFt: 9500, altitudeReference: 'msl' } }] }],
  ])('raise to the safe altitude with actionId %s', (actionId, expectedWaypoint) => {
    const mission = raiseToSafeAltitude(addSearch(ROUTE, 1), {
      waypointIds: ['waypoint-1'],
      actionId,
      safeAltFt: 9500,
    });

    expect(mission.waypoints[1]).toMatchObject(expectedWaypoint);
  });
});

describe('a passenger from B to C', () => {
  const passenger = createLoadItemFixture({ onActionId: 'landing-1', offActionId: 'landing-2' });
  const mission = saveLoadItem(addLanding(addLanding(ROUTE, 1), 2), passenger);

  it.each([
    ['from the departure when B is deleted', removeWaypoint(mission, 'waypoint-1'), null, 'landing-2'],
    [
      'to the end when the landing at C is deleted',
      removeAction(mission, { id: 'landing-2', waypointId: 'waypoint-2' }),
      'landing-1',
      null,
    ],
    ['from C to B when the two change order', moveWaypoint(mission, 2, 1), 'landing-2', 'landing-1'],
    ['from C to B when the route is reversed', reverseRoute(mission), 'landing-2', 'landing-1'],
  ])('is reported as carried %s', (_, editedMission, onActionId, offActionId) => {
    expect(findRescheduledLoadItems(mission, editedMission)).toEqual([{ ...passenger, onActionId, offActionId }]);
  });

  it('is not reported after an edit elsewhere', () => {
    expect(findRescheduledLoadItems(mission, removeWaypoint(mission, 'waypoint-3'))).toEqual([]);
  });
});

describe('removeLoadItem', () => {
  it('keeps the fuel item', () => {
    expect(removeLoadItem(ROUTE, 'fuel-1')).toEqual(ROUTE);
  });
});

describe('a passenger who is no longer flown', () => {
  it.each([
    ['leaves at a landing that becomes the departure', { offActionId: 'landing-1' }, 0],
    ['boards at a landing that becomes the destination', { onActionId: 'landing-1' }, 3],
  ])('is reported when the passenger %s', (_, timing, toIndex) => {
    const mission = saveLoadItem(addLanding(ROUTE, 1), createLoadItemFixture(timing));

    expect(findRescheduledLoadItems(mission, moveWaypoint(mission, 1, toIndex))).toMatchObject([{ id: 'passenger-1' }]);
  });
});
