import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { getApiErrorCode, isAccountError } from '../../../api/ApiError';
import type { RootRoutes } from '../../../config/routes';
import type { Subscription } from '../../../domain/account/subscription';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSessionState } from '../SessionProvider';
import { SUBSCRIPTION_QUERY_KEY } from './SubscriptionMonitor';

const NO_SUBSCRIPTION: Subscription = { status: 'none', periodEnd: null, pendingOrderReference: null };

/** Returns the cached subscription, which is available offline and at the first render. */
export function useSubscription(): Subscription & { readonly isActive: boolean } {
  const subscription = useSessionState(({ session }) => session?.subscription ?? NO_SUBSCRIPTION);
  return useMemo(() => ({ ...subscription, isActive: subscription.status === 'active' }), [subscription]);
}

/** Returns a guard for a paid action: it returns true, or opens the Subscription gate and returns false. */
export function useRequireSubscription(): () => boolean {
  const { isActive } = useSubscription();
  const { openSubscriptionGate } = useAppNavigation();
  return useCallback(() => {
    if (!isActive) openSubscriptionGate();
    return isActive;
  }, [isActive, openSubscriptionGate]);
}

/** Returns a function that reloads the subscription in the background. */
export function useRefreshSubscription(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => void queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY }), [queryClient]);
}

/**
 * Returns the error callback of a call that the user asked for. A 403 opens the Subscription gate, unless the user has
 * since left the screen, for example for the in-flight map.
 */
export function useHandleApiError(): (error: unknown) => void {
  const navigation = useNavigation();
  const { openSubscriptionGate } = useAppNavigation();
  const refreshSubscription = useRefreshSubscription();
  return useCallback(
    (error) => {
      if (isAccountError(error)) refreshSubscription();
      if (getApiErrorCode(error) === 'subscriptionRequired' && navigation.isFocused()) openSubscriptionGate();
    },
    [navigation, openSubscriptionGate, refreshSubscription],
  );
}

/** A sign-in without an active subscription leads to the gate. A launch never does: a flight may be in progress. */
export function useInitialRouteName(): keyof RootRoutes {
  return useSessionState(({ isNewSignIn, session }) =>
    isNewSignIn && session?.subscription.status !== 'active' ? 'SubscriptionGate' : 'Main',
  );
}
