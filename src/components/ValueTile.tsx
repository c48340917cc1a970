import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing, type Tone } from '../config/theme';
import { AppText } from './AppText';

interface ValueTileProps {
  readonly label: string;
  readonly value: string;
  readonly unit?: string;
  readonly tone?: Tone;
  readonly color?: string;
  /** `card` has a background; `instrument` has the in-flight type size. */
  readonly variant?: 'plain' | 'card' | 'instrument';
  readonly style?: StyleProp<ViewStyle>;
}

/** Takes the result of `formatQuantityParts` as props. Its accessibility label is `<label>: <value> <unit>`. */
export function ValueTile({
  label,
  value,
  unit = '',
  tone,
  color,
  variant = 'plain',
  style,
}: ValueTileProps): ReactElement {
  const isInstrument = variant === 'instrument';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
      style={[variant === 'card' && styles.card, style]}
    >
      <AppText variant="label" numberOfLines={1}>
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText
          variant={isInstrument ? 'instrument' : 'value'}
          tone={tone}
          color={color}
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </AppText>
        {unit !== '' && (
          <AppText variant={isInstrument ? 'strong' : 'caption'} tone="neutral">
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radii.card, backgroundColor: colors.card },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  value: { flexShrink: 1 },
});
