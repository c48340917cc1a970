import { weatherEndpoint, type WeatherRequest, type WeatherResponse } from '../../src/contract/weatherEndpoint';
import type { UserHandler } from '../http/EndpointHandler';
import { downloadWeatherSet } from './downloadWeatherSet';

export const weatherHandler: UserHandler<WeatherRequest, WeatherResponse> = {
  endpoint: weatherEndpoint,
  access: 'subscribed',
  maxBodyBytes: 16_384,
  maxRequestsPerHour: 240,

  async handleRequest({ download }, { dependencies: { weatherSources, getNowMs } }) {
    return {
      providers: weatherSources.forecastProviders.map(({ info }) => info),
      weatherSet: download && (await downloadWeatherSet(weatherSources, download, getNowMs())),
    };
  },
};
