import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { StatusPill } from '../../../components/StatusPill';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../config/theme';
import type { SiteAssessment } from '../../../domain/guidance/assessLandingSites';
import { MS_PER_MINUTE } from '../../../domain/units/conversionFactors';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeArrivalFuel, describeHoverCheck, formatSiteDetails } from './describeSite';

interface NearestRowProps {
  readonly assessment: SiteAssessment;
  readonly isTarget: boolean;
  readonly onPress: () => void;
}

export function NearestRow({ assessment, isTarget, onPress }: NearestRowProps): ReactElement {
  const { t } = useTranslation('flight');
  const formatters = useFormatters();
  const { site, distanceNm, bearingMagneticDeg, timeToGoMs } = assessment;
  const distance = formatters.formatQuantityParts('distance', distanceNm);
  const timeToGoMin = timeToGoMs === null ? null : Math.ceil(timeToGoMs / MS_PER_MINUTE);
  const course = `${formatters.formatBearing(bearingMagneticDeg, 'M')} · ${formatters.formatQuantity('duration', timeToGoMin)}`;
  const hoverPill = describeHoverCheck(assessment.hover, formatters);
  const fuelPill = describeArrivalFuel(assessment, formatters);

  return (
    <Touchable
      isRow
      accessibilityLabel={t('route.directTo', { name: site.name })}
      accessibilityHint={[`${distance.value} ${distance.unit}`, course, hoverPill.label, fuelPill.label].join(', ')}
      isSelected={isTarget}
      onPress={onPress}
      style={[styles.row, isTarget && styles.targetRow]}
    >
      <View style={styles.line}>
        <AppText variant="heading" numberOfLines={1} style={styles.name}>
          {site.name}
        </AppText>
        <AppText variant="value">
          {distance.value}
          <AppText variant="caption" tone="neutral">{` ${distance.unit}`}</AppText>
        </AppText>
      </View>
      <View style={styles.detailLine}>
        <AppText variant="secondary" style={styles.details}>
          {formatSiteDetails(site, formatters)}
        </AppText>
        <AppText variant="caption">{course}</AppText>
      </View>
      <View style={styles.pills}>
        <StatusPill {...hoverPill} />
        <StatusPill {...fuelPill} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 10,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  targetRow: { borderColor: colors.accent },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detailLine: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1, fontSize: 16 },
  details: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.sm },
});
