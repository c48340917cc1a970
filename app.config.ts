import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { SPLASH_LOGO_WIDTH } from './src/config/logo';
import { colors } from './src/config/theme';

const APP_IDENTIFIER = 'app.hoverline';
const LOCATION_PURPOSE = 'Hoverline shows your position on the moving map and records your flight trace.';
/** expo-location links CoreMotion, and App Store Connect rejects such a binary when it has no purpose string. */
const MOTION_PURPOSE = 'Hoverline does not read your motion activity.';
/** With no key, Android crashes when Google's map opens and iOS omits the SDK. With an invalid key the map is blank. */
const INVALID_MAPS_API_KEY = 'not-configured';

/** Absolute, because the dev app's config extends this one from another directory. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

const config: ExpoConfig = {
  name: 'Hoverline',
  slug: 'hoverline',
  scheme: 'hoverline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    // Without it, iOS drops the UDP broadcasts of onboard receivers.
    entitlements: { 'com.apple.developer.networking.multicast': true },
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Hoverline receives your position from onboard equipment and sends routes to the FMS over the aircraft’s Wi-Fi.',
    },
  },
  android: {
    package: APP_IDENTIFIER,
    // Record files contain passenger names.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: colors.background,
    },
    // expo-task-manager schedules persisted jobs.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.VIBRATE'],
    // Files are reached only through the system pickers.
    blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.WRITE_EXTERNAL_STORAGE'],
  },
  plugins: [
    // Wi-Fi cards and gateways serve WebDAV over HTTP, at an address that the user enters.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    'expo-navigation-bar',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-logo.png'), imageWidth: SPLASH_LOGO_WIDTH, backgroundColor: colors.background },
    ],
    'expo-task-manager',
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY || INVALID_MAPS_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY || INVALID_MAPS_API_KEY,
      },
    ],
  ],
};

export default config;
