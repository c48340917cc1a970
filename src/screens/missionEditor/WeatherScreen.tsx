import type { ReactElement } from 'react';

import { WeatherMap, WeatherPanel } from '../../features/weather';

export function WeatherScreen(): ReactElement {
  return (
    <>
      <WeatherMap />
      <WeatherPanel />
    </>
  );
}
