import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { isConnectionError } from '../../api/ApiError';
import { useShowToast } from '../../components/overlays/ToastProvider';
import { colors } from '../../config/theme';
import { useUserScope } from '../../hooks/useUserScope';
import { useRefreshSubscription } from '../account';
import { getSyncStatusStore, requestSync } from './syncStatusStore';

/** Returns the `refreshControl` of a list that syncs when it is pulled down. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { t } = useTranslation();
  const scope = useUserScope();
  const showToast = useShowToast();
  const refreshSubscription = useRefreshSubscription();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    refreshSubscription();
    await requestSync(scope);
    setIsRefreshing(false);
    const { error } = getSyncStatusStore(scope).getState();
    if (!scope.services.networkMonitor.isOnline() || isConnectionError(error))
      showToast({ message: t('needsConnection') });
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshRecords()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.control}
    />
  );
}
