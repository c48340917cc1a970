import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../config/theme';

export function BulletList({ items }: { readonly items: readonly string[] }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <View style={styles.bullet} />
          <AppText style={styles.text}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: spacing.sm },
  bullet: { width: 6, height: 6, marginTop: 7, borderRadius: radii.pill, backgroundColor: colors.caution },
  text: { flex: 1 },
});
