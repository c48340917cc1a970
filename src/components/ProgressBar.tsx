import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../config/theme';
import { clampNumber } from '../domain/math/clampNumber';

interface ProgressBarProps {
  /** From 0 to 1. */
  readonly fraction: number;
  readonly accessibilityLabel: string;
  readonly color?: string;
}

export function ProgressBar({ fraction, accessibilityLabel, color = colors.accent }: ProgressBarProps): ReactElement {
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  bar: { height: '100%', borderRadius: radii.pill },
});
