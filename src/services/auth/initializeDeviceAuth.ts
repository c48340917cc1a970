import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, getReactNativePersistence, initializeAuth, type ReactNativeAsyncStorage } from 'firebase/auth';

/** The SDK keeps its ID and refresh tokens in `credentialStore`. */
export function initializeDeviceAuth(options: FirebaseOptions, credentialStore: ReactNativeAsyncStorage): Auth {
  return initializeAuth(initializeApp(options), { persistence: getReactNativePersistence(credentialStore) });
}
