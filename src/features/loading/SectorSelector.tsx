import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { listItemsInSpan, type StopSpan } from '../../domain/loading/loadStops';
import { isPerson, sumWeightKg } from '../../domain/loading/stations';
import { useFormatters } from '../../hooks/useFormatters';
import { describeSpan } from './describeStops';
import { useLoadEditor } from './useLoadEditor';

interface SectorSelectorProps {
  readonly spans: readonly StopSpan[];
  readonly selectedSpan: StopSpan;
  readonly onSelect: (span: StopSpan) => void;
}

export function SectorSelector({ spans, selectedSpan, onSelect }: SectorSelectorProps): ReactElement {
  const { t } = useTranslation('loading');
  const { formatQuantity } = useFormatters();
  const { mission, stops } = useLoadEditor();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('sectors.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.selector}
      contentContainerStyle={styles.options}
    >
      {spans.map((span, index) => {
        const isSelected = span === selectedSpan;
        const items = listItemsInSpan(mission.loadItems, stops, span);
        const loadText = `${index + 1}/${spans.length} · ${t('sectors.onBoard', { count: items.filter(isPerson).length })} · ${formatQuantity('weight', sumWeightKg(items), { rounding: 'up' })}`;
        return (
          <Touchable
            key={span.onIndex}
            role="radio"
            accessibilityLabel={t('sectors.option', { number: index + 1, span: describeSpan(stops, span) })}
            accessibilityHint={loadText}
            isSelected={isSelected}
            onPress={() => onSelect(span)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText variant="strong" color={isSelected ? colors.accent : colors.textPrimary} numberOfLines={1}>
              {describeSpan(stops, span)}
            </AppText>
            <AppText variant="secondary">{loadText}</AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  selector: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.sm },
  options: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md },
  option: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
});
