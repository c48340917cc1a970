import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { StatusPill } from '../../../components/StatusPill';
import { spacing } from '../../../config/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSubscription } from './useSubscription';

const STATUS_TONES = { active: 'success', expired: 'caution', none: 'neutral' } as const;

export function SubscriptionStatusRow(): ReactElement {
  const { t } = useTranslation('account');
  const { status, periodEnd } = useSubscription();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.row}>
      <AppText variant="strong" style={styles.period}>
        {t(`subscription.period.${status}`, { date: formatDate(periodEnd) })}
      </AppText>
      <StatusPill label={t(`subscription.status.${status}`)} tone={STATUS_TONES[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  period: { flex: 1 },
});
