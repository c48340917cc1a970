import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Subscription } from '../../../domain/account/subscription';
import { useUserScope } from '../../../hooks/useUserScope';
import { useSessionActions } from '../SessionProvider';
import { useRefreshSubscription } from './useSubscription';

export interface SubscriptionActions {
  readonly checkout: UseMutationResult<void, Error, void>;
  readonly restore: UseMutationResult<Subscription, Error, void>;
  /** The failure of the more recent of the two actions. */
  readonly error: Error | null;
}

export function useSubscriptionActions(): SubscriptionActions {
  const { userId, services } = useUserScope();
  const { setSubscription } = useSessionActions();
  const refreshSubscription = useRefreshSubscription();

  const checkout = useMutation({
    mutationFn: () => services.subscriptionService.startCheckout(),
    // On iOS the portal is a sheet inside the app: closing it resolves the call and causes no foreground event.
    onSettled: refreshSubscription,
  });
  const restore = useMutation({
    mutationFn: () => services.subscriptionService.restore(),
    onSuccess: (subscription) => setSubscription(userId, subscription),
    onError: refreshSubscription,
  });
  return { checkout, restore, error: checkout.submittedAt > restore.submittedAt ? checkout.error : restore.error };
}
