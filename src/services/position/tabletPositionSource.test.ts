import * as Location from 'expo-location';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { collectPositionUpdates } from '../../../dev/testing/collectPositionUpdates';
import { createLocationFixture } from '../../../dev/testing/positionFixtures';
import { tabletPositionSource } from './tabletPositionSource';

const device = vi.hoisted(() => ({ isGranted: true, removeWatch: vi.fn() }));

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  requestForegroundPermissionsAsync: vi.fn(async () => ({ granted: device.isGranted })),
  getForegroundPermissionsAsync: async () => ({ granted: device.isGranted }),
  hasServicesEnabledAsync: async () => true,
  watchPositionAsync: vi.fn(async () => ({ remove: device.removeWatch })),
}));

async function startSource() {
  const updates = collectPositionUpdates(tabletPositionSource);
  await vi.advanceTimersByTimeAsync(0);
  return updates;
}

function emitLocation(coords: Partial<Location.LocationObjectCoords>) {
  vi.mocked(Location.watchPositionAsync).mock.lastCall?.[1](createLocationFixture(coords));
}

describe('tabletPositionSource', () => {
  beforeEach(() => {
    vi.useFakeTimers();
    vi.clearAllMocks();
    device.isGranted = true;
  });
  afterEach(() => void vi.useRealTimers());

  it('converts an iOS location to knots and feet above sea level', async () => {
    const { fixes } = await startSource();

    emitLocation({ altitude: 304.8, speed: 1852 / 36 });

    expect(fixes).toMatchObject([
      { altFt: expect.closeTo(1000, 6), altitudeDatum: 'msl', gsKt: expect.closeTo(100, 6) },
    ]);
  });

  it.each([
    ["iOS's negative values", { altitudeAccuracy: -1, speed: -1, heading: -1 }],
    ["Android's zeros", { altitude: 0, altitudeAccuracy: 0, speed: 0, heading: 0 }],
  ])('reads %s as an unknown altitude and track', async (_, coords) => {
    const { fixes } = await startSource();

    emitLocation(coords);

    expect(fixes).toMatchObject([{ altFt: null, trackTrueDeg: null }]);
  });

  it('reports an approximate location instead of using it', async () => {
    const { fixes, statuses } = await startSource();

    emitLocation({ accuracy: 2000 });

    expect({ fixes, status: statuses.at(-1) }).toEqual({ fixes: [], status: 'inaccurate' });
  });

  it('starts without a second prompt when a denied permission is granted later', async () => {
    device.isGranted = false;
    const { statuses } = await startSource();

    device.isGranted = true;
    await vi.runOnlyPendingTimersAsync();

    expect(statuses).toEqual(['connecting', 'permissionDenied', 'open']);
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledOnce();
  });

  it('removes a watch that starts after the source was stopped', async () => {
    collectPositionUpdates(tabletPositionSource).stopUpdates();

    await vi.advanceTimersByTimeAsync(0);

    expect(device.removeWatch).toHaveBeenCalledOnce();
  });
});
