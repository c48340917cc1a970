import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ComponentType, lazy } from 'react';
import { Platform } from 'react-native';

import type { PlatformServices } from '../src/services/AppServices';

/** The imports are dynamic: native modules throw when a browser loads them, and Skia must load before the app does. */
async function loadPlatformServices(): Promise<PlatformServices> {
  if (Platform.OS !== 'web') return (await import('../src/services/createDeviceServices')).createDeviceServices();
  await (await import('./prepareBrowser')).prepareBrowser();
  return (await import('./services/createBrowserServices')).createBrowserServices();
}

async function loadRootComponent(): Promise<{ default: ComponentType }> {
  const platformServices = await loadPlatformServices();
  return { default: (await import('./createDevApp')).createDevApp(platformServices) };
}

// Loading starts at once: a launch for the background task renders nothing, and still has to define the task.
const rootModulePromise = loadRootComponent();
const DevApp = lazy(() => rootModulePromise);
registerRootComponent(() => <DevApp />);
