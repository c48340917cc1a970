import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { applyOpacity } from '../../../components/map';
import { radii, spacing } from '../../../config/theme';
import type { FlightCategory } from '../../../domain/weather/flightCategory';
import { getCategoryColor } from '../getCategoryColor';

interface CategoryPillProps {
  readonly category: FlightCategory | null;
  /** Named when the category is that of another station. */
  readonly station?: string;
}

export function CategoryPill({ category, station }: CategoryPillProps): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const color = getCategoryColor(category);
  return (
    <View style={[styles.pill, { backgroundColor: applyOpacity(color, 0.14) }]}>
      <AppText variant="caption" color={color}>
        {station !== undefined && `${station} · `}
        {category ? t(`categories.${category}`) : t('common:noData')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 54,
    alignItems: 'center',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
