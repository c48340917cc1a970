import { describe, expect, it } from 'vitest';

import { createSignedInClient } from '../../dev/testing/serverFixtures';
import { createWeatherDownloadFixture } from '../../dev/testing/weatherFixtures';
import { weatherEndpoint } from '../../src/contract/weatherEndpoint';
import { getForecastSampler } from '../../src/domain/weather/forecastSampler';

describe('weather', () => {
  it('lists the configured providers', async () => {
    const { apiClient } = await createSignedInClient();

    const { providers } = await apiClient.callEndpoint(weatherEndpoint, { download: null });

    expect(providers.map(({ id }) => id)).toEqual(['gfs', 'icon', 'ecmwf', 'meteoFrance', 'metNorway']);
  });

  it("returns the stand-in's forecast for the route, labelled as simulated", async () => {
    const { apiClient } = await createSignedInClient();
    const startAt = new Date().toISOString();

    const { weatherSet } = await apiClient.callEndpoint(weatherEndpoint, {
      download: createWeatherDownloadFixture({ startAt, endAt: startAt }),
    });

    expect(weatherSet?.providerName).toBe('Simulated GFS');
    expect(
      weatherSet && getForecastSampler(weatherSet.grid)(39.2, -104.8, 9000, Date.parse(startAt))?.windKt,
    ).toBeGreaterThan(0);
  });
});
