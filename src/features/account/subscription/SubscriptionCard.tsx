import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { SubscriptionControls } from './SubscriptionControls';
import { SubscriptionStatusRow } from './SubscriptionStatusRow';

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Card title={t('subscription.title')}>
      <SubscriptionStatusRow />
      <SubscriptionControls />
    </Card>
  );
}
