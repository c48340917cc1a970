import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { convertLocationToFix } from './convertLocationToFix';
import type { LinkStatus, PositionSource } from './PositionSource';

const RETRY_DELAY_MS = 3000;

/** On iOS a foreground watch reports CLLocation.altitude, which is above sea level (expo-location's LocationUtils.swift). */
const WATCH_ALTITUDE_DATUM = Platform.OS === 'ios' ? 'msl' : 'ellipsoid';

export const NAVIGATION_LOCATION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Asks for permission once, then polls, so a change in the system settings takes effect with no further prompt. */
export const tabletPositionSource: PositionSource = {
  startUpdates(listener) {
    let isStopped = false;
    let subscription: Location.LocationSubscription | null = null;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function stopWatching(): void {
      clearTimeout(retryTimer);
      subscription?.remove();
      subscription = null;
    }

    function scheduleRetry(status: LinkStatus): void {
      stopWatching();
      if (isStopped) return;
      listener.onStatus(status);
      retryTimer = setTimeout(() => startWatching(Location.getForegroundPermissionsAsync), RETRY_DELAY_MS);
    }

    function handleLocation(location: Location.LocationObject): void {
      const fix = convertLocationToFix(location, WATCH_ALTITUDE_DATUM);
      listener.onStatus(fix ? 'receivingData' : 'inaccurate');
      if (fix) listener.onFixes([fix]);
    }

    async function watchPosition({ granted }: Location.LocationPermissionResponse): Promise<void> {
      if (!granted) return scheduleRetry('permissionDenied');
      if (!(await Location.hasServicesEnabledAsync())) return scheduleRetry('locationOff');

      subscription = await Location.watchPositionAsync(NAVIGATION_LOCATION_OPTIONS, handleLocation, () =>
        scheduleRetry('failed'),
      );
      if (isStopped) stopWatching();
      else listener.onStatus('open');
    }

    function startWatching(getPermission: () => Promise<Location.LocationPermissionResponse>): void {
      getPermission()
        .then(watchPosition)
        .catch(() => scheduleRetry('failed'));
    }

    listener.onStatus('connecting');
    startWatching(Location.requestForegroundPermissionsAsync);
    return () => {
      isStopped = true;
      stopWatching();
    };
  },
};
