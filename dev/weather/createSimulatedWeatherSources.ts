import {
  createWeatherSources,
  type WeatherSettings,
  type WeatherSources,
} from '../../server/weather/createWeatherSources';

export function createStandInSettings(standInUrl: string): WeatherSettings {
  return {
    openMeteo: { url: `${standInUrl}/v1/forecast`, apiKey: 'development-api-key' },
    metNorwayUrl: `${standInUrl}/weatherapi/locationforecast/2.0/compact`,
    awc: { url: `${standInUrl}/api/data`, sigmetPaths: ['isigmet', 'airsigmet'] },
    contactEmail: 'support@hoverline.test',
  };
}

/** The real adapters, pointed at the stand-in. Their names carry the label, so it appears wherever the app names the weather. */
export function createSimulatedWeatherSources(standInUrl: string): WeatherSources {
  const sources = createWeatherSources(createStandInSettings(standInUrl), Date.now);
  const forecastProviders = sources.forecastProviders.map((provider) => ({
    ...provider,
    info: {
      ...provider.info,
      name: `Simulated ${provider.info.name}`,
      attribution: 'Simulated weather, not for flight',
    },
  }));
  return { ...sources, forecastProviders };
}
