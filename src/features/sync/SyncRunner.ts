import { useEffect, useEffectEvent } from 'react';

import { isAccountError } from '../../api/ApiError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useUserScope } from '../../hooks/useUserScope';
import { useIsAuthenticationLost, useRefreshSubscription, useSubscription } from '../account';
import { startSync } from './startSync';
import { requestSync, useSyncStatus } from './syncStatusStore';

/**
 * Syncs while it is mounted. It needs loaded record stores, and never navigates. A flight keeps its own copy of the
 * mission and aircraft, so an incoming change does not reach the mission being flown.
 */
export function SyncRunner(): null {
  const scope = useUserScope();
  const isOnline = useIsOnline();
  const isSubscribed = useSubscription().isActive;
  const isAuthenticationLost = useIsAuthenticationLost();
  const refreshSubscription = useRefreshSubscription();
  const error = useSyncStatus((status) => status.error);
  const isSubscribedNow = useEffectEvent(() => isSubscribed);

  useEffect(() => startSync(scope, () => isSubscribedNow()), [scope]);
  useEffect(() => void requestSync(scope), [scope, isOnline, isSubscribed, isAuthenticationLost]);
  useOnForeground(() => void requestSync(scope));
  useEffect(() => {
    if (isAccountError(error)) refreshSubscription();
  }, [error, refreshSubscription]);

  return null;
}
