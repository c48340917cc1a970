import { describe, expect, it, vi } from 'vitest';

import { deviceCockpitService } from './deviceCockpitService';

const device = vi.hoisted(() => ({
  wakeLockTags: new Set<string>(),
  isStatusBarHidden: false,
  isNavigationBarHidden: false,
}));

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-haptics', () => ({}));
vi.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => device.wakeLockTags.add(tag),
  deactivateKeepAwake: async (tag: string) => device.wakeLockTags.delete(tag),
}));
vi.mock('expo-status-bar', () => ({
  StatusBar: { setHidden: (isHidden: boolean) => (device.isStatusBarHidden = isHidden) },
}));
vi.mock('expo-navigation-bar', () => ({
  NavigationBar: { setHidden: (isHidden: boolean) => (device.isNavigationBarHidden = isHidden) },
}));

describe('deviceCockpitService', () => {
  it('keeps the screen awake and hides both system bars in flight mode', () => {
    deviceCockpitService.enterFlightMode();

    expect(device).toEqual({ wakeLockTags: new Set(['flight']), isStatusBarHidden: true, isNavigationBarHidden: true });
  });

  it('restores all three on leaving flight mode', () => {
    const exitFlightMode = deviceCockpitService.enterFlightMode();

    exitFlightMode();

    expect(device).toEqual({ wakeLockTags: new Set(), isStatusBarHidden: false, isNavigationBarHidden: false });
  });
});
