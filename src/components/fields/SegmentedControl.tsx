import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import { RadioGroup, type RadioGroupProps } from './RadioGroup';

/** One of two to five short options, in equal segments. */
export function SegmentedControl<Value>(props: RadioGroupProps<Value>): ReactElement {
  return <RadioGroup {...props} groupStyle={styles.track} optionStyle={styles.segment} />;
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 1, borderRadius: radii.control, backgroundColor: colors.control },
  segment: { flex: 1, paddingHorizontal: spacing.xs, borderRadius: radii.control },
});
