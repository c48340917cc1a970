import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../config/theme';

interface RawReportProps {
  readonly raw: string;
}

export function RawReport({ raw }: RawReportProps): ReactElement {
  return (
    <View style={styles.box}>
      <AppText selectable variant="secondary" style={styles.text}>
        {raw}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 10, paddingVertical: spacing.sm, borderRadius: spacing.sm, backgroundColor: colors.panel },
  text: { letterSpacing: 0.2 },
});
