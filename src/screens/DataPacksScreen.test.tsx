import { act, screen, waitFor } from '@testing-library/react-native';

import { FakePackServer } from '../../dev/services/FakePackServer';
import { createAircraftFixture } from '../../dev/testing/aircraftFixtures';
import { createFakeServices, type FakeServices } from '../../dev/testing/createFakeServices';
import { openMission, pressButton, pressControl, renderApp } from '../../dev/testing/jest/renderApp';
import { createMissionFixture, createRoutePointFixture } from '../../dev/testing/missionFixtures';
import { createRegionPackFixture, publishNavdbPack, TEST_REGION } from '../../dev/testing/publishedPackFixtures';
import { ApiError } from '../api/ApiError';
import { packsEndpoint } from '../contract/packsEndpoint';
import type { RegionPack } from '../domain/packs/dataPack';
import { downloadPacks } from '../features/packs';

const EXPIRED_EDITION = { version: '2611', expiresAt: '2026-11-26T00:00:00.000Z' };
const CURRENT_EDITION = { version: '2613', expiresAt: '2027-01-21T00:00:00.000Z' };
const BANNER_LABEL = 'Not current: navigation database of Highlands';

let services: FakeServices;
let server: FakePackServer;

async function openDataPacks(installedPacks: readonly RegionPack[] = []) {
  await renderApp({ services, seedData: (scope) => downloadPacks(scope, installedPacks) });
  await pressControl('tab', 'Data');
}

function renderWithExpiredPack(changeCatalogue: () => void) {
  return renderApp({
    services,
    async seedData(scope) {
      await downloadPacks(scope, [publishNavdbPack(server, EXPIRED_EDITION)]);
      changeCatalogue();
    },
  });
}

beforeEach(() => {
  services = createFakeServices();
  server = new FakePackServer(services);
});

it('installs a region and shows its version, size and expiry', async () => {
  publishNavdbPack(server, { ...CURRENT_EDITION, partCount: 1 });
  await openDataPacks();

  await pressButton('Download Highlands');

  expect(await screen.findByText('Installed')).toBeOnTheScreen();
  expect(screen.getByText('Cycle 2613 · 4.2 MB')).toBeOnTheScreen();
  expect(screen.getByText('Expires 21 Jan 2027')).toBeOnTheScreen();
});

it('shows the progress of a download that lost its connection, and offers Resume', async () => {
  publishNavdbPack(server, { partCount: 2 });
  services.downloadService.interceptResponse = (bytes, { offset }) =>
    offset === 0 ? Promise.resolve(bytes) : Promise.reject(new Error('ECONNRESET'));
  await openDataPacks();

  await pressButton('Download Highlands');

  expect(await screen.findByRole('button', { name: 'Resume Highlands' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

it('deletes a pack after confirmation', async () => {
  await openDataPacks([publishNavdbPack(server)]);

  await pressButton('Delete Highlands: Navigation database');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Download Highlands' })).toBeOnTheScreen();
});

it('lists only installed packs when offline', async () => {
  server.publishPack(createRegionPackFixture({}, { ...TEST_REGION, id: 'lowlands', name: 'Lowlands' }), []);
  await openDataPacks([publishNavdbPack(server)]);
  await screen.findByText('Lowlands');

  act(() => services.networkMonitor.setOnline(false));

  expect(screen.queryByText('Lowlands')).toBeNull();
  expect(screen.getByText('Highlands')).toBeOnTheScreen();
});

it('loads the regions on Retry after the catalogue failed', async () => {
  services.apiClient.setHandler(packsEndpoint, () => Promise.reject(new ApiError('timeout', 'No response')));
  await openDataPacks();
  await screen.findByText('The regions could not be loaded');
  publishNavdbPack(new FakePackServer(services));

  await pressButton('Retry');

  expect(await screen.findByText('Highlands')).toBeOnTheScreen();
});

it('opens the Subscription gate instead of downloading when the subscription has expired', async () => {
  publishNavdbPack(server);
  services.subscriptionService.status = 'expired';
  await openDataPacks();

  await pressButton('Download Highlands');

  expect(await screen.findByRole('heading', { name: /subscription/i })).toBeOnTheScreen();
  expect(services.downloadService.requests).toEqual([]);
});

it('shows "Not current" on the map for an expired navdb that the server no longer lists', async () => {
  await renderWithExpiredPack(() => server.withdrawPacks());

  expect(await screen.findByRole('button', { name: BANNER_LABEL })).toHaveTextContent(/Not current/);
});

it('leads from "Not current" to the update that clears it', async () => {
  await renderWithExpiredPack(() => publishNavdbPack(server, CURRENT_EDITION));

  await pressButton(BANNER_LABEL);
  await pressButton('Update Highlands');

  await screen.findByText('Installed');
  expect(screen.queryByText('Not current', { includeHiddenElements: true })).toBeNull();
});

it('offers the region that a route needs until it is installed', async () => {
  publishNavdbPack(server);
  const aircraft = createAircraftFixture();
  const mission = createMissionFixture({
    aircraftId: aircraft.id,
    points: [createRoutePointFixture({ lat: 39, lon: -105 })],
  });
  await renderApp({ services, aircraft: [aircraft], missions: [mission] });
  await openMission(mission);
  await screen.findByText('This route needs Highlands');

  await pressButton('Download Highlands');

  await waitFor(() => expect(screen.queryByText(/Highlands/)).toBeNull());
});
