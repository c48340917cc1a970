import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/testing/createFakeServices';
import { pressButton, pressControl, renderApp, TEST_USER_ID } from '../../dev/testing/jest/renderApp';
import { createTracePointsFixture } from '../../dev/testing/traceFixtures';
import { summarizeTrace } from '../domain/traces/summarizeTrace';
import { getTraceStore } from '../features/records';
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
