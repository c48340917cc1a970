import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors } from '../../../config/theme';
import type { TypeModel } from '../../../domain/aircraft/typeModel';
import { assessHover, type HoverAssessment } from '../../../domain/performance/assessHover';
import { useFormatters } from '../../../hooks/useFormatters';

const PRESSURE_ALTS_FT = [0, 2000, 4000, 6000, 8000, 10_000, 12_000, 14_000];
const TEMPS_C = [-20, -10, 0, 10, 20, 30, 40];

interface HoverLimitPreviewProps {
  readonly typeModel: TypeModel;
  readonly basis: 'ige' | 'oge';
}

/** The type's limits as the plan reads them, for comparison with the aircraft's own manual. */
export const HoverLimitPreview = memo(function HoverLimitPreview({
  typeModel,
  basis,
}: HoverLimitPreviewProps): ReactElement {
  const { t } = useTranslation(['aircraft', 'performance']);
  const { formatQuantity, formatQuantityParts, getUnitLabel } = useFormatters();
  const rows = PRESSURE_ALTS_FT.map((pressureAltFt) => ({
    pressureAltFt,
    cells: TEMPS_C.map((tempC) => assessHover(typeModel, { basis, pressureAltFt, tempC, weightKg: typeModel.mtowKg })),
  })).filter(({ cells }) => cells.some(({ limitKg }) => limitKg !== null));
  const cornerText = t('hoverTable.previewCorner', { unit: getUnitLabel('weight') });

  function formatLimit({ limitKg, status }: HoverAssessment): string {
    const { value } = formatQuantityParts('weight', limitKg, { rounding: 'down' });
    return status === 'chartEdge' ? t('performance:row.atLeast', { value }) : value;
  }

  return (
    <ScrollView horizontal indicatorStyle="white" contentContainerStyle={styles.table}>
      <View style={styles.table}>
        <View style={styles.row}>
          {[cornerText, ...TEMPS_C.map((tempC) => formatQuantity('temperature', tempC))].map((text) => (
            <AppText
              key={text}
              variant="caption"
              tone="neutral"
              align={text === cornerText ? 'left' : 'right'}
              style={styles.cell}
            >
              {text}
            </AppText>
          ))}
        </View>
        {rows.map(({ pressureAltFt, cells }) => (
          <View key={pressureAltFt} accessible style={[styles.row, styles.dataRow]}>
            <AppText variant="caption" tone="neutral" style={styles.cell}>
              {formatQuantity('altitude', pressureAltFt)}
            </AppText>
            {cells.map((cell, index) => (
              <AppText
                key={index}
                tone={cell.limitKg === null ? 'neutral' : undefined}
                align="right"
                style={styles.cell}
              >
                {formatLimit(cell)}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  dataRow: { borderTopWidth: 1, borderTopColor: colors.outline },
  cell: { width: 72, flexGrow: 1 },
});
