import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, radii } from '../../config/theme';

export function OrdinalBadge({ ordinal }: { readonly ordinal: number }): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="caption" align="center">
        {ordinal}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    minHeight: 32,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
});
