import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { colors, radii, type Tone, tones } from '../../../config/theme';
import type { Power } from '../../../domain/performance/power';

const FULL_SCALE_PCT = 105;

function convertToWidth(powerPct: number): DimensionValue {
  return `${Math.min(1, powerPct / FULL_SCALE_PCT) * 100}%`;
}

/** Required torque as a bar, and available torque as a tick on it. */
export function PowerBar({
  power,
  tone = 'neutral',
}: {
  readonly power?: Power | null;
  readonly tone?: Tone;
}): ReactElement | null {
  if (!power || power.requiredPct === null || power.availablePct === null) return null;
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, { width: convertToWidth(power.requiredPct), backgroundColor: tones[tone].foreground }]}
      />
      <View style={[styles.tick, { left: convertToWidth(power.availablePct) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, maxWidth: 72, height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill },
  tick: { position: 'absolute', top: -4, width: 2, height: 14, marginLeft: -1, backgroundColor: colors.textPrimary },
});
