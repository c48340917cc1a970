import type { ApiClient } from '../../src/api/ApiClient';
import { ApiError } from '../../src/api/ApiError';
import type { AppServices, PlatformServices } from '../../src/services/AppServices';
import { createServerServices } from '../../src/services/createServerServices';
import { createDeviceCredentialStore } from '../../src/services/credentials/createDeviceCredentialStore';
import { createPortalSubscriptionService } from '../../src/services/subscription/createPortalSubscriptionService';
import type { SubscriptionService } from '../../src/services/subscription/SubscriptionService';
import { getFunctionsUrl } from '../backend/backendAddresses';
import { devSettingsStore, offlineSwitchMonitor } from '../panel/devSettingsStore';
import { createEmulatorAuthService } from './createEmulatorAuthService';
import { FakeSubscriptionService } from './FakeSubscriptionService';

function applyNetworkSettings(apiClient: ApiClient): ApiClient {
  return {
    async callEndpoint(endpoint, request, options) {
      const { isOffline, latencyMs, isServerFailing } = devSettingsStore.getState();
      if (isOffline) throw new ApiError('unreachable', 'The dev setting isOffline is true');
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      if (isServerFailing) throw new ApiError('internal', 'The dev setting isServerFailing is true');
      return apiClient.callEndpoint(endpoint, request, options);
    },
  };
}

function applySubscriptionSetting(realService: SubscriptionService): SubscriptionService {
  function selectService(): SubscriptionService {
    const { fakeSubscriptionStatus, latencyMs, isOffline, isServerFailing } = devSettingsStore.getState();
    if (fakeSubscriptionStatus === null) return realService;
    return Object.assign(new FakeSubscriptionService(fakeSubscriptionStatus), {
      delayMs: latencyMs,
      isFailing: isOffline || isServerFailing,
    });
  }
  return {
    getStatus: () => selectService().getStatus(),
    startCheckout: () => selectService().startCheckout(),
    restore: () => selectService().restore(),
  };
}

/** The real server services, pointed at the emulators, with the dev panel's settings applied. */
export function createDevServices(platformServices: PlatformServices): AppServices {
  const serverServices = createServerServices(
    createEmulatorAuthService(createDeviceCredentialStore()),
    getFunctionsUrl(),
  );
  const apiClient = applyNetworkSettings(serverServices.apiClient);
  return {
    ...platformServices,
    ...serverServices,
    apiClient,
    networkMonitor: offlineSwitchMonitor,
    subscriptionService: applySubscriptionSetting(createPortalSubscriptionService(apiClient)),
  };
}
