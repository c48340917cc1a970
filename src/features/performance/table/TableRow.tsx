import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, radii, spacing } from '../../../config/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { PowerBar } from './PowerBar';
import { type PerformanceRowProps, RowFrame } from './RowFrame';
import { RowIdentity } from './RowIdentity';
import { COLUMN_KEYS, type ColumnKey, getColumnUnits } from './summarizeRow';

/** In dp at the table's least width, from which every column grows in proportion. */
const COLUMN_WIDTHS: Record<ColumnKey | 'waypoint', number> = {
  waypoint: 160,
  eta: 48,
  fuel: 60,
  weight: 66,
  cg: 62,
  wind: 66,
  power: 132,
  ceiling: 78,
  margin: 84,
};

export const MIN_TABLE_WIDTH = Object.values(COLUMN_WIDTHS).reduce((sum, width) => sum + width, 2 * spacing.md);

export function TableHeader(): ReactElement {
  const { t } = useTranslation('performance');
  const units = getColumnUnits(useFormatters());
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <AppText variant="label" style={{ flex: COLUMN_WIDTHS.waypoint }}>
        {t('columns.waypoint')}
      </AppText>
      {COLUMN_KEYS.map((key) => (
        <View key={key} style={[styles.cell, { flex: COLUMN_WIDTHS[key] }]}>
          <AppText variant="label">{t(`columns.${key}`)}</AppText>
          <AppText variant="secondary" style={styles.note}>
            {units[key]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function TableRow({ isLast, ...props }: PerformanceRowProps & { readonly isLast: boolean }): ReactElement {
  return (
    <RowFrame {...props} style={[styles.row, styles.body, isLast && styles.lastRow]}>
      <View style={[styles.identity, { flex: COLUMN_WIDTHS.waypoint }]}>
        <RowIdentity {...props} />
      </View>
      {COLUMN_KEYS.map((key) => {
        const { text, tone, note } = props.summary.cells[key];
        const isPower = key === 'power';
        return (
          <View key={key} style={[styles.cell, styles.bodyCell, { flex: COLUMN_WIDTHS[key] }]}>
            <View style={[styles.valueRow, isPower && styles.powerRow]}>
              {isPower && <PowerBar power={props.row.estimate?.power} tone={tone} />}
              <AppText
                variant={key === 'margin' && tone !== 'neutral' ? 'strong' : 'body'}
                tone={isPower && tone === 'success' ? undefined : tone}
                align="right"
              >
                {text}
              </AppText>
            </View>
            {note !== undefined && (
              <AppText variant="secondary" align="right" style={[styles.note, styles.cellNote]}>
                {note}
              </AppText>
            )}
          </View>
        );
      })}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  header: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, backgroundColor: colors.card },
  body: { minHeight: 56, alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.control },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  identity: { flexDirection: 'row' },
  cell: { alignItems: 'flex-end' },
  bodyCell: { paddingVertical: 10 },
  valueRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  powerRow: { gap: spacing.sm, paddingLeft: spacing.md },
  note: { fontSize: 11, lineHeight: 14 },
  // The first line of a note takes no height, so that the values of a row stay on one baseline.
  cellNote: { marginBottom: -14 },
});
