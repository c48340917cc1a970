import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { StatusPill } from '../../../components/StatusPill';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../config/theme';
import type { IfrOption } from '../../../domain/ifr/ifrOption';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatAirwayRoute, getOptionLetter } from './describeOption';
import { listOptionCautions } from './listOptionCautions';

interface OptionCardProps {
  readonly option: IfrOption;
  readonly optionIndex: number;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
  /** Shown while the card is selected. */
  readonly children: ReactNode;
}

export function OptionCard({ option, optionIndex, isSelected, onSelect, children }: OptionCardProps): ReactElement {
  const { t } = useTranslation('ifr');
  const formatters = useFormatters();
  const { formatQuantity, formatDuration } = formatters;
  const { route } = option;
  const letter = getOptionLetter(optionIndex);
  const merits = route.merits.map((merit) => t(`option.merits.${merit}`)).join(' · ') || t('option.alternative');
  const cautions = listOptionCautions(option, formatters);
  const figures = [
    { label: t('option.distance'), value: formatQuantity('distance', route.distanceNm, { decimals: 0 }) },
    { label: t('option.time'), value: formatDuration(option.durationMin) },
    { label: t('option.fuel'), value: formatQuantity('fuel', option.fuelUsedKg) },
    { label: t('option.highestMea'), value: formatQuantity('altitude', route.highestMeaFt) },
  ];
  const accessibilityLabel = [
    t('option.label', { letter, merits }),
    formatAirwayRoute(route),
    ...figures.map(({ label, value }) => `${label} ${value}`),
    ...cautions.map(({ label }) => label),
  ].join(', ');

  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        isRow
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={accessibilityLabel}
        onPress={onSelect}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <View style={[styles.badge, isSelected && styles.selectedBadge]}>
            <AppText variant="strong" color={isSelected ? colors.onAccent : undefined}>
              {letter}
            </AppText>
          </View>
          <View style={styles.title}>
            <AppText variant="strong" numberOfLines={isSelected ? undefined : 2}>
              {formatAirwayRoute(route)}
            </AppText>
            <AppText variant="secondary" tone={route.merits.length > 0 ? 'info' : 'neutral'}>
              {merits}
            </AppText>
          </View>
        </View>
        <View style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View key={label}>
              <AppText variant="secondary">{label}</AppText>
              <AppText variant="heading">{value}</AppText>
            </View>
          ))}
        </View>
        {cautions.length > 0 && (
          <View style={styles.cautions}>
            {cautions.map((caution, index) => (
              <StatusPill key={index} {...caution} style={styles.caution} />
            ))}
          </View>
        )}
      </Touchable>
      {isSelected && children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, borderColor: colors.transparent, borderRadius: radii.card, backgroundColor: colors.card },
  selectedCard: { borderColor: colors.accent },
  summary: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.outline,
  },
  selectedBadge: { backgroundColor: colors.accent },
  title: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  cautions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  caution: { maxWidth: '100%' },
});
