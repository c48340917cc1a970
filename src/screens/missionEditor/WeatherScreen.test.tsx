import { act, screen, waitFor } from '@testing-library/react-native';

import { createAircraftFixture } from '../../../dev/testing/aircraftFixtures';
import { createFakeServices, type FakeServices } from '../../../dev/testing/createFakeServices';
import { fillField, openMission, pressButton, pressControl, renderApp } from '../../../dev/testing/jest/renderApp';
import { createMissionFixture, createNorthboundPoints } from '../../../dev/testing/missionFixtures';
import {
  createMetarFixture,
  createProviderInfoFixture,
  createSigmetFixture,
  createTafFixture,
  createWeatherSetFixture,
} from '../../../dev/testing/weatherFixtures';
import { ApiError } from '../../api/ApiError';
import { weatherEndpoint } from '../../contract/weatherEndpoint';
import type { Mission } from '../../domain/mission/mission';
import type { WeatherSet } from '../../domain/weather/weatherSet';
import { getMissionStore, listWeatherSetIds, saveWeatherSet } from '../../features/records';

const AIRCRAFT = createAircraftFixture({ id: 'aircraft-1', cruiseSpeedKt: 120 });
const KAPA = { lat: 39.57, lon: -104.849, elevationFt: 5885 };
/** 60 NM due north from 16:00Z: 30 min in still air, and 45 min against 40 kt. */
const MISSION = createMissionFixture({ points: createNorthboundPoints([60], KAPA) });
const HEADWIND = createWeatherSetFixture({
  id: 'headwind',
  windDirDeg: 360,
  windKt: 40,
  fetchedAt: '2027-01-10T12:00:00.000Z',
});
const OLD_CALM = createWeatherSetFixture({ id: 'old-calm', fetchedAt: '2027-01-10T05:00:00.000Z' });
const PROVIDERS = [createProviderInfoFixture(), createProviderInfoFixture({ id: 'icon', name: 'ICON' })];

function serveWeather({ apiClient }: FakeServices, reply: WeatherSet | ApiError | Promise<WeatherSet>) {
  apiClient.setHandler(weatherEndpoint, async ({ download }) => {
    if (reply instanceof ApiError) throw reply;
    return { providers: PROVIDERS, weatherSet: download && (await reply) };
  });
}

async function openWeatherTab(reply: Parameters<typeof serveWeather>[1], overrides: Partial<Mission> = {}) {
  const services = createFakeServices();
  serveWeather(services, reply);
  const { scope } = await renderApp({
    services,
    aircraft: [AIRCRAFT],
    missions: [{ ...MISSION, ...overrides }],
    seedData: (seedScope) => saveWeatherSet(seedScope, OLD_CALM),
  });
  await openMission(MISSION, 'Weather');
  return { services, scope, getMission: () => getMissionStore(scope).getRecord(MISSION.id) };
}

async function downloadForecast(...parameters: Parameters<typeof openWeatherTab>) {
  const app = await openWeatherTab(...parameters);
  await pressButton('Download forecast');
  return app;
}

describe('downloading a forecast', () => {
  it('acceptance 5: the overlay appears and the ETAs change with the wind', async () => {
    await openWeatherTab(HEADWIND);
    await pressControl('tab', 'Route');
    expect(await screen.findByText('16:30Z')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Weather overlay' })).toBeNull();

    await pressControl('tab', 'Weather');
    await pressButton('Download forecast');
    await pressControl('tab', 'Route');

    expect(await screen.findByText('16:45Z')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Weather overlay' })).toHaveTextContent('GFS · 7,500 ft · 16:00Z');
  });

  it('shows the time and fuel that the forecast added', async () => {
    await downloadForecast(HEADWIND);

    // 15 min at 712 kg/h.
    expect(await screen.findByText(/^\+15 min, \+178 kg/)).toBeOnTheScreen();
  });

  it('shows a lower hover margin for a warmer forecast', async () => {
    await downloadForecast(createWeatherSetFixture({ isaDeviationC: 25 }));

    expect(await screen.findByText(/^hover margin −[\d,]+ kg$/)).toBeOnTheScreen();
  });

  it('leaves a planned mission unchanged until Apply, which returns it to draft', async () => {
    const { getMission } = await downloadForecast(HEADWIND, { status: 'planned' });
    await screen.findByText('Not applied');
    expect(getMission()).toMatchObject({ status: 'planned', appliedWeatherSetId: null });

    await pressButton('Apply and return to draft');

    expect(getMission()).toMatchObject({ status: 'draft', appliedWeatherSetId: 'headwind' });
  });

  it('requests the selected provider', async () => {
    const { services } = await openWeatherTab(HEADWIND);

    await pressButton(/Weather provider/);
    await pressButton('ICON');
    await pressButton('Download forecast');

    expect(services.apiClient.getRequests(weatherEndpoint).at(-1)?.download?.provider).toBe('icon');
  });

  it('does not apply a reply that arrives after Cancel', async () => {
    let sendReply: (weatherSet: WeatherSet) => void = () => undefined;
    const { getMission } = await downloadForecast(new Promise((resolve) => (sendReply = resolve)));

    await pressButton('Cancel');
    await act(async () => sendReply(HEADWIND));

    expect(getMission()?.appliedWeatherSetId).toBeNull();
  });
});

describe('a failed download', () => {
  it("shows the provider's message and keeps the previous forecast", async () => {
    const { getMission } = await downloadForecast(new ApiError('providerFailed', 'Open-Meteo: Daily limit exceeded'), {
      appliedWeatherSetId: OLD_CALM.id,
    });

    expect(await screen.findByText('Open-Meteo: Daily limit exceeded')).toBeOnTheScreen();
    expect(getMission()?.appliedWeatherSetId).toBe(OLD_CALM.id);
  });

  it('shows "Needs connection" and runs when the connection returns', async () => {
    const { services, getMission } = await downloadForecast(new ApiError('unreachable', 'no network'));
    await screen.findByText('Needs connection');
    await act(async () => services.networkMonitor.setOnline(false));

    serveWeather(services, HEADWIND);
    await act(async () => services.networkMonitor.setOnline(true));

    await waitFor(() => expect(getMission()?.appliedWeatherSetId).toBe('headwind'));
  });

  it('stays queued across a restart', async () => {
    const { fileStore } = (await downloadForecast(new ApiError('timeout', 'no reply'))).services;
    await screen.findByText('Needs connection');
    screen.unmount();
    const services = createFakeServices(fileStore);
    serveWeather(services, HEADWIND);

    const { scope } = await renderApp({ services });

    await waitFor(() => expect(getMissionStore(scope).getRecord(MISSION.id)?.appliedWeatherSetId).toBe('headwind'));
  });

  it('names the cause when the departure is beyond the forecast', async () => {
    await downloadForecast(HEADWIND, { departureAt: '2027-03-01T12:00:00.000Z' });

    expect(await screen.findByText(/The departure is beyond this provider’s forecast/)).toBeOnTheScreen();
  });
});

describe('reports', () => {
  it("shows the nearest station's report with its distance, and the ETA on its TAF", async () => {
    await downloadForecast({ ...HEADWIND, reports: [createMetarFixture(), createTafFixture()] });

    expect(await screen.findByText('METAR KAPA · 60.0 NM away')).toBeOnTheScreen();
    expect(screen.getByText('ETA 16:45Z')).toBeOnTheScreen();
  });

  it('shows a SIGMET that crosses the route, with its levels', async () => {
    await downloadForecast({ ...HEADWIND, reports: [createSigmetFixture()] });

    expect(await screen.findByText('On route')).toBeOnTheScreen();
    expect(screen.getByText(/^Surface to 18,000 ft/)).toBeOnTheScreen();
  });

  it('does not read a failed SIGMET request as "No SIGMETs"', async () => {
    await downloadForecast({ ...HEADWIND, incompleteReportTypes: ['SIGMET'] });

    expect(await screen.findByText('SIGMETs are not checked')).toBeOnTheScreen();
    expect(screen.queryByText(/No SIGMETs/)).toBeNull();
  });
});

describe('stored weather', () => {
  it('is marked stale after 6 hours', async () => {
    await openWeatherTab(HEADWIND, { appliedWeatherSetId: OLD_CALM.id });

    expect(await screen.findByText('Stale')).toBeOnTheScreen();
  });

  it('is deleted at launch only when no mission can refer to it', async () => {
    const weatherSets = [
      OLD_CALM,
      { ...OLD_CALM, id: 'superseded' },
      { ...OLD_CALM, id: 'other-mission', missionId: 'unknown' },
    ];

    const { scope } = await renderApp({
      missions: [{ ...MISSION, status: 'flown', appliedWeatherSetId: OLD_CALM.id }],
      seedData: (seedScope) => Promise.all(weatherSets.map((weatherSet) => saveWeatherSet(seedScope, weatherSet))),
    });

    await waitFor(async () => expect((await listWeatherSetIds(scope)).sort()).toEqual(['old-calm', 'other-mission']));
  });
});

describe('manual weather', () => {
  it('changes the plan without a connection', async () => {
    await openWeatherTab(new ApiError('unreachable', 'no network'));

    await pressButton('Manual weather');
    await fillField('Wind from', '360');
    await fillField('Wind speed', '40');
    await pressButton('Save');

    expect(await screen.findByLabelText('Time: 0:45')).toBeOnTheScreen();
  });

  it('refuses a wind speed without a direction', async () => {
    const { getMission } = await openWeatherTab(HEADWIND);

    await pressButton('Manual weather');
    await fillField('Wind speed', '40');
    await pressButton('Save');

    expect(await screen.findByText('Enter a value')).toBeOnTheScreen();
    expect(getMission()?.manualWeather.wind).toBeNull();
  });
});
