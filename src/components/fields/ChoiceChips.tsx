import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../../config/theme';
import { RadioGroup, type RadioGroupProps } from './RadioGroup';

/** One of several options, as chips that wrap. */
export function ChoiceChips<Value>(props: RadioGroupProps<Value>): ReactElement {
  return <RadioGroup {...props} groupStyle={styles.row} optionStyle={styles.chip} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { paddingHorizontal: 14, borderRadius: radii.pill },
});
