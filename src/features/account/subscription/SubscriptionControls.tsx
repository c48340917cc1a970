import ExternalLink from 'lucide-react-native/icons/external-link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Columns } from '../../../components/layout/Columns';
import { spacing } from '../../../config/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { SubscriptionNotice } from './SubscriptionNotice';
import { useSubscription } from './useSubscription';
import { useSubscriptionActions } from './useSubscriptionActions';

export function SubscriptionControls(): ReactElement {
  const { t } = useTranslation('account');
  const { status, isActive } = useSubscription();
  const isOnline = useIsOnline();
  const actions = useSubscriptionActions();
  const { checkout, restore } = actions;
  return (
    <>
      <SubscriptionNotice actions={actions} />
      <Columns gap={spacing.sm} minColumnWidth={210}>
        <Button
          variant={isActive ? 'secondary' : 'primary'}
          icon={ExternalLink}
          label={t(`subscription.checkout.${status}`)}
          isDisabled={!isOnline}
          isLoading={checkout.isPending}
          onPress={checkout.mutate}
        />
        <Button
          icon={RefreshCw}
          label={t('subscription.restore')}
          isDisabled={!isOnline}
          isLoading={restore.isPending}
          onPress={restore.mutate}
        />
      </Columns>
    </>
  );
}
