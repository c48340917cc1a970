import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone, tones } from '../config/theme';
import { AppText } from './AppText';

interface StatusPillProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: LucideIcon;
  readonly style?: StyleProp<ViewStyle>;
}

export function StatusPill({ label, tone = 'neutral', icon: Icon, style }: StatusPillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].container }, style]}>
      {Icon && <Icon size={13} color={tones[tone].foreground} />}
      <AppText variant="caption" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
