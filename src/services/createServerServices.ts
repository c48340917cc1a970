import { createApiClient } from '../api/createApiClient';
import type { ServerServices } from './AppServices';
import type { AuthService } from './auth/AuthService';
import { createPortalSubscriptionService } from './subscription/createPortalSubscriptionService';

export function createServerServices(authService: AuthService, functionsUrl: string): ServerServices {
  const apiClient = createApiClient({ baseUrl: functionsUrl, getIdToken: () => authService.getIdToken() });
  return { authService, apiClient, subscriptionService: createPortalSubscriptionService(apiClient) };
}
