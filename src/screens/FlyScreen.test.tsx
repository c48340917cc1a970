import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createOffsetMission, getOffsetPosition } from '../../dev/testing/flightFixtures';
import { fillField, pressButton, pressControl, renderApp } from '../../dev/testing/jest/renderApp';
import { FLIGHT_MISSION, renderFlight } from '../../dev/testing/jest/renderFlight';
import { TRAINING_SITES } from '../../dev/trainingArea/trainingPoints';
import * as PanelModule from '../components/layout/Panel';
import * as MapGestureSurfaceModule from '../components/map/MapGestureSurface';
import * as TouchableModule from '../components/Touchable';
import { computeDestination } from '../domain/geodesy/geodesic';
import { updateConstraint } from '../domain/mission/waypointEdits';
import { getMissionStore, getUserPointStore } from '../features/records';

const EN_ROUTE_POSITION = getOffsetPosition([0, 1]);
const BELOW_SUMMIT_FIX = { ...computeDestination(TRAINING_SITES.summitHut, 180, 1.5), altFt: 7000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function listNearestRows() {
  return within(screen.getByLabelText('Sites by distance')).getAllByLabelText(/^Direct to /);
}

describe('position', () => {
  it('acceptance 10: shows "Position lost" 10 s after the fix is removed during a trace', async () => {
    const { flyNorth, advanceTime } = await renderFlight();
    await pressButton('Start trace');
    await flyNorth(1, 2);

    await advanceTime(9000);
    expect(screen.queryByText('Position lost')).toBeNull();
    await advanceTime(1000);

    expect(screen.getByText('Position lost')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: –')).toBeOnTheScreen();
  });

  it('measures the age of a fix correctly when the clock is set back 60 s', async () => {
    const { services, emitFix, advanceTime } = await renderFlight({ mission: null, device: 'phone' });
    await emitFix(EN_ROUTE_POSITION);

    services.clock.epochMs -= 60_000;
    await advanceTime(4000);

    expect(screen.getByText('Last fix 4 s ago')).toBeOnTheScreen();
  });

  it('falls back to the tablet when the onboard fix is 3 s old', async () => {
    const { emitFix, advanceTime } = await renderFlight({ mission: null });
    await emitFix(EN_ROUTE_POSITION);
    await emitFix(EN_ROUTE_POSITION, 'tablet');
    expect(screen.getByText('Onboard GPS')).toBeOnTheScreen();

    await advanceTime(3000);
    await emitFix(EN_ROUTE_POSITION, 'tablet');

    expect(screen.getByText('Tablet GPS')).toBeOnTheScreen();
  });

  it('explains a denied permission until the onboard source has a fix', async () => {
    const { services, emitFix } = await renderFlight({ mission: null });
    await act(async () => services.positionSources.tablet.setStatus('permissionDenied'));
    expect(screen.getByText('Location permission is off')).toBeOnTheScreen();

    await emitFix(EN_ROUTE_POSITION);

    expect(screen.queryByText('Location permission is off')).toBeNull();
    expect(screen.getByLabelText('Ground speed: 120 kt')).toBeOnTheScreen();
  });

  it('re-renders the instruments on a fix, and no bar, control or map surface', async () => {
    const renderSpies = [
      jest.spyOn(PanelModule, 'Panel'),
      jest.spyOn(TouchableModule, 'Touchable'),
      jest.spyOn(MapGestureSurfaceModule, 'MapGestureSurface'),
    ];
    const getRenderCounts = () => renderSpies.map((spy) => spy.mock.calls.length);
    const { flyNorth } = await renderFlight();
    await pressButton('Start trace');
    await flyNorth(1, 2);
    const renderCounts = getRenderCounts();

    await flyNorth(1.2, 4);

    expect(screen.getByLabelText('Distance: 8.5 NM')).toBeOnTheScreen();
    expect(renderCounts).not.toContain(0);
    expect(getRenderCounts()).toEqual(renderCounts);
  });
});

describe('the position source in Settings', () => {
  it('connects to a TCP host only when its address is complete', async () => {
    const { services } = await renderApp({ device: 'tablet' });
    await pressControl('tab', 'Settings');
    await pressButton(/^Source/);
    await pressButton('NMEA 0183 over TCP');
    const enterHost = async (text: string) => {
      await fillField('Host', text);
      await act(async () => fireEvent(screen.getByLabelText('Host'), 'blur'));
      return services.positionSources.lastOnboardLink;
    };

    expect(await enterHost('127.0.0')).not.toMatchObject({ host: '127.0.0' });
    expect(await enterHost('127.0.0.1')).toEqual({ protocol: 'nmeaTcp', host: '127.0.0.1', port: 10_110 });
  });
});

describe('marks', () => {
  it('acceptance 8: saves a user point with source inflightMark on one tap', async () => {
    const { services, scope, emitFix } = await renderFlight({ mission: null });
    await emitFix(EN_ROUTE_POSITION);

    await pressButton('Mark position');

    expect(getUserPointStore(scope).listRecords()).toMatchObject([
      { name: 'MARK 1', source: 'inflightMark', ...EN_ROUTE_POSITION },
    ]);
    expect(screen.getByText('MARK 1 saved')).toBeOnTheScreen();
    expect(services.cockpit.confirmationCount).toBe(1);
  });

  it('starts a search from a mark, with a countdown to the time to leave', async () => {
    const { emitFix } = await renderFlight();
    await emitFix(EN_ROUTE_POSITION);

    for (const label of ['Mark position', 'Open', 'Search…', 'Start search']) await pressButton(label);
    await emitFix(getOffsetPosition([0, 1.05]));

    expect(screen.getByLabelText(/^Leg 1\/10 · then \d{3}°M: MARK 1$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Leave scene in: 1:\d\d:\d\d/)).toBeOnTheScreen();
  });
});

describe('nearest landing sites', () => {
  it('acceptance 9: lists sites by distance, and choosing one sets direct-to', async () => {
    const { emitFix } = await renderFlight({ packKind: 'navdb' });
    await emitFix(computeDestination(TRAINING_SITES.hospital, 180, 2));

    await pressButton('Nearest landing site');
    const distancesNm = listNearestRows().map(({ props }) => parseFloat(props.accessibilityHint));
    await pressButton('Direct to Port Alder General Hospital');

    expect(distancesNm).toHaveLength(Object.keys(TRAINING_SITES).length);
    expect(distancesNm).toEqual([...distancesNm].sort((first, second) => first - second));
    expect(screen.getByLabelText('Direct to · Port Alder General Hospital: QH01')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 2.0 NM')).toBeOnTheScreen();
  });

  it('gives the time to a site in whole minutes, rounded up', async () => {
    const { emitFix } = await renderFlight({ packKind: 'navdb' });
    await emitFix({ ...computeDestination(TRAINING_SITES.hospital, 180, 3), gsKt: 120 });

    await pressButton('Nearest landing site');

    // 3 NM at 120 kt takes 1.5 min.
    const { accessibilityHint } = screen.getByLabelText('Direct to Port Alder General Hospital').props;
    expect(accessibilityHint).toMatch(/· 2\smin,/);
  });

  it('does not reorder during a touch', async () => {
    const { emitFix, advanceTime } = await renderFlight({ mission: null, packKind: 'navdb' });
    await emitFix(computeDestination(TRAINING_SITES.hospital, 0, 0.1));
    await pressButton('Nearest landing site');

    fireEvent(screen.getByLabelText('Sites by distance'), 'touchStart');
    await emitFix(computeDestination(TRAINING_SITES.clinic, 0, 0.1));
    await advanceTime(3000);
    expect(listNearestRows()[0]).toHaveAccessibleName('Direct to Port Alder General Hospital');
    fireEvent(screen.getByLabelText('Sites by distance'), 'touchEnd');
    await advanceTime(3000);

    expect(listNearestRows()[0]).toHaveAccessibleName('Direct to Sainte-Hélène Clinic');
  });
});

describe('guidance', () => {
  it('subtracts the burn to the waypoint from a gauge reading', async () => {
    const { emitFix } = await renderFlight();
    await emitFix({ ...getOffsetPosition([0, 0]), gsKt: 100 });

    await pressButton('Correct fuel');
    await fillField('Fuel on the gauge', '900');
    await pressButton('Set fuel');

    // 10 NM at 100 kt and 712 kg/h burn 71.2 kg, and fuel is rounded down.
    expect(screen.getByLabelText('Est. fuel there: 828 kg')).toBeOnTheScreen();
  });

  it('shows the delay at a time constraint by the corrected system clock', async () => {
    const mission = updateConstraint(FLIGHT_MISSION, 'waypoint-1', { timeAt: '2027-01-10T12:03:00.000Z' });
    const { services, emitFix } = await renderFlight({ mission, device: 'phone' });

    services.clock.epochMs = Date.parse('2027-01-10T11:59:00Z');
    await emitFix({ ...getOffsetPosition([0, 0]), gsKt: 100 });

    expect(screen.getByText('2:00 late at B')).toBeOnTheScreen();
  });

  it('keeps its copy of the mission when the saved one changes', async () => {
    const { scope, emitFix } = await renderFlight();

    await act(() => getMissionStore(scope).saveRecord(createOffsetMission([0, 30])));
    await emitFix(EN_ROUTE_POSITION);

    expect(screen.getByLabelText('Distance: 9.0 NM')).toBeOnTheScreen();
    expect(screen.getByText('Mission changed')).toBeOnTheScreen();
  });
});

describe('terrain awareness', () => {
  it('shows a banner and vibrates once for terrain ahead', async () => {
    const { services, emitFix } = await renderFlight({ mission: null, packKind: 'elevation' });

    await emitFix(BELOW_SUMMIT_FIX);
    services.clock.advanceTime(1000);
    await emitFix(BELOW_SUMMIT_FIX);

    expect(screen.getByText('Terrain ahead')).toBeOnTheScreen();
    expect(services.cockpit.alertCount).toBe(1);
  });

  it('raises no alert when muted', async () => {
    const { services, emitFix } = await renderFlight({ mission: null, packKind: 'elevation' });
    await pressButton('Flight menu');
    await pressControl('switch', 'Hazard alerts');

    await emitFix(BELOW_SUMMIT_FIX);

    expect(screen.getByText('Alerts muted')).toBeOnTheScreen();
    expect(services.cockpit.alertCount).toBe(0);
  });
});

describe('End flight', () => {
  it('opens the mission list when no trace is running', async () => {
    await renderFlight();

    for (const label of ['Flight menu', 'End flight', 'Tap again']) await pressButton(label);

    expect(screen.getByRole('button', { name: 'New mission' })).toBeOnTheScreen();
  });

  it('leaves no "Trace saved" banner for the next flight', async () => {
    const { flyNorth } = await renderFlight();
    await pressButton('Start trace');
    await flyNorth(1, 3);
    for (const label of ['Flight menu', 'End flight', 'Tap again']) await pressButton(label);

    await pressControl('tab', 'Fly');

    expect(screen.queryByText('Trace saved')).toBeNull();
  });

  it('opens the replay of the trace that it saves', async () => {
    const { flyNorth } = await renderFlight();
    await pressButton('Start trace');
    await flyNorth(1, 3);

    for (const label of ['Flight menu', 'End flight', 'Tap again']) await pressButton(label);

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});
