import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '../../../components/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSubscription } from './useSubscription';

/** Renders nothing while the subscription is active. */
export function ReadOnlyNotice({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation('account');
  const { status } = useSubscription();
  const { openSubscriptionGate } = useAppNavigation();
  if (status === 'active') return null;
  return (
    <Notice
      tone="caution"
      icon={Lock}
      title={t('subscription.readOnlyTitle')}
      message={t('subscription.readOnlyMessage')}
      action={{ label: t(`subscription.open.${status}`), onPress: openSubscriptionGate }}
      style={style}
    />
  );
}
