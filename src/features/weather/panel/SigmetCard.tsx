import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StatusPill } from '../../../components/StatusPill';
import { spacing, tones } from '../../../config/theme';
import type { Sigmet } from '../../../domain/weather/aeroReport';
import { getSigmetLimits } from '../../../domain/weather/getSigmetLimits';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatVerticalLimits } from '../../terrain';
import { RawReport } from './RawReport';

interface SigmetCardProps {
  readonly sigmet: Sigmet;
  readonly isOnRoute: boolean;
}

export function SigmetCard({ sigmet, isOnRoute }: SigmetCardProps): ReactElement {
  const { t } = useTranslation(['weather', 'warnings']);
  const formatters = useFormatters();
  return (
    <Card style={[styles.card, isOnRoute && styles.onRouteCard]}>
      <View style={styles.header}>
        <CloudAlert size={20} color={tones[isOnRoute ? 'caution' : 'neutral'].foreground} />
        <AppText variant="strong" role="heading" style={styles.title}>
          {t('sigmets.title', { hazard: t(`warnings:weather.sigmet.hazards.${sigmet.hazard}`) })}
        </AppText>
        {isOnRoute && <StatusPill tone="caution" label={t('sigmets.onRoute')} />}
        {!sigmet.polygon && <StatusPill tone="caution" label={t('sigmets.noArea')} />}
      </View>
      <AppText variant="secondary">
        {t('sigmets.details', {
          levels: formatVerticalLimits(getSigmetLimits(sigmet), formatters),
          from: formatters.formatDateTime(sigmet.validFrom),
          to: formatters.formatTime(sigmet.validTo),
        })}
      </AppText>
      <RawReport raw={sigmet.raw} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  onRouteCard: { borderWidth: 1, borderColor: tones.caution.border },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
