import type { ComponentType, ReactElement } from 'react';

import { App } from '../src/App';
import type { PlatformServices } from '../src/services/AppServices';
import { DevPanel } from './panel/DevPanel';
import { createDevServices } from './services/createDevServices';

export function createDevApp(platformServices: PlatformServices): ComponentType {
  const services = createDevServices(platformServices);
  return function DevApp(): ReactElement {
    return (
      <App services={services}>
        <DevPanel />
      </App>
    );
  };
}
