import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ValueTile } from '../../../components/ValueTile';
import { spacing } from '../../../config/theme';
import type { Metar } from '../../../domain/weather/aeroReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCeilingParts, formatVisibilityParts, formatWindParts } from './formatConditions';

interface MetarValuesProps {
  readonly metar: Metar;
}

export function MetarValues({ metar: { conditions, raw, tempC, dewPointC, qnhHpa } }: MetarValuesProps): ReactElement {
  const { t } = useTranslation('weather');
  const formatters = useFormatters();
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <ValueTile label={t('sites.wind')} {...formatWindParts(conditions, formatters)} />
        <ValueTile label={t('sites.qnh')} {...formatters.formatQuantityParts('pressure', qnhHpa)} />
      </View>
      <View style={styles.column}>
        <ValueTile label={t('sites.visibility')} {...formatVisibilityParts(conditions, raw)} />
        <ValueTile label={t('sites.temperature')} {...formatters.formatQuantityParts('temperature', tempC)} />
      </View>
      <View style={styles.column}>
        <ValueTile label={t('sites.ceiling')} {...formatCeilingParts(conditions, formatters)} />
        <ValueTile label={t('sites.dewPoint')} {...formatters.formatQuantityParts('temperature', dewPointC)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, gap: spacing.sm },
});
