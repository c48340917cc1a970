import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.config';

const APP_IDENTIFIER = 'app.hoverline.dev';

const config: ExpoConfig = {
  ...releaseConfig,
  name: 'Hoverline Dev',
  slug: 'hoverline-dev',
  scheme: 'hoverline-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...releaseConfig.ios, bundleIdentifier: APP_IDENTIFIER },
  android: { ...releaseConfig.android, package: APP_IDENTIFIER },
  web: { name: releaseConfig.name, output: 'single', favicon: '../assets/icon.png' },
};

export default config;
