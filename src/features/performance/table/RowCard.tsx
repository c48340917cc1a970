import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { radii, spacing } from '../../../config/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { PowerBar } from './PowerBar';
import { type PerformanceRowProps, RowFrame } from './RowFrame';
import { RowIdentity } from './RowIdentity';
import { getColumnUnits } from './summarizeRow';

const GRID_KEYS = ['eta', 'fuel', 'weight', 'cg', 'wind', 'ceiling', 'power'] as const;
const KEYS_WITH_UNIT: readonly string[] = ['fuel', 'weight', 'cg', 'ceiling'];

/** A row of the table, for a screen that is too narrow for its columns. */
export function RowCard(props: PerformanceRowProps): ReactElement {
  const { t } = useTranslation('performance');
  const units = getColumnUnits(useFormatters());
  const { cells } = props.summary;

  return (
    <RowFrame {...props} style={styles.card}>
      <View style={styles.header}>
        <RowIdentity {...props} />
        <View style={styles.margin}>
          <AppText variant="secondary" style={styles.label}>{`${t('columns.margin')} ${units.margin}`}</AppText>
          <AppText variant={cells.margin.tone === 'neutral' ? 'body' : 'heading'} tone={cells.margin.tone}>
            {cells.margin.text}
          </AppText>
          {cells.margin.note !== undefined && (
            <AppText variant="secondary" align="right" style={styles.label}>
              {cells.margin.note}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.grid}>
        {GRID_KEYS.map((key) => {
          const { text, tone, note } = cells[key];
          const isPower = key === 'power';
          return (
            <View key={key} style={isPower ? styles.powerCell : styles.cell}>
              <AppText variant="secondary" style={styles.label}>
                {[t(`columns.${key}`), KEYS_WITH_UNIT.includes(key) && units[key], isPower && note]
                  .filter(Boolean)
                  .join(' ')}
              </AppText>
              <View style={styles.valueRow}>
                <AppText tone={tone === 'success' ? undefined : tone}>{text}</AppText>
                {isPower && <PowerBar power={props.row.estimate?.power} tone={tone} />}
              </View>
              {!isPower && note !== undefined && (
                <AppText variant="secondary" style={styles.label}>
                  {note}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  margin: { alignItems: 'flex-end' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  cell: { width: '25%' },
  powerCell: { width: '50%' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { fontSize: 11, lineHeight: 14 },
});
