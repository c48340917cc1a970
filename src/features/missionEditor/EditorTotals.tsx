import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ValueTile } from '../../components/ValueTile';
import { spacing, type Tone } from '../../config/theme';
import type { PlanTotals } from '../../domain/plan/missionPlan';
import { useFormatters } from '../../hooks/useFormatters';
import { useMissionEditor } from './useMissionEditor';

const HOVER_STATUS_TONES: Record<PlanTotals['hoverStatus'], Tone> = {
  passed: 'success',
  marginal: 'caution',
  failed: 'danger',
  noData: 'neutral',
};

export function EditorTotals(): ReactElement {
  const { t } = useTranslation(['missions', 'common']);
  const { formatQuantityParts, formatDuration } = useFormatters();
  const { totals, rows } = useMissionEditor().plan;
  const isBelowReserve = totals.landingFuelKg !== null && totals.landingFuelKg < totals.reserveFuelKg;
  const hoverMargin = formatQuantityParts('weight', totals.hoverMarginKg, { isSigned: true, rounding: 'down' });
  return (
    <View style={styles.row}>
      <ValueTile
        label={t('totals.distance')}
        {...formatQuantityParts('distance', totals.distanceNm, { decimals: 0 })}
      />
      <ValueTile label={t('totals.time')} value={formatDuration(totals.durationMin)} />
      <ValueTile
        label={t('totals.landingFuel')}
        tone={isBelowReserve ? 'danger' : undefined}
        {...formatQuantityParts('fuel', totals.landingFuelKg, { rounding: 'down' })}
      />
      <ValueTile
        label={t('totals.hoverMargin')}
        tone={HOVER_STATUS_TONES[totals.hoverStatus]}
        {...(totals.hoverMarginKg === null && rows.length > 0 ? { value: t('common:noData') } : hoverMargin)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
