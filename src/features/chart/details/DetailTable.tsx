import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, radii, spacing } from '../../../config/theme';
import type { DetailSection } from './describeChartFeature';

export function DetailTable({ title, rows }: DetailSection): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <View style={styles.table}>
      {title !== null && <AppText variant="label">{title}</AppText>}
      {rows.map(({ label, value }, rowIndex) => (
        <View key={rowIndex} accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
          <AppText variant="secondary" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="caption" align="right" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1, minWidth: 56 },
  value: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
});
