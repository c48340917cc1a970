import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';

const MIN_CARD_WIDTH = 340;

/** Cards of equal width, in as many columns as the wide panel has room for. */
export function CardGrid({ children }: { readonly children: ReactNode }): ReactElement {
  const { width, contentInsets } = useLayout();
  const columnCount = Math.max(1, Math.floor((width - contentInsets.left - contentInsets.right) / MIN_CARD_WIDTH));
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
