import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';

const PLACEHOLDER_OPACITIES = [0.9, 0.6, 0.3];

interface LoadingStateProps {
  /** Names what is loading. */
  readonly label: string;
}

export function LoadingState({ label }: LoadingStateProps): ReactElement {
  return (
    <View accessible role="status" aria-label={label} aria-busy style={styles.container}>
      <View style={styles.labelRow}>
        <ActivityIndicator aria-hidden size="small" color={colors.accent} />
        <AppText variant="secondary">{label}</AppText>
      </View>
      {PLACEHOLDER_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.placeholderCard, { opacity }]}>
          <View style={[styles.placeholderLine, styles.shortLine]} />
          <View style={styles.placeholderLine} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.md, overflow: 'hidden' },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  placeholderCard: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.card },
  placeholderLine: { width: '75%', height: 10, borderRadius: radii.pill, backgroundColor: colors.outline },
  shortLine: { width: '40%' },
});
