import { act, fireEvent, screen } from '@testing-library/react-native';

import { createAircraftFixture } from '../../../dev/testing/aircraftFixtures';
import { fillField, openMission, pressButton, pressControl, renderApp } from '../../../dev/testing/jest/renderApp';
import { createMissionFixture, createNorthboundPoints } from '../../../dev/testing/missionFixtures';
import { createNavdbFixture, createSiteFixture } from '../../../dev/testing/packFixtures';
import { MapGestureSurface, type MapTarget } from '../../components/map';
import { computeDestination } from '../../domain/geodesy/geodesic';
import type { Mission } from '../../domain/mission/mission';
import { updateConstraint } from '../../domain/mission/waypointEdits';
import { getPackLibrary } from '../packs/library/packLibrary';
import { getMissionStore } from '../records';

const SEARCH_LABEL = 'Site, fix, town or coordinates';
const AIRCRAFT = createAircraftFixture({
  id: 'aircraft-1',
  cruiseSpeedKt: 120,
  minCruiseSpeedKt: 80,
  maxCruiseSpeedKt: 150,
});
/** Departs at 16:00Z. A to B is 30 NM, and B to C is 60 NM. */
const MISSION = createMissionFixture({ points: createNorthboundPoints([30, 60]) });
const BASE = createSiteFixture({ ident: 'XBAS', name: 'Base Airport' });
const HOSPITAL = createSiteFixture({ kind: 'heliport', ident: 'XH01', name: 'Hôpital Nord', lat: 45.2, lon: -35.2 });
const SCREEN_POINT = { x: 300, y: 300 };

async function launchApp(missions: readonly Mission[], device: 'tablet' | 'phone' = 'tablet') {
  const { scope, services } = await renderApp({ aircraft: [AIRCRAFT], missions, device });
  act(() => getPackLibrary(scope).store.setState({ navdb: createNavdbFixture({ points: [BASE, HOSPITAL] }) }));
  const getWaypoints = () => getMissionStore(scope).listRecords()[0].waypoints;
  return { services, getWaypoints, listNames: () => getWaypoints().map(({ name }) => name) };
}

async function openRouteTab(mission = MISSION, device?: 'phone') {
  const app = await launchApp([mission], device);
  await openMission(mission);
  return app;
}

async function addWaypoint(query: string, resultName: string) {
  await pressButton('Add waypoint');
  await fillField(SEARCH_LABEL, query);
  await pressButton(resultName);
}

async function pressQuickAction(rowName: string, buttonName: string) {
  await pressButton(rowName);
  await pressButton(buttonName);
}

function getMapHandlers() {
  return screen.UNSAFE_getAllByType(MapGestureSurface).at(-1)?.props;
}

function tapMap(targets: readonly MapTarget[] = []) {
  return act(async () =>
    getMapHandlers().onTap({ position: { lat: 45, lon: -35 }, screenPoint: SCREEN_POINT, targets }),
  );
}

describe('adding waypoints', () => {
  it('acceptance 2: a mission created with 3 waypoints appears in the list as draft', async () => {
    await launchApp([]);

    await pressButton('Create');
    await fillField('Mission name', 'Ridge rescue');
    await pressButton('Create mission');
    await addWaypoint('xbas', 'Base Airport');
    await addWaypoint('N39 12.5 W105 16.3', 'N39 12.50 W105 16.30');
    await pressButton('Add waypoint');
    await pressButton('Return to XBAS');
    await pressButton('Back');

    const card = await screen.findByRole('button', { name: /^Ridge rescue/ });
    expect(card).toHaveTextContent(/Draft/);
    expect(card).toHaveTextContent(/XBAS →.* XBAS/);
  });

  it('lets the pilot choose a reading of ambiguous pasted coordinates on a phone', async () => {
    const { services, getWaypoints } = await openRouteTab(MISSION, 'phone');
    services.documentService.clipboardText = '46.30.00 7.45.00\n';

    await pressButton('Search');
    await pressButton('Paste');
    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
    await pressButton('N46 30.00 E007 45.00');

    expect(getWaypoints().slice(3)).toMatchObject([{ name: 'WP1', lat: 46.5, lon: 7.75 }]);
  });

  it.each([
    ['Add to route', ['A', 'B', 'C', 'XH01']],
    ['Insert en route', ['A', 'B', 'XH01', 'C']],
  ])('offers "%s" for a tapped symbol', async (buttonName, expectedNames) => {
    const { listNames } = await openRouteTab();
    const symbol = { kind: 'point', id: HOSPITAL.id, point: HOSPITAL };

    await tapMap([symbol]);
    await pressButton(buttonName);

    expect(listNames()).toEqual(expectedNames);
  });

  it('adds a waypoint for each tap while the hint is shown', async () => {
    await openRouteTab();

    await pressButton('Add waypoint');
    await pressButton('Choose on map');
    await tapMap();

    expect(screen.getByText('Tap to add waypoint 5')).toBeOnTheScreen();
  });
});

describe('editing the route', () => {
  it('updates the totals during a drag without saving', async () => {
    const { getWaypoints } = await openRouteTab();
    const position = computeDestination(MISSION.waypoints[2], 0, 10);

    await act(async () =>
      getMapHandlers().drag.onMove({ target: { kind: 'waypoint', id: 'waypoint-2' }, position, targets: [] }),
    );

    expect(screen.getByLabelText('Distance: 100 NM')).toBeOnTheScreen();
    expect(getWaypoints()).toEqual(MISSION.waypoints);
  });

  it('restores a removed waypoint with Undo', async () => {
    const { listNames } = await openRouteTab();

    await pressQuickAction('Waypoint 2: B', 'Remove B');
    const namesAfterRemoval = listNames();
    await act(async () => fireEvent.press(screen.getByText('Undo')));

    expect([namesAfterRemoval, listNames()]).toEqual([
      ['A', 'C'],
      ['A', 'B', 'C'],
    ]);
  });

  it('reorders a row through its accessibility action', async () => {
    const { listNames } = await openRouteTab();

    await act(async () =>
      fireEvent(screen.getByLabelText('Reorder C'), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
    );

    expect(listNames()).toEqual(['A', 'C', 'B']);
  });

  it('offers no edit for an archived or flown mission', async () => {
    await openRouteTab({ ...MISSION, status: 'flown', aircraftSnapshot: AIRCRAFT });

    await pressButton('Waypoint 2: B');

    expect(screen.queryByLabelText(/^(Add|Remove|Reorder|Reverse)/)).toBeNull();
    expect(getMapHandlers().drag).toBeUndefined();
  });
});

describe('actions', () => {
  it('shows the fuel of a hover as its duration is typed', async () => {
    await openRouteTab();

    await pressQuickAction('Waypoint 2: B', 'Add hover');
    await fillField('Duration', '15');

    expect(screen.getByText('15 min at 712 kg/h: 178 kg')).toBeOnTheScreen();
  });

  it('says that the time on scene at the last waypoint includes no return flight', async () => {
    await openRouteTab();

    await pressQuickAction('Waypoint 3: C', 'Add hover');

    expect(screen.getByText(/no fuel is counted for the flight back/)).toBeOnTheScreen();
  });

  it('shows the length, time and fuel of a sector search', async () => {
    await openRouteTab();

    await pressQuickAction('Waypoint 2: B', 'Add search pattern');
    await pressControl('radio', 'Sector search');
    await fillField('Radius', '5');
    await fillField('Search speed (TAS)', '90');

    // 9 × 5 NM at 90 kt.
    expect(screen.getByText('45.0 NM · 30 min at 712 kg/h: 356 kg')).toBeOnTheScreen();
  });

  it('does not accept a weight change without its arm', async () => {
    await openRouteTab();

    await pressQuickAction('Waypoint 2: B', 'Add configuration change');
    await fillField('Weight change', '-40');

    expect(screen.getByText('Enter the arm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Done')).toBeDisabled();
  });

  it('omits the duration of a landing without ground time', async () => {
    await openRouteTab();

    await pressQuickAction('Waypoint 2: B', 'Add landing');
    await fillField('Ground time', '0');
    await pressButton('Done');

    expect(screen.getByLabelText('Land')).toBeOnTheScreen();
  });

  it('adds an alternate to the destination without ground time', async () => {
    const { getWaypoints } = await openRouteTab();

    await pressQuickAction('Waypoint 3: C', 'Details');
    await pressButton('Alternate: None');
    await fillField(SEARCH_LABEL, 'hopital');
    await pressButton('Hôpital Nord');

    expect(getWaypoints()[2].actions).toMatchObject([
      { kind: 'landing', durationMin: 0, params: { alternate: { navRef: 'XH01' } } },
    ]);
  });
});

describe('constraints', () => {
  it('flies a leg at its constrained speed', async () => {
    await openRouteTab();

    await pressQuickAction('Waypoint 2: B', 'Details');
    await fillField('Speed (TAS)', '90');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Waypoint 2: B' })).toHaveTextContent(/16:20Z/);
  });

  it('hides the time constraint of a waypoint that becomes the departure', async () => {
    await openRouteTab(updateConstraint(MISSION, 'waypoint-2', { timeAt: '2027-01-10T16:50:00.000Z' }));
    await screen.findByText('At 16:50Z');

    await pressButton('Reverse route');

    expect(screen.queryByText('At 16:50Z')).toBeNull();
  });

  // 30 NM takes 18 min at 100 kt, and 12 min at the maximum of 150 kt.
  it.each([
    ['16:18', /Fly 100 kt to arrive on time/],
    ['16:05', /earliest.*16:12Z/i],
  ])('explains an arrival required at %sZ', async (time, expectedText) => {
    await openRouteTab(updateConstraint(MISSION, 'waypoint-1', { timeAt: `2027-01-10T${time}:00.000Z` }));

    await pressQuickAction('Waypoint 2: B', 'Details');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
