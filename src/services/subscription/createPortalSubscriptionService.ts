import { openBrowserAsync } from 'expo-web-browser';

import type { ApiClient } from '../../api/ApiClient';
import { colors } from '../../config/theme';
import { createPortalLinkEndpoint, getSubscriptionEndpoint } from '../../contract/accountEndpoints';
import type { Subscription } from '../../domain/account/subscription';
import type { SubscriptionService } from './SubscriptionService';

export function createPortalSubscriptionService(apiClient: ApiClient): SubscriptionService {
  function fetchSubscription(): Promise<Subscription> {
    return apiClient.callEndpoint(getSubscriptionEndpoint, {});
  }

  return {
    getStatus: fetchSubscription,
    // The server holds the only purchase record, so there is no store receipt to submit.
    restore: fetchSubscription,
    async startCheckout() {
      const { url } = await apiClient.callEndpoint(createPortalLinkEndpoint, {});
      await openBrowserAsync(url, { toolbarColor: colors.panel, controlsColor: colors.accent });
    },
  };
}
