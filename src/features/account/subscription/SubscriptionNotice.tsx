import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeApiError } from '../describeApiError';
import { useSubscription } from './useSubscription';
import type { SubscriptionActions } from './useSubscriptionActions';

/** Shows the most relevant of: no connection, a failed action, a pending order, a restore that found nothing. */
export function SubscriptionNotice({ actions }: { readonly actions: SubscriptionActions }): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const { isActive, pendingOrderReference } = useSubscription();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon={WifiOff}
        title={t('common:needsConnection')}
        message={t('subscription.offlineMessage')}
      />
    );
  }
  if (actions.error) return <Notice tone="danger" title={describeApiError(actions.error)} />;
  if (pendingOrderReference !== null) {
    return (
      <Notice
        tone="info"
        icon={Clock}
        title={t('subscription.pendingTitle', { reference: pendingOrderReference })}
        message={t('subscription.pendingMessage')}
      />
    );
  }
  if (actions.restore.isSuccess && !isActive) {
    return (
      <Notice
        tone="info"
        title={t('subscription.restoreUnchanged')}
        message={t('subscription.restoreUnchangedMessage')}
      />
    );
  }
  return null;
}
