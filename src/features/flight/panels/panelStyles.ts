import { StyleSheet } from 'react-native';

import { spacing } from '../../../config/theme';

export const panelStyles = StyleSheet.create({
  list: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  row: { minHeight: 60 },
});
