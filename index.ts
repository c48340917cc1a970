import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readEnvironment } from './src/config/environment';
import { createFirebaseAuthService } from './src/services/auth/createFirebaseAuthService';
import { initializeDeviceAuth } from './src/services/auth/initializeDeviceAuth';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createServerServices } from './src/services/createServerServices';
import { createDeviceCredentialStore } from './src/services/credentials/createDeviceCredentialStore';

const environment = readEnvironment();
const auth = initializeDeviceAuth(
  { apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY, projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID },
  createDeviceCredentialStore(),
);
const services = {
  ...createDeviceServices(),
  ...createServerServices(createFirebaseAuthService(auth), environment.EXPO_PUBLIC_FUNCTIONS_URL),
};

registerRootComponent(() => createElement(App, { services }));
