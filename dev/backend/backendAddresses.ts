/** Shared by the dev app entry and the Node commands, so this module imports nothing. */

export const PROJECT_ID = 'demo-hoverline';
export const LOOPBACK_HOST = '127.0.0.1';

/** `development` is `npm run dev`; `test` is the disposable backend of `npm test`. Both can run at once. */
export type BackendProfile = 'development' | 'test';

const BASE_PORTS: Record<BackendProfile, number> = { development: 9400, test: 9500 };
const PORT_OFFSETS = {
  functions: 0,
  auth: 1,
  firestore: 2,
  firestoreWebSocket: 3,
  hub: 4,
  logging: 5,
  eventarc: 6,
  tasks: 7,
  smtp: 10,
  /** The mail inbox and the creation of test accounts. */
  control: 11,
  packs: 12,
  weather: 13,
};

export type BackendService = keyof typeof PORT_OFFSETS;

export const BACKEND_SERVICES = Object.keys(PORT_OFFSETS) as BackendService[];

export function getBackendProfile(): BackendProfile {
  return process.env.EXPO_PUBLIC_BACKEND_PROFILE === 'test' ? 'test' : 'development';
}

export function getPort(service: BackendService, profile = getBackendProfile()): number {
  return BASE_PORTS[profile] + PORT_OFFSETS[service];
}

export function getServiceUrl(service: BackendService, profile = getBackendProfile()): string {
  return `http://${LOOPBACK_HOST}:${getPort(service, profile)}`;
}

export function getFunctionsUrl(profile = getBackendProfile()): string {
  return `${getServiceUrl('functions', profile)}/${PROJECT_ID}/us-central1`;
}
