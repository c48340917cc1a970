import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ValueTile } from '../../components/ValueTile';
import { spacing } from '../../config/theme';
import { NO_VALUE } from '../../config/timeFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { describeHoverMargin } from '../plan';
import { useMissionEditor } from './useMissionEditor';

export function EditorTotals(): ReactElement {
  const { t } = useTranslation('missions');
  const { formatQuantityParts, formatDuration } = useFormatters();
  const { totals, rows } = useMissionEditor().plan;
  const isBelowReserve = totals.landingFuelKg !== null && totals.landingFuelKg < totals.reserveFuelKg;
  const hoverMargin = describeHoverMargin(totals, { formatQuantityParts });
  return (
    <View style={styles.row}>
      <ValueTile
        label={t('totals.distance')}
        {...formatQuantityParts('distance', totals.distanceNm, { decimals: 0 })}
      />
      <ValueTile label={t('totals.time')} value={formatDuration(totals.durationMin)} />
      <ValueTile
        label={t('totals.landingFuel')}
        tone={isBelowReserve ? 'danger' : undefined}
        {...formatQuantityParts('fuel', totals.landingFuelKg, { rounding: 'down' })}
      />
      <ValueTile
        label={t('totals.hoverMargin')}
        {...hoverMargin}
        value={rows.length === 0 ? NO_VALUE : hoverMargin.value}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
