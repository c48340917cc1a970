import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { flightCategoryColors, radii, spacing } from '../../../config/theme';
import { FLIGHT_CATEGORIES } from '../../../domain/weather/flightCategory';
import type { ForecastGrid } from '../../../domain/weather/weatherSet';
import { hasVisibility } from './createVisibilityLayer';

interface CategoryLegendProps {
  readonly grid: ForecastGrid;
}

/** The colours of the station dots and, with their limits, of the visibility shading. */
export function CategoryLegend({ grid }: CategoryLegendProps): ReactElement {
  const { t } = useTranslation('weather');
  const hasShading = hasVisibility(grid);
  return (
    <View style={styles.legend}>
      {FLIGHT_CATEGORIES.map((category) => (
        <View key={category} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: flightCategoryColors[category] }]} />
          <AppText variant="caption">{t(`categories.${category}`)}</AppText>
          {hasShading && <AppText variant="secondary">{t(`overlay.legend.${category}`)}</AppText>}
        </View>
      ))}
      {!hasShading && <AppText variant="secondary">{t('overlay.noVisibility')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
