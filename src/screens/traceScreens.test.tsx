import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/testing/createFakeServices';
import { getOffsetPosition } from '../../dev/testing/flightFixtures';
import { pressButton, pressControl, renderApp, TEST_USER_ID } from '../../dev/testing/jest/renderApp';
import { createFlightDriver, FLIGHT_MISSION, renderFlight } from '../../dev/testing/jest/renderFlight';
import { createTracePointsFixture } from '../../dev/testing/traceFixtures';
import { summarizeTrace } from '../domain/traces/summarizeTrace';
import { getMissionStore, getTraceStore } from '../features/records';
import { getTracePointsPath, serializeTracePoints } from '../formats/trace/tracePointsFile';

/** 10 minutes, with a gap after 5. */
const POINTS = createTracePointsFixture(301, 150);
const POINTS_PATH = getTracePointsPath(`users/${TEST_USER_ID}`, 'trace-1');
const TRACE = {
  ...summarizeTrace(POINTS),
  id: 'trace-1',
  userId: TEST_USER_ID,
  missionId: 'deleted-mission',
  missionName: 'Hoist <training>',
  startedAt: '2027-01-10T09:00:00.000Z',
  endedAt: '2027-01-10T09:10:00.000Z',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderTraces(services = createFakeServices()) {
  await services.fileStore.writeFile(POINTS_PATH, serializeTracePoints(POINTS));
  await renderApp({ services, device: 'phone', seedData: (scope) => getTraceStore(scope).saveRecord(TRACE) });
  await pressControl('tab', 'Traces');
  return services;
}

it('reads no trace points at launch or for the list', async () => {
  const services = createFakeServices();
  const readSpies = ['readText', 'readBytes', 'readRange'].map((method) => jest.spyOn(services.fileStore, method));

  await renderTraces(services);

  const readPaths = readSpies.flatMap((spy) => spy.mock.calls.map(([path]) => path));
  expect(readPaths).toContain(`users/${TEST_USER_ID}/traces/trace-1.1.json`);
  expect(readPaths).not.toContain(POINTS_PATH);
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
    await firstRun.emitFix(getOffsetPosition([0, 1]));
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

describe('a saved trace', () => {
  it('lists the date, duration, distance and mission without reading the points', async () => {
    const services = createFakeServices();
    const readSpy = jest.spyOn(services.fileStore, 'readText');
    services.networkMonitor.setOnline(false);

    await renderTraces(services);

    expect(screen.getByLabelText('Hoist <training>, 10 Jan 2027 · 09:00Z – 09:10Z')).toHaveTextContent(/0:10.*29\.9NM/);
    expect(readSpy).not.toHaveBeenCalledWith(POINTS_PATH);
  });

  it('shows the figures at the position of the scrubber', async () => {
    await renderTraces();
    await pressButton(/^Hoist <training>,/);

    const scrubber = await screen.findByLabelText('Replay position');
    await act(async () => fireEvent(scrubber, 'valueChange', 60_000));

    expect(screen.getByLabelText('Time: 09:01:00 Z')).toBeOnTheScreen();
    expect(screen.getByLabelText('Altitude: 1,300 ft')).toBeOnTheScreen();
  });

  it('offers Retry when the points file is missing', async () => {
    const { fileStore } = await renderTraces();
    await fileStore.deleteFile(POINTS_PATH);

    await pressButton(/^Hoist <training>,/);

    expect(await screen.findByText('This trace could not be opened')).toBeOnTheScreen();
  });

  it('exports GPX with one segment on each side of a gap', async () => {
    const { documentService } = await renderTraces();

    await pressButton('Options for Hoist <training>');
    await pressButton('Export GPX');

    expect(String(documentService.sharedFiles[0].content).match(/<trkseg>/g)).toHaveLength(2);
  });

  it('deletes the record and its points after confirmation', async () => {
    const { fileStore } = await renderTraces();

    for (const label of ['Options for Hoist <training>', 'Delete', 'Delete']) await pressButton(label);

    expect(screen.getByText('No traces yet')).toBeOnTheScreen();
    expect(await fileStore.getFileSize(POINTS_PATH)).toBeNull();
  });
});
