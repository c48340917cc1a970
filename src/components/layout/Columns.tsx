import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';

interface ColumnsProps {
  readonly minColumnWidth?: number;
  readonly gap?: number;
  readonly children: ReactNode;
}

/** Lays out its children in equal columns that wrap below `minColumnWidth`. */
export function Columns({ minColumnWidth = 130, gap = spacing.md, children }: ColumnsProps): ReactElement {
  return (
    <View style={[styles.row, { gap }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis: minColumnWidth, gap }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
