import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { colors } from '../../config/theme';
import { systemClock } from '../clock/systemClock';
import { createDeviceFileStore } from '../files/createDeviceFileStore';
import { convertLocationToFix } from '../position/convertLocationToFix';
import { NAVIGATION_LOCATION_OPTIONS } from '../position/tabletPositionSource';
import { createTraceWriter } from './createTraceWriter';
import type { BackgroundLocation, TraceRecording } from './TraceRecording';

const TASK_NAME = 'trace-recording';

// The system can launch the process for the task alone, with no React tree, so both are created at module scope.
const writer = createTraceWriter(createDeviceFileStore(), systemClock);

TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  // An error carries no location. The writer marks the resulting silence as a gap.
  if (error) return;
  // Task updates carry ellipsoid height on both platforms, unlike a foreground watch on iOS.
  const fixes = data.locations.flatMap((location) => convertLocationToFix(location, 'ellipsoid') ?? []);
  if (fixes.length > 0) await writer.recordFixes('tablet', fixes);
});

/** Updates that start in the foreground need only the "while in use" permission on both platforms. */
const backgroundLocation: BackgroundLocation = {
  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...NAVIGATION_LOCATION_OPTIONS,
      activityType: Location.ActivityType.Airborne,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body, notificationColor: colors.accent },
    }),

  async stopUpdates() {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};

export const deviceTraceRecording: TraceRecording = { writer, backgroundLocation };
