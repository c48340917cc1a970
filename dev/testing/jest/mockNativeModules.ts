import { randomUUID } from 'node:crypto';

import { act } from '@testing-library/react-native';
import type { LocationObject } from 'expo-location';
import { DeviceEventEmitter, NativeModules, UIManager } from 'react-native';

const TASK_EVENT_NAME = 'TaskManager.executeTask';

/** Returns the mock that jest-expo gives a library in place of its native module. Its functions return undefined. */
function getExpoModule(modulePath: string) {
  return jest.requireActual(modulePath).default;
}

function mockSecureStore() {
  const secureStore = getExpoModule('expo-secure-store/build/ExpoSecureStore');
  const secretsByKey = new Map<string, string>();
  secureStore.getValueWithKeyAsync = async (key: string) => secretsByKey.get(key) ?? null;
  secureStore.setValueWithKeyAsync = async (value: string, key: string) => void secretsByKey.set(key, value);
  secureStore.deleteValueWithKeyAsync = async (key: string) => void secretsByKey.delete(key);
  return secretsByKey;
}

function mockLocation() {
  const location = getExpoModule('expo-location/build/ExpoLocation');
  const taskManager = getExpoModule('expo-task-manager/build/ExpoTaskManager');
  const watchIds = new Set<number>();
  const runningTaskNames = new Set<string>();
  location.requestForegroundPermissionsAsync = async () => ({ granted: true });
  location.hasServicesEnabledAsync = async () => true;
  location.watchPositionImplAsync = async (watchId: number) => void watchIds.add(watchId);
  location.removeWatchAsync = async (watchId: number) => void watchIds.delete(watchId);
  location.startLocationUpdatesAsync = async (taskName: string) => void runningTaskNames.add(taskName);
  location.stopLocationUpdatesAsync = async (taskName: string) => void runningTaskNames.delete(taskName);
  taskManager.isTaskRegisteredAsync = async (taskName: string) => runningTaskNames.has(taskName);
  taskManager.EVENT_NAME = TASK_EVENT_NAME;

  return {
    runningTaskNames,
    emitWatchLocation: (watchLocation: LocationObject) =>
      act(async () => {
        for (const watchId of watchIds) location.emit('Expo.locationChanged', { watchId, location: watchLocation });
      }),
    emitTaskLocations: (locations: LocationObject[]) =>
      act(async () => {
        for (const taskName of runningTaskNames) {
          DeviceEventEmitter.emit(TASK_EVENT_NAME, { data: { locations }, error: null, executionInfo: { taskName } });
        }
      }),
  };
}

/** Replaces only native code, so that each library's own JavaScript runs. Call it before the libraries are loaded. */
export function mockNativeModules() {
  Object.assign(NativeModules, {
    RNCWebViewModule: {},
    RNMapsAirModule: {},
    TcpSockets: { addListener: jest.fn(), removeListeners: jest.fn() },
    UdpSockets: { createSocket: jest.fn(), bind: jest.fn(), close: jest.fn() },
  });
  jest.spyOn(UIManager, 'hasViewManagerConfig').mockReturnValue(true);
  getExpoModule('expo-crypto/build/ExpoCrypto').randomUUID = randomUUID;
  getExpoModule('expo-network/build/ExpoNetwork').getNetworkStateAsync = async () => ({ isConnected: true });
  return { secretsByKey: mockSecureStore(), ...mockLocation() };
}
