import { Linking } from 'react-native';

import { createOnboardSource } from './createOnboardSource';
import { deviceSocketTransport } from './deviceSocketTransport';
import type { PositionSources } from './PositionSource';
import { tabletPositionSource } from './tabletPositionSource';

export const devicePositionSources: PositionSources = {
  tablet: tabletPositionSource,
  createOnboardSource: (link) => createOnboardSource(deviceSocketTransport, link),
  openLocationSettings: () => Linking.openSettings(),
};
