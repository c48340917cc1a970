import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { Platform } from 'react-native';

import type { AuthService } from '../../src/services/auth/AuthService';
import { createFirebaseAuthService } from '../../src/services/auth/createFirebaseAuthService';
import { initializeDeviceAuth } from '../../src/services/auth/initializeDeviceAuth';
import { getServiceUrl, PROJECT_ID } from '../backend/backendAddresses';

const FIREBASE_OPTIONS = { apiKey: 'emulator-api-key', projectId: PROJECT_ID };

/** The production auth service, pointed at the Auth emulator. A browser keeps the tokens in local storage. */
export function createEmulatorAuthService(credentialStore: ReactNativeAsyncStorage): AuthService {
  const auth =
    Platform.OS === 'web'
      ? initializeAuth(initializeApp(FIREBASE_OPTIONS), { persistence: browserLocalPersistence })
      : initializeDeviceAuth(FIREBASE_OPTIONS, credentialStore);
  connectAuthEmulator(auth, getServiceUrl('auth'), { disableWarnings: true });
  return createFirebaseAuthService(auth);
}
