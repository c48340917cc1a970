import { act, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../dev/testing/createFakeServices';
import {
  computeGridPosition,
  EAST_AIRPORT,
  findFixtureRoutes,
  TWO_AIRWAY_SEGMENTS,
  WEST_AIRPORT,
} from '../../../dev/testing/ifrFixtures';
import { fillField, openMission, pressButton, pressControl, renderApp } from '../../../dev/testing/jest/renderApp';
import { createMissionFixture } from '../../../dev/testing/missionFixtures';
import { addHover, addLanding, ROUND_FIGURE_AIRCRAFT } from '../../../dev/testing/planFixtures';
import { publishTrainingArea } from '../../../dev/testing/trainingAreaFixtures';
import { FakePackServer } from '../../../dev/services/FakePackServer';
import { ApiError } from '../../api/ApiError';
import { ifrRoutesEndpoint } from '../../contract/ifrRoutesEndpoint';
import { type Mission, NO_MANUAL_WEATHER } from '../../domain/mission/mission';
import { createPositionPoint } from '../../domain/route/positionPoint';
import { downloadPacks } from '../../features/packs';
import { getMissionStore } from '../../features/records';

const AIRCRAFT = { ...ROUND_FIGURE_AIRCRAFT, icao: { equipment: 'SG', surveillance: 'S', pbn: '' } };
const SCENE = createPositionPoint('SCENE', computeGridPosition(30, 10));
/** 10 °C at the departure puts the freezing level near 5,100 ft. */
const MISSION = createMissionFixture({
  points: [WEST_AIRPORT, SCENE, EAST_AIRPORT],
  manualWeather: { ...NO_MANUAL_WEATHER, tempC: 10 },
});

function serveRoutes({ apiClient }: FakeServices, segments = TWO_AIRWAY_SEGMENTS) {
  apiClient.setHandler(ifrRoutesEndpoint, (query) => findFixtureRoutes(segments, query));
}

function serveError({ apiClient }: FakeServices, code: ApiError['code']) {
  apiClient.setHandler(ifrRoutesEndpoint, () => Promise.reject(new ApiError(code, code)));
}

async function openRouteTab(mission: Mission = MISSION, { hasTrainingArea = false } = {}) {
  const services = createFakeServices();
  serveRoutes(services);
  const { scope } = await renderApp({
    services,
    aircraft: [AIRCRAFT],
    missions: [mission],
    seedData: async (seedScope) =>
      hasTrainingArea && downloadPacks(seedScope, await publishTrainingArea(new FakePackServer(services))),
  });
  await openMission(mission);
  const getWaypoints = () => getMissionStore(scope).getRecord(mission.id)?.waypoints ?? [];
  return {
    services,
    getWaypoints,
    getRouteText: () =>
      getWaypoints()
        .map(({ name }) => name)
        .join(' '),
  };
}

describe('without routes', () => {
  it('acceptance 6: offline, IFR router shows "Needs connection" and the route is unchanged', async () => {
    const { services, getWaypoints } = await openRouteTab();
    await act(async () => services.networkMonitor.setOnline(false));

    await pressButton('IFR router');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use this route' })).toBeNull();
    expect(getWaypoints()).toEqual(MISSION.waypoints);
  });

  it('offers Retry when the server is unreachable', async () => {
    const { services } = await openRouteTab();
    serveError(services, 'unreachable');
    await pressButton('IFR router');
    await screen.findByText('Needs connection');

    serveRoutes(services);
    await pressButton('Retry');

    expect(await screen.findByRole('radio', { name: /^Option A/ })).toBeOnTheScreen();
  });

  it('opens the Subscription gate when the server refuses the subscription', async () => {
    const { services } = await openRouteTab();
    services.subscriptionService.status = 'expired';
    serveError(services, 'subscriptionRequired');

    await pressButton('IFR router');

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });

  it('names the altitude that the lowest route needs, and searches up to it', async () => {
    const { services } = await openRouteTab();
    serveRoutes(
      services,
      TWO_AIRWAY_SEGMENTS.map((segment) => ({ ...segment, meaFt: 12_500 })),
    );
    await pressButton('IFR router');
    await screen.findByText('The lowest route needs 13,000 ft');

    await pressButton('Search up to 13,000 ft');

    expect(await screen.findByRole('radio', { name: /^Option A.*Highest MEA 12,500 ft/ })).toBeOnTheScreen();
  });
});

describe('with routes', () => {
  it('shows the merits, figures and cautions of each option', async () => {
    await openRouteTab();

    await pressButton('IFR router');

    const [first, second] = await screen.findAllByRole('radio', { name: /^Option/ });
    expect(first).toHaveAccessibleName(
      'Option A: Shortest · Fewest airway changes, ALPHA V1 DELTA, Distance 130 NM, Time 1:05, Fuel 650 kg, Highest MEA 8,500 ft, Above the freezing level · −8 °C, Direct legs: no terrain data',
    );
    expect(second).toHaveAccessibleName(
      'Option B: Lowest minimum altitude, ALPHA V2 DELTA, Distance 140 NM, Time 1:10, Fuel 700 kg, Highest MEA 3,000 ft, Direct legs: no terrain data',
    );
  });

  it('shows the local checks with their data cycle and their limits', async () => {
    await openRouteTab();

    await pressButton('IFR router');

    expect(await screen.findByText('Passed local checks')).toBeOnTheScreen();
    expect(screen.getByText('Test airways, cycle 2613')).toBeOnTheScreen();
    expect(screen.getByText(/^Terrain on the direct legs/)).toBeOnTheScreen();
  });

  it('replaces the route with the chosen option, until Undo', async () => {
    const { getRouteText } = await openRouteTab();
    await pressButton('IFR router');

    await pressControl('radio', /^Option B/);
    await pressButton('Use this route');
    expect(getRouteText()).toBe('KWST ALPHA NORTH DELTA KEST');

    await pressButton('Undo');
    expect(getRouteText()).toBe('KWST SCENE KEST');
  });

  it('names a hover before removing it', async () => {
    const { getRouteText } = await openRouteTab(addHover(MISSION, 1));
    await pressButton('IFR router');

    await pressButton('Use this route');
    expect(await screen.findByText('Hover at SCENE')).toBeOnTheScreen();
    expect(getRouteText()).toBe('KWST SCENE KEST');

    await pressButton('Replace');
    expect(getRouteText()).toBe('KWST ALPHA BRAVO DELTA KEST');
  });

  it('routes the chosen sector of a mission with two landings', async () => {
    const { getRouteText } = await openRouteTab(
      addLanding(createMissionFixture({ points: [WEST_AIRPORT, EAST_AIRPORT, WEST_AIRPORT] }), 1),
    );
    await pressButton('IFR router');

    await pressControl('radio', '2 · KEST → KWST');
    await pressButton('Use this route');

    expect(getRouteText()).toBe('KWST KEST DELTA BRAVO ALPHA KWST');
  });
});

describe('flight plan', () => {
  it('copies the message of the selected option', async () => {
    const { services } = await openRouteTab();
    await pressButton('IFR router');
    await pressControl('radio', /^Option B/);

    await pressButton('Flight plan');
    await pressButton('Copy');

    expect(services.documentService.clipboardText).toContain('\n-N0120A030 DCT ALPHA V2 DELTA DCT\n');
  });

  it('shares the message of the current route while offline', async () => {
    const { services } = await openRouteTab();
    await act(async () => services.networkMonitor.setOnline(false));
    await pressButton('IFR router');

    await pressButton('Flight plan');
    await pressButton('Share');

    expect(services.documentService.sharedFiles).toMatchObject([
      {
        fileName: 'Test mission flight plan KWST-KEST.txt',
        content: expect.stringMatching(/^\(FPL-N225HL-VG\n.*E\/0230 P\/001\n$/s),
      },
    ]);
  });
});

describe('route text', () => {
  async function typeRoute(text: string) {
    const app = await openRouteTab(MISSION, { hasTrainingArea: true });
    await pressButton('Search');
    await fillField(/^Site, fix/, text);
    return app;
  }

  it('expands an airway from the installed navdb', async () => {
    const { getRouteText } = await typeRoute('QTPA QPA V902 QWH QTWH');

    await pressButton('Replace route');

    expect(getRouteText()).toBe('QTPA QPA GULLS QN SKUAS QWH QTWH');
  });

  it('names a fix and the airway that it is not on, and leaves the route unchanged', async () => {
    const { getWaypoints } = await typeRoute('CREST V902 QWH');

    expect(await screen.findByText('CREST is not on V902')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Replace route' })).toBeNull();
    expect(getWaypoints()).toEqual(MISSION.waypoints);
  });
});
