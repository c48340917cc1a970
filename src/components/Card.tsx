import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';

interface CardProps {
  readonly title?: string;
  /** Shown at the end of the title row. */
  readonly accessory?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

export function Card({ title, accessory, style, children }: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText variant="label" role="heading" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14, borderRadius: radii.card, backgroundColor: colors.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
