import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { spacing, type Tone } from '../../../config/theme';
import { useFlightLayout } from '../layout/useFlightLayout';

const LINE_HEIGHT_RATIO = 1.18;
const INLINE_FONT_SIZE = 15;

export interface InstrumentProps {
  readonly label: string;
  readonly value: string;
  readonly unit?: string;
  readonly tone?: Tone;
  readonly color?: string;
  /** Shows this label on the same line as a smaller value. */
  readonly inlineLabel?: string;
  readonly maxFontSize?: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** The value is sized to the window instead of the system font scale, because a truncated figure would be misread. */
export function Instrument({
  label,
  value,
  unit = '',
  tone,
  color,
  inlineLabel,
  maxFontSize = Infinity,
  style,
}: InstrumentProps): ReactElement {
  const { instrumentFontSize } = useFlightLayout();
  const fontSize = inlineLabel ? INLINE_FONT_SIZE : Math.min(instrumentFontSize, maxFontSize);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
      style={[inlineLabel ? styles.inline : null, style]}
    >
      <AppText
        variant={inlineLabel ? 'secondary' : 'label'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.shrinkable}
      >
        {inlineLabel ?? label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText
          variant={inlineLabel ? 'strong' : 'instrument'}
          tone={tone}
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.shrinkable, { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }]}
        >
          {value}
        </AppText>
        {unit !== '' && (
          <AppText
            variant={inlineLabel ? 'caption' : 'strong'}
            tone="neutral"
            allowFontScaling={false}
            style={styles.unit}
          >
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  shrinkable: { flexShrink: 1 },
  unit: { flexShrink: 0 },
});
