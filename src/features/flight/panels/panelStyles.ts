import { StyleSheet } from 'react-native';

import { spacing } from '../../../config/theme';

const ROW_HEIGHT = 60;
const ROW_GAP = 6;
export const ROW_PITCH = ROW_HEIGHT + ROW_GAP;

export const panelStyles = StyleSheet.create({
  list: { flexGrow: 1, gap: ROW_GAP, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  row: { minHeight: ROW_HEIGHT },
});
