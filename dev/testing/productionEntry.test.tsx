import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import { runSyncOperation } from '../../server/sync/runSyncOperation';
import { syncEndpoint } from '../../src/contract/syncEndpoint';
import { createDeviceFileStore } from '../../src/services/files/createDeviceFileStore';
import { MemorySyncRepository } from '../services/MemorySyncRepository';
import { mockNativeModules } from './jest/mockNativeModules';
import { type InterceptedRequest, mockNetwork } from './jest/mockNetwork';
import { fillField, pressButton, pressControl, setWindowSize } from './jest/renderApp';
import { createLocationFixture } from './positionFixtures';

// jest-expo mocks Expo Go's native module, which a release build does not have.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

const USER_ID = 'pilot';
const ID_TOKEN = ['header', Buffer.from(JSON.stringify({ sub: USER_ID })).toString('base64url'), 'signature'].join('.');
const REFRESH_TOKEN = 'refresh-token';
const SUBSCRIPTION = { status: 'active', periodEnd: '2100-01-01T00:00:00.000Z', pendingOrderReference: null };
const FIX_INTERVAL_MS = 2000;

const nativeModules = mockNativeModules();
let syncRepository: MemorySyncRepository;
let RootComponent: ComponentType;

/** Stands in for the Cloud Functions and the REST API of Firebase Auth. */
function handleRequest({ url, authorization, body }: InterceptedRequest) {
  switch (url.pathname) {
    case '/requestSignInCode':
      return {};
    case '/verifySignInCode':
      return { userId: USER_ID, customToken: 'custom-token', subscription: SUBSCRIPTION };
    case '/v1/accounts:signInWithCustomToken':
      return { idToken: ID_TOKEN, refreshToken: REFRESH_TOKEN, expiresIn: '3600' };
    case '/v1/accounts:lookup':
      return { users: [{ localId: USER_ID }] };
  }
  if (authorization !== `Bearer ${ID_TOKEN}`) throw new Error(`The request to ${url.pathname} has no ID token`);
  if (url.pathname === '/getSubscription') return SUBSCRIPTION;
  if (url.pathname === '/sync') return runSyncOperation(syncRepository, syncEndpoint.requestSchema.parse(body));
  throw new Error(`No response is defined for ${url.pathname}`);
}

async function launchApp() {
  render(<RootComponent />);
  await act(async () => undefined);
}

async function signIn() {
  await launchApp();
  await fillField('E-mail address', 'pilot@example.com');
  await pressButton('Sign in');
  await fillField('Sign-in code', '123456');
  await pressButton('I understand');
}

async function addAircraft() {
  await pressControl('tab', 'Aircraft');
  await pressButton('Add aircraft');
  await pressButton('Choose H225');
  await fillField('Registration', 'N225HL');
  await fillField('Empty weight', '6700');
  await fillField('Empty arm', '4.715');
  await pressButton('Save');
}

async function createMission(name: string, coordinateTexts: readonly string[]) {
  await pressControl('tab', 'Missions');
  await pressButton('Create');
  await fillField('Mission name', name);
  await pressButton('Create mission');
  for (const coordinateText of coordinateTexts) {
    await pressButton('Add waypoint');
    await fillField('Site, fix, town or coordinates', coordinateText);
    await pressButton(coordinateText);
  }
  await pressButton('Back');
}

/** Advances the clock by one interval, and returns a location 0.1 NM north of the previous index's. */
function createNextLocation(fixIndex: number) {
  jest.setSystemTime(Date.now() + FIX_INTERVAL_MS);
  return { ...createLocationFixture({ latitude: 44 + fixIndex / 600, longitude: -35 }), timestamp: Date.now() };
}

function listServerRecords(recordKind: string) {
  const records = [...syncRepository.recordsByKey.values()].filter(({ kind }) => kind === recordKind);
  return records.map(({ body }) => JSON.parse(body ?? 'null'));
}

beforeAll(async () => {
  jest.useFakeTimers();
  // react-native-udp logs every call when __DEV__ is true.
  jest.spyOn(console, 'log').mockImplementation();
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'test-api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-hoverline',
    EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.invalid',
  });
  mockNetwork(handleRequest);
  setWindowSize('tablet');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  await import('../../index');

  // Expo first registers a placeholder under the same key.
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main');
  RootComponent = getRootComponent();
});

beforeEach(async () => {
  syncRepository = new MemorySyncRepository();
  for (const directory of ['session', 'users']) await createDeviceFileStore().deleteDirectory(directory);
});

describe('the production entry', () => {
  it('keeps the refresh token in the secure store after a sign-in', async () => {
    await signIn();

    expect([...nativeModules.secretsByKey.values()]).toEqual([expect.stringContaining(REFRESH_TOKEN)]);
  });

  it('shows a new mission with its distance after a relaunch', async () => {
    await signIn();
    await addAircraft();
    await createMission('Ridge rescue', ['N44 00.00 W035 00.00', 'N44 30.00 W035 00.00']);

    screen.unmount();
    await launchApp();

    // 30 minutes of latitude are 30 NM.
    expect(await screen.findByRole('button', { name: /^Ridge rescue/ })).toHaveTextContent(/30(\.0)? NM/);
  });

  it('uploads one trace with the fixes of the foreground and the background task', async () => {
    await signIn();
    await pressControl('tab', 'Fly');
    await pressButton('Start trace');

    for (const fixIndex of [0, 1]) await nativeModules.emitWatchLocation(createNextLocation(fixIndex));
    await nativeModules.emitTaskLocations([2, 3, 4].map(createNextLocation));
    await pressButton('Stop trace');
    await pressButton('Tap again to stop the trace');

    await waitFor(() =>
      expect(listServerRecords('traces')).toMatchObject([{ pointCount: 5, distanceNm: expect.closeTo(0.4, 2) }]),
    );
    expect(nativeModules.runningTaskNames.size).toBe(0);
  });
});
