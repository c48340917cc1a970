import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors } from '../../../config/theme';
import type { TypeModel } from '../../../domain/aircraft/typeModel';
import { computeHoverLimitKg } from '../../../domain/performance/hoverLimit';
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
  const { t } = useTranslation('aircraft');
  const { formatQuantity, formatQuantityParts, getUnitLabel } = useFormatters();
  const rows = PRESSURE_ALTS_FT.map((pressureAltFt) => ({
    pressureAltFt,
    limitsKg: TEMPS_C.map((tempC) => computeHoverLimitKg(typeModel, { basis, pressureAltFt, tempC })),
  })).filter(({ limitsKg }) => limitsKg.some((limitKg) => limitKg !== null));
  const cornerText = t('hoverTable.previewCorner', { unit: getUnitLabel('weight') });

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
        {rows.map(({ pressureAltFt, limitsKg }) => (
          <View key={pressureAltFt} accessible style={[styles.row, styles.dataRow]}>
            <AppText variant="caption" tone="neutral" style={styles.cell}>
              {formatQuantity('altitude', pressureAltFt)}
            </AppText>
            {limitsKg.map((limitKg, index) => (
              <AppText key={index} tone={limitKg === null ? 'neutral' : undefined} align="right" style={styles.cell}>
                {formatQuantityParts('weight', limitKg, { rounding: 'down' }).value}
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
  cell: { width: 66, flexGrow: 1 },
});
