import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { Platform, Vibration } from 'react-native';

import type { CockpitService } from './CockpitService';

const KEEP_AWAKE_TAG = 'flight';
/** Android alternates pause and vibration. iOS reads each value as the pause before a vibration of fixed length. */
const ALERT_PATTERN_MS = Platform.OS === 'android' ? [0, 500, 200, 500, 200, 500] : [0, 700, 700];

function setSystemBarsHidden(isHidden: boolean): void {
  StatusBar.setHidden(isHidden, 'fade');
  if (Platform.OS === 'android') NavigationBar.setHidden(isHidden);
}

/** These calls reject when Android has destroyed the activity or the device has no vibrator. Neither affects the flight. */
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => undefined);
}

export const deviceCockpitService: CockpitService = {
  enterFlightMode() {
    ignoreRejection(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    setSystemBarsHidden(true);
    return () => {
      ignoreRejection(deactivateKeepAwake(KEEP_AWAKE_TAG));
      setSystemBarsHidden(false);
    };
  },
  vibrateAlert: () => Vibration.vibrate(ALERT_PATTERN_MS),
  vibrateConfirmation: () => ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
