import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/testing/createFakeServices';
import { createOffsetMission, getOffsetPosition } from '../../dev/testing/flightFixtures';
import { fillField, pressButton, pressControl, renderApp } from '../../dev/testing/jest/renderApp';
import { createFlightDriver, FLIGHT_MISSION, renderFlight } from '../../dev/testing/jest/renderFlight';
import { TRAINING_SITES } from '../../dev/trainingArea/trainingPoints';
import * as PanelModule from '../components/layout/Panel';
import * as MapGestureSurfaceModule from '../components/map/MapGestureSurface';
import * as TouchableModule from '../components/Touchable';
import { computeDestination } from '../domain/geodesy/geodesic';
import { updateConstraint } from '../domain/mission/waypointEdits';
import { getMissionStore, getTraceStore, getUserPointStore } from '../features/records';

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

  it('does not reorder under a finger', async () => {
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

    // 10 NM at 100 kt and 712 kg/h burn 71 kg.
    expect(screen.getByLabelText('Est. fuel there: 829 kg')).toBeOnTheScreen();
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

  it('stays quiet when muted', async () => {
    const { services, emitFix } = await renderFlight({ mission: null, packKind: 'elevation' });
    await pressButton('Flight menu');
    await pressControl('switch', 'Hazard alerts');

    await emitFix(BELOW_SUMMIT_FIX);

    expect(screen.getByText('Alerts muted')).toBeOnTheScreen();
    expect(services.cockpit.alertCount).toBe(0);
  });
});

describe('recording', () => {
  it('continues on another screen, which is no longer kept awake', async () => {
    const { services, flyNorth } = await renderFlight({ mission: null, device: 'phone' });
    for (const label of ['Start trace', 'Flight menu']) await pressButton(label);
    expect(services.cockpit.isInFlightMode).toBe(true);

    await pressButton('Back to planning');
    await flyNorth(1, 3);

    expect(services.cockpit.isInFlightMode).toBe(false);
    expect(services.traceRecording.backgroundLocation.isRunning).toBe(true);
    expect(await services.traceRecording.writer.closeTrace()).toHaveLength(3);
  });

  it('warns when background updates are refused', async () => {
    const { services } = await renderFlight({ mission: null, device: 'phone' });
    services.traceRecording.backgroundLocation.isRefusing = true;

    await pressButton('Start trace');

    expect(screen.getByText('Keep Hoverline on screen')).toBeOnTheScreen();
  });

  it('links the trace and makes the planned mission flown on stopping', async () => {
    const { scope, flyNorth } = await renderFlight();
    await pressButton('Start trace');
    await flyNorth(1, 3);

    await pressButton('Stop trace');
    await pressButton('Tap again to stop the trace');

    expect(getTraceStore(scope).listRecords()).toMatchObject([{ missionId: FLIGHT_MISSION.id, pointCount: 3 }]);
    expect(getMissionStore(scope).getRecord(FLIGHT_MISSION.id)?.status).toBe('flown');
  });

  it('saves the trace under its mission and keeps recording when the mission is cleared', async () => {
    const { scope, flyNorth } = await renderFlight();
    await pressButton('Start trace');
    await flyNorth(1, 2);

    for (const label of ['Next: B', 'Change mission', 'Fly without a mission']) await pressButton(label);

    expect(getTraceStore(scope).listRecords()).toMatchObject([{ missionId: FLIGHT_MISSION.id }]);
    expect(screen.getByLabelText('Stop trace')).toBeOnTheScreen();
  });

  it('returns to the active leg and the trace after an offline cold start, with no network call', async () => {
    const firstRun = await renderFlight({ packKind: 'elevation' });
    await pressButton('Start trace');
    await firstRun.flyNorth(9.95, 3);
    screen.unmount();
    const services = createFakeServices(firstRun.services.fileStore);
    services.clock.advanceTime(120_000);
    services.networkMonitor.setOnline(false);
    services.subscriptionService.status = 'expired';
    const networkSpies = [
      jest.spyOn(services.apiClient, 'callEndpoint'),
      jest.spyOn(services.authService, 'getIdToken'),
      jest.spyOn(services.subscriptionService, 'getStatus'),
    ];

    await renderApp({ services });
    await createFlightDriver(services).emitFix(getOffsetPosition([1, 10]));

    expect(screen.getByLabelText('Next: C')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Above ground: [\d,]+ ft$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Stop trace')).toHaveTextContent('2:00');
    expect(screen.getByText('The trace has a gap')).toBeOnTheScreen();
    expect(networkSpies.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0]);
  });

  it('does not regain fuel when the app restarts with its clock set back', async () => {
    const firstRun = await renderFlight({ device: 'phone' });
    await pressButton('Start trace');
    await firstRun.emitFix(getOffsetPosition([0, 0]));
    firstRun.services.clock.advanceTime(1_800_000);
    await firstRun.emitFix(EN_ROUTE_POSITION);
    screen.unmount();

    await renderApp({ services: createFakeServices(firstRun.services.fileStore), device: 'phone' });

    // 1,500 kg less 30 min at 712 kg/h.
    expect(screen.getByLabelText('Est. fuel now: 1,144 kg')).toBeOnTheScreen();
  });

  it('keeps the recording across a restart when its record could not be written', async () => {
    const { services, flyNorth } = await renderFlight({ mission: null, device: 'phone' });
    await pressButton('Start trace');
    await flyNorth(1, 3);
    jest.spyOn(services.fileStore, 'writeFile').mockRejectedValueOnce(new Error('No space left'));
    for (const label of ['Stop trace', 'Tap again to stop the trace']) await pressButton(label);
    screen.unmount();

    await renderApp({ services: createFakeServices(services.fileStore), device: 'phone' });

    expect(screen.getByLabelText('Stop trace')).toBeOnTheScreen();
  });

  it('resumes from the points file when the stored recording is damaged', async () => {
    const { services, scope, flyNorth } = await renderFlight({ mission: null, device: 'phone' });
    await pressButton('Start trace');
    await flyNorth(1, 3);
    screen.unmount();
    await services.fileStore.writeFile(`${scope.directory}/state/recording.1.json`, '{');

    const secondRun = await renderApp({ services: createFakeServices(services.fileStore), device: 'phone' });

    expect(await secondRun.services.traceRecording.writer.closeTrace()).toHaveLength(3);
  });

  it('saves a trace that was left running overnight instead of resuming it', async () => {
    const firstRun = await renderFlight({ mission: null, device: 'phone' });
    await pressButton('Start trace');
    await firstRun.flyNorth(1, 3);
    screen.unmount();
    const services = createFakeServices(firstRun.services.fileStore);
    services.clock.advanceTime(12 * 3_600_000);

    const { scope } = await renderApp({ services, device: 'phone' });

    expect(getTraceStore(scope).listRecords()).toMatchObject([{ pointCount: 3 }]);
    expect(screen.queryByLabelText('Flight menu')).toBeNull();
  });
});
