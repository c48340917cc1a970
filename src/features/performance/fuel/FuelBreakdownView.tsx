import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../config/theme';
import type { Waypoint } from '../../../domain/mission/mission';
import type { FuelBreakdown } from '../../../domain/plan/missionPlan';
import { useFormatters } from '../../../hooks/useFormatters';
import { getShortfallTone } from './getShortfallTone';
import { listFuelParts } from './listFuelParts';

interface FuelBreakdownViewProps {
  readonly breakdown: FuelBreakdown;
  readonly waypoints: readonly Waypoint[];
}

export function FuelBreakdownView({ breakdown, waypoints }: FuelBreakdownViewProps): ReactElement {
  const { t } = useTranslation('performance');
  const formatters = useFormatters();
  const { formatQuantity } = formatters;
  return (
    <View style={styles.breakdown}>
      <View style={styles.header}>
        <AppText variant="caption">
          {t('fuel.stage', {
            from: waypoints[breakdown.fromWaypointIndex]?.name ?? '',
            to: waypoints[breakdown.toWaypointIndex]?.name ?? '',
          })}
        </AppText>
        <AppText variant="secondary">
          {t('fuel.summary', {
            onBoard: formatQuantity('fuel', breakdown.onBoardKg, { rounding: 'down' }),
            minimum: formatQuantity('fuel', breakdown.minimumKg, { rounding: 'up' }),
          })}
        </AppText>
      </View>
      <View style={styles.parts}>
        {listFuelParts(breakdown, formatters).map(({ label, fuelKg, value, unit }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value} ${unit}`} style={styles.part}>
            <AppText variant="secondary">{label}</AppText>
            <AppText variant="strong" tone={fuelKg === 0 ? 'neutral' : getShortfallTone(fuelKg)}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: spacing.sm, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.outline },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  parts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  part: { width: '33.3%' },
});
