import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/backend/chromiumLaunchOptions';
import { APP_PORT, APP_URL, VIEWPORTS } from './e2e/support/appDriver';

export default defineConfig({
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: VIEWPORTS.tablet,
    actionTimeout: 60_000,
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
  webServer: {
    command: `npx expo start dev --localhost --port ${APP_PORT}`,
    url: `${APP_URL}/status`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
