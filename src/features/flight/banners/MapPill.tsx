import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/layout/Panel';
import { fontFamilies, radii, spacing, type Tone, tones } from '../../../config/theme';

export interface MapPillProps {
  readonly label: string;
  readonly tone: Tone;
  readonly icon: LucideIcon;
}

/** A status that floats over the map. */
export function MapPill({ label, tone, icon: Icon }: MapPillProps): ReactElement {
  return (
    <Panel style={styles.pill}>
      <Icon size={17} color={tones[tone].foreground} />
      <AppText numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontFamily: fontFamilies.medium },
});
