import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { spacing, type Tone } from '../../../config/theme';

interface DetailLineProps {
  readonly label: string;
  /** The source or the conditions of the value. */
  readonly note?: string;
  readonly value: string;
  readonly tone?: Tone;
  readonly accessory?: ReactNode;
}

export function DetailLine({ label, note, value, tone, accessory }: DetailLineProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <View style={styles.label}>
        <AppText>{label}</AppText>
        {note !== undefined && <AppText variant="secondary">{note}</AppText>}
      </View>
      {accessory}
      <AppText variant="strong" tone={tone} align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { maxWidth: '45%' },
});
