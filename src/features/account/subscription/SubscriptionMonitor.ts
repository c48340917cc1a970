import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getApiErrorCode } from '../../../api/ApiError';
import type { Subscription } from '../../../domain/account/subscription';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { useUserScope } from '../../../hooks/useUserScope';
import { useSessionActions, useSessionState } from '../SessionProvider';

export const SUBSCRIPTION_QUERY_KEY = ['subscription'] as const;
const PENDING_ORDER_POLL_INTERVAL_MS = 15_000;

/** Keeps the cached subscription current: at launch, on reconnecting, in the foreground and at `periodEnd`. */
export function SubscriptionMonitor(): null {
  const { userId, services } = useUserScope();
  const { setSubscription, setAuthenticationLost } = useSessionActions();
  const subscription = useSessionState(({ session }) => session?.subscription);
  const isOnline = useIsOnline();
  const nowMs = useNow();

  async function fetchSubscription(): Promise<Subscription> {
    try {
      const fetchedSubscription = await services.subscriptionService.getStatus();
      setSubscription(userId, fetchedSubscription);
      setAuthenticationLost(userId, false);
      return fetchedSubscription;
    } catch (error) {
      if (getApiErrorCode(error) === 'unauthenticated') setAuthenticationLost(userId, true);
      throw error;
    }
  }

  const { refetch } = useQuery({
    queryKey: [...SUBSCRIPTION_QUERY_KEY, userId],
    queryFn: fetchSubscription,
    enabled: isOnline,
    staleTime: 0,
    refetchOnWindowFocus: false,
    refetchInterval: subscription?.pendingOrderReference ? PENDING_ORDER_POLL_INTERVAL_MS : false,
  });
  useOnForeground(() => void refetch());

  const hasPeriodEnded = subscription?.status === 'active' && Date.parse(subscription.periodEnd ?? '') <= nowMs;
  useEffect(() => {
    if (hasPeriodEnded) setSubscription(userId, subscription);
  }, [hasPeriodEnded, setSubscription, subscription, userId]);

  return null;
}
