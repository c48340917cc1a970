import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, radii, spacing, tones } from '../../../config/theme';
import { CHECK_STATUS_TONES } from '../../plan';
import type { PerformanceRowProps } from './RowFrame';

/** A row's number, name and role, with an icon when it is over a limit or marginal. */
export function RowIdentity({ row, summary, isSelected }: Omit<PerformanceRowProps, 'onPress'>): ReactElement {
  const hasAlert = row.status === 'failed' || row.status === 'marginal';
  return (
    <View style={styles.identity}>
      <View style={[styles.badge, isSelected && styles.selectedBadge]}>
        <AppText variant="caption" color={isSelected ? colors.onAccent : colors.textPrimary}>
          {row.waypoint.seq + 1}
        </AppText>
      </View>
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="strong" numberOfLines={1} style={styles.name}>
            {row.waypoint.name}
          </AppText>
          {hasAlert && <TriangleAlert size={14} color={tones[CHECK_STATUS_TONES[row.status]].foreground} />}
        </View>
        <AppText variant="secondary">{summary.subtitle}</AppText>
        {summary.fault && (
          <AppText variant="caption" tone={summary.fault.tone}>
            {summary.fault.label}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  selectedBadge: { backgroundColor: colors.accent },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1, fontSize: 15 },
});
