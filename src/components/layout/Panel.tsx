import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii } from '../../config/theme';

/** A near-black surface that floats over the map. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  return <View collapsable={false} style={[styles.panel, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    pointerEvents: 'auto',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
});
