import { StyleSheet } from 'react-native';

import { sizes } from '../../../../config/theme';

export const tableStyles = StyleSheet.create({
  table: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  cell: { flex: 1 },
  fixedCell: { width: 112 },
  buttonColumn: { width: sizes.touchTarget },
});
