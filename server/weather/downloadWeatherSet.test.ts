import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { LOOPBACK_HOST } from '../../dev/backend/backendAddresses';
import { FakeClock } from '../../dev/services/FakeClock';
import { createNavdbFixture, createSiteFixture } from '../../dev/testing/packFixtures';
import { createWeatherDownloadFixture } from '../../dev/testing/weatherFixtures';
import { createStandInSettings } from '../../dev/weather/createSimulatedWeatherSources';
import { createWeatherServer } from '../../dev/weather/createWeatherServer';
import { simulateWeather } from '../../dev/weather/simulateWeather';
import type { WeatherDownload } from '../../src/contract/weatherEndpoint';
import { weatherSetSchema } from '../../src/contract/weatherSetSchema';
import { MS_PER_MINUTE } from '../../src/domain/units/conversionFactors';
import { getForecastSampler } from '../../src/domain/weather/forecastSampler';
import { getGridBounds } from '../../src/domain/weather/gridExtent';
import { MAX_WEATHER_SET_BYTES } from '../../src/domain/weather/weatherSet';
import { createWeatherSources } from './createWeatherSources';
import { downloadWeatherSet } from './downloadWeatherSet';

vi.mock('firebase-functions/logger');

const KAPA = createSiteFixture({ ident: 'KAPA', icaoCode: 'KAPA', lat: 39.57, lon: -104.849, elevationFt: 5885 });
/** A grid position of every provider, with the ground elevation of KAPA. */
const NODE = { lat: 39.5, lon: -105 };
const DEPARTURE_MS = Date.parse('2027-01-10T16:00:00Z');

type ReplyByPath = Record<string, () => Response | Promise<Response>>;

const sendNoReply = () => new Promise<Response>(() => undefined);
const replyWith =
  (status: number, body: string | null = null) =>
  () =>
    new Response(body, { status });

/** Serves the stand-in on a free loopback port. `replies` replaces its answers, by the last segment of the path. */
async function startProviders(replies: ReplyByPath = {}, points = [KAPA]) {
  const clock = new FakeClock();
  const navdb = createNavdbFixture({ points });
  const standIn = createWeatherServer(async () => navdb, clock.getEpochMs);
  const exchanges: { path: string; query: URLSearchParams; status: number }[] = [];

  async function handleRequest(request: Request) {
    const { pathname, searchParams } = new URL(request.url);
    const path = pathname.slice(pathname.lastIndexOf('/') + 1);
    const response = await (replies[path]?.() ?? standIn.fetch(request));
    exchanges.push({ path, query: searchParams, status: response.status });
    return response;
  }

  const server = createServer(getRequestListener(handleRequest, { overrideGlobalObjects: false }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const settings = createStandInSettings(`http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`);
  const sources = createWeatherSources(settings, clock.getEpochMs);
  return {
    clock,
    settings,
    listExchanges: (path: string) => exchanges.filter((exchange) => exchange.path === path),
    downloadWeather: (overrides: Partial<WeatherDownload> = {}, timeoutMs = 50_000) =>
      downloadWeatherSet({ ...sources, timeoutMs }, createWeatherDownloadFixture(overrides), clock.getEpochMs()),
  };
}

describe('downloadWeatherSet', () => {
  it.each([
    { provider: 'gfs', altFt: 12_000 },
    { provider: 'metNorway', altFt: 5885 },
  ])(
    "returns the stand-in's weather through the $provider adapter, in knots, feet and °C",
    async ({ provider, altFt }) => {
      const { grid } = await (await startProviders()).downloadWeather({ provider });

      const expected = simulateWeather(NODE, altFt, 5885, DEPARTURE_MS);
      expect(getForecastSampler(grid)(NODE.lat, NODE.lon, altFt, DEPARTURE_MS)).toMatchObject({
        windDirDeg: expect.closeTo(expected.windDirDeg, 0),
        windKt: expect.closeTo(expected.windKt, 0),
        tempC: expect.closeTo(expected.tempC, 0),
        qnhHpa: expect.closeTo(expected.qnhHpa, 0),
      });
    },
  );

  it.each(['icon', 'ecmwf', 'meteoFrance'])(
    'returns a valid set with winds aloft and no visibility from %s',
    async (provider) => {
      const { grid } = weatherSetSchema.parse(await (await startProviders()).downloadWeather({ provider }));

      expect(grid.levelCount).toBeGreaterThan(4);
      expect(new Set(grid.visKm)).toEqual(new Set([null]));
    },
  );

  it('covers 6 hours before the departure to 6 hours after the landing', async () => {
    const { time } = (await (await startProviders()).downloadWeather()).grid;

    expect([time[0], time.at(-1)]).toEqual(['2027-01-10T10:00:00.000Z', '2027-01-10T23:00:00.000Z']);
  });

  it('returns each report of the area once, and no distant SIGMET', async () => {
    const { reports } = await (await startProviders()).downloadWeather();

    expect(reports.map(({ type, station }) => `${type} ${station}`)).toEqual(['SIGMET KKCI', 'METAR KAPA', 'TAF KAPA']);
  });

  it('covers a route across the antimeridian with a margin, and finds the reports on both sides', async () => {
    const points = [179.6, -179.7].map((lon, index) =>
      createSiteFixture({ ident: `NFX${index}`, icaoCode: `NFX${index}`, lat: -17, lon }),
    );
    const { downloadWeather } = await startProviders({}, points);

    const { grid, reports } = await downloadWeather({ bounds: { west: 179.5, south: -17, east: -179.5, north: -17 } });

    expect(getGridBounds(grid)).toEqual({ west: 178.75, south: -17.75, east: -178.75, north: -16.25 });
    expect(new Set(reports.map(({ station }) => station))).toEqual(new Set(['NFFF', 'NFX0', 'NFX1']));
  });

  it('keeps a long mission in a crowded area within the size limit by dropping the farthest stations', async () => {
    const points = Array.from({ length: 399 }, (_, index) =>
      createSiteFixture({ ident: `K${100 + index}`, icaoCode: 'KXXX', lat: 39.5 - index / 500, elevationFt: 0 }),
    );

    const weatherSet = await (
      await startProviders({}, [...points, KAPA])
    ).downloadWeather({ endAt: '2027-01-11T22:00:00.000Z' });

    expect(Buffer.byteLength(JSON.stringify(weatherSet))).toBeLessThanOrEqual(MAX_WEATHER_SET_BYTES);
    expect(weatherSet.reports.filter(({ station }) => station === 'KAPA' || station === 'K498')).toMatchObject([
      { station: 'KAPA' },
      { station: 'KAPA' },
    ]);
  });

  it('offers only the configured providers', async () => {
    const { settings, clock } = await startProviders();

    const { forecastProviders } = createWeatherSources({ ...settings, openMeteo: null }, clock.getEpochMs);

    expect(forecastProviders.map(({ info }) => info.id)).toEqual(['metNorway']);
  });

  it('refuses a departure beyond the forecast without contacting the provider', async () => {
    const { downloadWeather, listExchanges } = await startProviders();

    await expect(
      downloadWeather({ startAt: '2027-03-01T00:00:00Z', endAt: '2027-03-01T01:00:00Z' }),
    ).rejects.toMatchObject({ code: 'invalidRequest' });
    expect(listExchanges('forecast')).toEqual([]);
  });
});

describe('caching', () => {
  it('answers a repeated download without a request', async () => {
    const { downloadWeather, listExchanges } = await startProviders();

    await downloadWeather();
    await downloadWeather();

    expect([listExchanges('forecast').length, listExchanges('isigmet').length]).toEqual([1, 1]);
  });

  it("revalidates MET Norway's replies only after they expire", async () => {
    const { downloadWeather, listExchanges, clock } = await startProviders();
    const { grid: expectedGrid } = await downloadWeather({ provider: 'metNorway' });

    clock.advanceTime(29 * MS_PER_MINUTE);
    await downloadWeather({ provider: 'metNorway' });
    clock.advanceTime(2 * MS_PER_MINUTE);
    const { grid } = await downloadWeather({ provider: 'metNorway' });

    const nodeExchanges = listExchanges('compact').filter(({ query }) => String(query) === 'lat=39.5000&lon=-105.0000');
    expect(nodeExchanges.map(({ status }) => status)).toEqual([200, 304]);
    expect(grid).toEqual(expectedGrid);
  });
});

describe('provider failures', () => {
  it.each([
    ['204', replyWith(204), 'GFS sent no usable forecast for this route and time.'],
    [
      '429 with a reason',
      replyWith(429, '{"error":true,"reason":"Daily limit exceeded"}'),
      'Open-Meteo: Daily limit exceeded',
    ],
    ['429 without a reason', replyWith(429, '<html>'), 'Open-Meteo is receiving too many requests.'],
    ['500', replyWith(500, '<html>'), 'Open-Meteo reported an error (500).'],
    [
      'a bare nan',
      replyWith(200, '{"latitude":nan,"longitude":nan}'),
      'GFS sent no usable forecast for this route and time.',
    ],
  ])('rejects with a message when the forecast reply is %s', async (_description, forecast, message) => {
    await expect((await startProviders({ forecast })).downloadWeather()).rejects.toMatchObject({
      code: 'providerFailed',
      message,
    });
  });

  it('rejects at the timeout when the forecast provider hangs', async () => {
    const { downloadWeather } = await startProviders({ forecast: sendNoReply });

    await expect(downloadWeather({}, 100)).rejects.toMatchObject({
      code: 'providerFailed',
      message: 'Open-Meteo did not answer in time.',
    });
  });

  it('reads 204 from the report feeds as no reports', async () => {
    const { downloadWeather } = await startProviders(
      Object.fromEntries(['metar', 'taf', 'isigmet', 'airsigmet'].map((path) => [path, replyWith(204)])),
    );

    expect(await downloadWeather()).toMatchObject({ reports: [], incompleteReportTypes: [] });
  });

  it.each([
    ['429', replyWith(429)],
    ['500', replyWith(500)],
    ['an HTML page', replyWith(200, '<html>')],
    ['an empty 200', replyWith(200, '')],
    ['an unreadable record', replyWith(200, '[{"rawSigmet":"KZDV SIGMET 1"}]')],
  ])(
    'marks the SIGMETs as incomplete and keeps the other reports when one feed gives %s',
    async (_description, isigmet) => {
      const { reports, incompleteReportTypes } = await (await startProviders({ isigmet })).downloadWeather();

      expect(incompleteReportTypes).toEqual(['SIGMET']);
      expect(reports).toHaveLength(3);
    },
  );
});
