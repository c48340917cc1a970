import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../config/theme';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { computeTraceDurationMs, type Trace } from '../../../domain/traces/trace';
import { MS_PER_MINUTE } from '../../../domain/units/conversionFactors';
import { useFormatters } from '../../../hooks/useFormatters';

/** The flown totals, beside the planned ones when there is a plan. The column colours are the chart's legend. */
export function PlanComparison({
  trace,
  plan,
}: {
  readonly trace: Trace;
  readonly plan: MissionPlan | null;
}): ReactElement {
  const { t } = useTranslation('traces');
  const { formatDuration, formatQuantity } = useFormatters();
  const plannedAltitudesFt = plan?.legs.flatMap(({ altFt }) => altFt ?? []) ?? [];
  const rows = [
    {
      label: t('duration'),
      flown: formatDuration(computeTraceDurationMs(trace) / MS_PER_MINUTE),
      planned: formatDuration(plan?.totals.durationMin ?? null),
    },
    {
      label: t('distance'),
      flown: formatQuantity('distance', trace.distanceNm),
      planned: formatQuantity('distance', plan?.totals.distanceNm ?? null),
    },
    {
      label: t('maxAltitude'),
      flown: formatQuantity('altitude', trace.maxAltFt),
      planned: formatQuantity('altitude', plannedAltitudesFt.length > 0 ? Math.max(...plannedAltitudesFt) : null),
    },
  ];

  return (
    <View>
      <View style={styles.headerRow}>
        <View style={styles.cell} />
        <AppText variant="label" color={colors.info} align="right" style={styles.cell}>
          {t('replay.flown')}
        </AppText>
        {plan && (
          <AppText variant="label" color={colors.routeOnDark} align="right" style={styles.cell}>
            {t('replay.planned')}
          </AppText>
        )}
      </View>
      {rows.map(({ label, flown, planned }) => (
        <View key={label} accessible style={styles.row}>
          <AppText tone="neutral" style={styles.cell}>
            {label}
          </AppText>
          <AppText variant="strong" align="right" style={styles.cell}>
            {flown}
          </AppText>
          {plan && (
            <AppText align="right" style={styles.cell}>
              {planned}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headerRow: { flexDirection: 'row', paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  cell: { flex: 1 },
});
