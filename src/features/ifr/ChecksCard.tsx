import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, spacing } from '../../config/theme';
import type { AirwayEdition } from '../../domain/ifr/airwayNetwork';
import type { FlightPlanFault } from '../../domain/ifr/validation/flightPlanFault';
import { useFormatters } from '../../hooks/useFormatters';
import { BulletList } from './BulletList';
import { describeFaults } from './describeFault';
import { useIsExpired } from './useIsExpired';

interface ChecksCardProps {
  readonly faults: readonly FlightPlanFault[];
  readonly isRouteChecked: boolean;
  readonly editions: readonly Omit<AirwayEdition, 'credit'>[];
  readonly takeOffTimeMs: number;
  readonly checkedTexts: readonly string[];
  readonly notCheckedTexts: readonly string[];
}

/** The verdict of the local checks, with their data and their limits. */
export function ChecksCard(props: ChecksCardProps): ReactElement {
  const { faults, isRouteChecked, editions, takeOffTimeMs, checkedTexts, notCheckedTexts } = props;
  const { t } = useTranslation('ifr');
  const formatters = useFormatters();
  const isExpired = useIsExpired(takeOffTimeMs);
  const faultTexts = describeFaults(faults, formatters);
  const hasPassed = faults.length === 0 && isRouteChecked;
  const Icon = hasPassed ? CircleCheck : TriangleAlert;
  const faultlessTitle = t(isRouteChecked ? 'checks.passed' : 'checks.partial');

  return (
    <Card>
      <View style={styles.verdict}>
        <Icon size={22} color={hasPassed ? colors.success : colors.caution} />
        <View style={styles.verdictText}>
          <AppText variant="strong" role="heading">
            {faults.length > 0 ? t('checks.failed', { count: faultTexts.length }) : faultlessTitle}
          </AppText>
          {editions.map(({ name, cycle, expiresAt }) =>
            isExpired({ expiresAt }) ? (
              <AppText key={name} variant="secondary" tone="caution">
                {t('checks.expiredEdition', { name, cycle, date: formatters.formatDate(expiresAt) })}
              </AppText>
            ) : (
              <AppText key={name} variant="secondary">
                {t('checks.edition', { name, cycle })}
              </AppText>
            ),
          )}
          <AppText variant="secondary">{t('checks.disclaimer')}</AppText>
        </View>
      </View>
      {faults.length > 0 && <BulletList items={faultTexts} />}
      <View style={styles.section}>
        <AppText variant="label">{t('checks.checkedTitle')}</AppText>
        <AppText variant="secondary">{checkedTexts.join(' ')}</AppText>
      </View>
      <View style={styles.section}>
        <AppText variant="label">{t('checks.notCheckedTitle')}</AppText>
        <AppText variant="secondary">{notCheckedTexts.join(' ')}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  verdictText: { flex: 1 },
  section: { gap: 2 },
});
